import { useNavigation } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { ListDetail, ListSummary } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { forget, refresh } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { listQuery } from "@/api/rest/list-queries"
import { aboutDeleting, aboutLeaving } from "@/utils/listQuestions"
import { useTopic } from "./useLive"
import { useOverview } from "./useOverview"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

export function useLists(): UseQueryResult<ListSummary[]> {
  return useOverview(
    keys.lists,
    () => api.get("/lists"),
    ({ id }) => `list:${id}`
  )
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

/** An editor passes its own way of leaving, which lifts its guard first. */
export function useListExits(leave = (go: () => void): void => go()): {
  discardList(list: ListDetail): void
  leaveList(list: ListDetail): void
} {
  const navigation = useNavigation()
  const { write } = useWrite()
  const myId = useMyId()

  function exit(id: string, request: () => Promise<unknown>): void {
    write(async () => {
      await request()
      leave(() =>
        navigation.navigate("Tabs", { screen: "Lists" }, { pop: true })
      )
      forget(keys.list(id))
      void refresh(keys.claims)
    })
  }

  return {
    discardList: ({ id, title }) =>
      askFirst(aboutDeleting(title), () =>
        exit(id, () => api.delete("/lists/{id}", { path: { id } }))
      ),
    leaveList: ({ id, title, role }) =>
      askFirst(aboutLeaving(title, role), () =>
        exit(id, () =>
          api.delete("/lists/{id}/members/{profileId}", {
            path: { id, profileId: myId! },
          })
        )
      ),
  }
}
