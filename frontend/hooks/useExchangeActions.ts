import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import type { Exchange, ListSummary, Person } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { forget, queryClient, refresh } from "@/api/cache/query-client"
import { askFirst, showToast, type Question } from "@/api/overlays"
import { messageOf } from "@/api/rest/api-error"
import { rest } from "@/api/rest/client"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

const RESET: Question = {
  title: "Reset the draw?",
  message:
    "Everyone loses the name they drew, and what they reserved as a secret giver may be released. Members, exclusions and linked lists stay. Everyone is told.",
  confirmLabel: "Reset draw",
  isDanger: true,
}

const CLOSE: Question = {
  title: "Close this exchange?",
  message:
    "Givers can no longer open the list of the person they drew. Nothing is revealed, and it cannot be reopened.",
  confirmLabel: "Close exchange",
  isDanger: true,
}

export type ExchangeActions = Record<
  "draw" | "reset" | "close" | "nudge" | "leave",
  () => void
> & {
  link(list: ListSummary | null): void
  remove(member: Person): void
  isWriting: boolean
  isDrawing: boolean
  drawProblem: string | null
}

export function useExchangeActions({ id, name }: Exchange): ExchangeActions {
  const navigation = useNavigation()
  const { write, isWriting } = useWrite()
  const myId = useMyId()
  const path = `/exchanges/${id}`

  async function step(verb: "draw" | "reset" | "close"): Promise<void> {
    queryClient.setQueryData(
      keys.exchange(id),
      await rest.post<Exchange>(`${path}/${verb}`)
    )
    // That also takes the lists of a past draw out of the cache.
    void refresh(keys.lists)
  }

  // Its refusal stays on screen, since the organizer has something to change.
  const draw = useMutation({ mutationFn: () => step("draw") })

  function change(request: () => Promise<void>): void {
    write(() => request().then(() => refresh(keys.exchange(id))))
  }

  return {
    isWriting,
    draw: draw.mutate,
    isDrawing: draw.isPending,
    drawProblem: draw.error && messageOf(draw.error),
    reset: () => askFirst(RESET, () => write(() => step("reset"))),
    close: () => askFirst(CLOSE, () => write(() => step("close"))),
    nudge: () =>
      write(() =>
        rest
          .post(`${path}/nudge`)
          .then(() => showToast("Nudge sent, without your name"))
      ),
    link(list) {
      const send = (): void =>
        change(() =>
          rest.put(`${path}/linked-list`, { listId: list?.id ?? null })
        )
      if (!list) return send()
      const message = `Whoever draws you will see “${list.title}” as a giver does, and can read what its participants wrote.`
      askFirst(
        { title: "Link this list?", message, confirmLabel: "Link list" },
        send
      )
    },
    remove: (member) =>
      askFirst(
        {
          title: `Remove ${member.displayName}?`,
          message: "To come back, they need a new invite.",
          confirmLabel: "Remove",
          isDanger: true,
        },
        () => change(() => rest.delete(`${path}/members/${member.id}`))
      ),
    leave: () =>
      askFirst(
        {
          title: "Leave this exchange?",
          message: `You will not be in the draw for “${name}”.`,
          confirmLabel: "Leave exchange",
          isDanger: true,
        },
        () =>
          write(async () => {
            await rest.delete(`${path}/members/${myId}`)
            navigation.navigate("Tabs", { screen: "Exchanges" }, { pop: true })
            forget(keys.exchange(id))
          })
      ),
  }
}
