import { useNavigation } from "@react-navigation/native"
import type { Exchange, ListSummary } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { forget, queryClient, refresh } from "@/api/cache/query-client"
import { askFirst, showToast, type Question } from "@/api/overlays"
import { hasCode } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

const RESET: Question = {
  title: "Reset the draw?",
  message:
    "Everyone loses the name they drew, and reservations made only through the draw end. Members, exclusions and linked lists stay. Everyone is told.",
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

const DELETE: Question = {
  title: "Delete this exchange?",
  message: "It goes for every member, and they are told. Their lists stay.",
  confirmLabel: "Delete exchange",
  isDanger: true,
}

// The same words whatever the giver has done, since the list's owner reads them.
const GIVER_LOSES =
  "Whoever drew you loses the list that is linked now, and any reservations made on it only through the draw."

export type ExchangeActions = Record<
  "reset" | "close" | "delete" | "nudge" | "leave" | "unlink" | "linkNew",
  () => void
> & {
  link(list: ListSummary): void
  remove(memberId: string, name: string): void
  isWriting: boolean
}

export function useExchangeActions({
  id,
  name,
  state,
  linkedListId,
}: Exchange): ExchangeActions {
  const navigation = useNavigation()
  const { write, isWriting } = useWrite()
  const myId = useMyId()!
  const path = { id }
  const isGiverAtStake = state === "drawn" && !!linkedListId

  function ask(question: Question, work: () => Promise<unknown>): void {
    askFirst(question, () => write(work, question.title))
  }

  async function step(verb: "reset" | "close"): Promise<void> {
    const exchange = await api.post(`/exchanges/{id}/${verb}`, { path })
    queryClient.setQueryData(keys.exchange(id), exchange)
  }

  async function reset(): Promise<void> {
    await step("reset").catch((error) => {
      // It may have gone through, and the name on screen would then be wrong.
      if (hasCode(error, "unconfirmed")) {
        forget(keys.assignment(id))
        void refresh(keys.exchange(id))
      }
      throw error
    })
  }

  async function setLink(listId: string | null): Promise<void> {
    await api.put("/exchanges/{id}/linked-list", { path, body: { listId } })
    await refresh(keys.exchange(id))
  }

  function aboutLinking(list: string): Question {
    const reading = `Whoever draws you will see ${list} as a giver does, and can read what its participants wrote.`
    return {
      title: "Link this list?",
      message: isGiverAtStake ? `${reading}\n\n${GIVER_LOSES}` : reading,
      confirmLabel: "Link list",
    }
  }

  function removeMember(profileId: string): Promise<void> {
    return api.delete("/exchanges/{id}/members/{profileId}", {
      path: { id, profileId },
    })
  }

  function exit(): void {
    navigation.navigate("Tabs", { screen: "Exchanges" }, { pop: true })
    forget(keys.exchange(id))
  }

  return {
    isWriting,
    reset: () => ask(RESET, reset),
    close: () => ask(CLOSE, () => step("close")),
    delete: () =>
      ask(DELETE, () => api.delete("/exchanges/{id}", { path }).then(exit)),
    nudge: () =>
      write(async () => {
        await api.post("/exchanges/{id}/nudge", { path })
        showToast("Nudge sent, without your name")
      }),
    link(list) {
      if (list.id !== linkedListId)
        ask(aboutLinking(`“${list.title}”`), () => setLink(list.id))
    },
    linkNew: () =>
      askFirst(
        {
          ...aboutLinking("the new list"),
          title: "Link a new list?",
          confirmLabel: "Create and link",
        },
        () => navigation.navigate("ListEditor", { exchangeId: id })
      ),
    unlink() {
      if (!isGiverAtStake) return write(() => setLink(null))
      ask(
        {
          title: "Unlink your list?",
          message: GIVER_LOSES,
          confirmLabel: "Unlink list",
          isDanger: true,
        },
        () => setLink(null)
      )
    },
    remove: (memberId, memberName) =>
      ask(
        {
          title: `Remove ${memberName}?`,
          message: "To come back, they need a new invite.",
          confirmLabel: "Remove",
          isDanger: true,
        },
        () => removeMember(memberId).then(() => refresh(keys.exchange(id)))
      ),
    leave: () =>
      ask(
        {
          title: "Leave this exchange?",
          message: `You will not be in the draw for “${name}”.`,
          confirmLabel: "Leave exchange",
          isDanger: true,
        },
        () => removeMember(myId).then(exit)
      ),
  }
}
