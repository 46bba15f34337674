import { useNavigation } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { ListDetail, ListSummary } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { forget, patch, refresh } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { fetchLists, listQuery } from "@/api/rest/list-queries"
import { useTopic } from "./useLive"
import { useOverview } from "./useOverview"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

export function useLists(): UseQueryResult<ListSummary[]> {
  return useOverview(keys.lists, fetchLists, ({ id }) => `list:${id}`)
}

export function useLiveList(id: string): UseQueryResult<ListDetail> {
  useTopic("list", id)
  return useQuery(listQuery(id))
}

/** For a screen on top of the list's own, which keeps it fresh. */
export function useKnownList(
  id: string | undefined
): UseQueryResult<ListDetail> {
  return useQuery({
    ...listQuery(id ?? ""),
    enabled: !!id,
    refetchOnMount: false,
  })
}

type ListHead = Pick<ListSummary, "id" | "title">

/** An editor passes its own way of leaving, which lifts its guard first. */
export function useListExits(leave = (go: () => void): void => go()): {
  discardList(list: ListHead): void
  leaveList(list: ListHead): void
} {
  const navigation = useNavigation()
  const { write } = useWrite()
  const myId = useMyId()

  function exit(id: string, request: () => Promise<unknown>): void {
    write(async () => {
      await request()
      patch<ListSummary[]>(keys.lists, (lists) =>
        lists.filter((list) => list.id !== id)
      )
      leave(() =>
        navigation.navigate("Tabs", { screen: "Lists" }, { pop: true })
      )
      forget(keys.list(id))
      void refresh(keys.claims)
    })
  }

  return {
    discardList: ({ id, title }) =>
      askFirst(
        {
          title: "Delete this list?",
          message: `“${title}” and its wishes are deleted for everyone. This cannot be undone.`,
          confirmLabel: "Delete list",
          isDanger: true,
        },
        () => exit(id, () => api.delete("/lists/{id}", { path: { id } }))
      ),
    leaveList: ({ id, title }) =>
      askFirst(
        {
          title: "Leave this list?",
          message: `You lose your reservations and purchases on “${title}”. Your comments stay, as “Former member”.`,
          confirmLabel: "Leave list",
          isDanger: true,
        },
        () =>
          exit(id, () =>
            api.delete("/lists/{id}/members/{profileId}", {
              path: { id, profileId: myId! },
            })
          )
      ),
  }
}
