import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { Group, GroupSummary } from "@wishlist/contract"
import { useCallback } from "react"
import { keys } from "@/api/cache/keys"
import { forget, keepRows, refresh } from "@/api/cache/query-client"
import { askFirst, type Question } from "@/api/overlays"
import { api } from "@/api/rest/client"
import {
  aboutDeletingGroup,
  aboutLeavingGroup,
  aboutRemovingFromGroup,
} from "@/utils/listQuestions"
import { useTopic } from "./useLive"
import { useOverview } from "./useOverview"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

export function useGroups(): UseQueryResult<GroupSummary[]> {
  return useOverview(
    keys.groups,
    () => api.get("/groups"),
    ({ id }) => `group:${id}`
  )
}

export function useLiveGroup(id: string): UseQueryResult<Group> {
  useTopic("group", id)
  const query = useQuery({
    queryKey: keys.group(id),
    queryFn: () => api.get("/groups/{id}", { path: { id } }),
  })
  // Its lists' counts change with no event on the group.
  const { refetch } = query
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  )
  return query
}

type GroupActions = {
  remove(profileId: string, name: string): void
  leave(): void
  discard(): void
}

export function useGroupActions({ id, name }: GroupSummary): GroupActions {
  const navigation = useNavigation()
  const { write } = useWrite()
  const myId = useMyId()

  function unseat(profileId: string): Promise<void> {
    return api.delete("/groups/{id}/members/{profileId}", {
      path: { id, profileId },
    })
  }

  function exit(question: Question, request: () => Promise<void>): void {
    askFirst(question, () =>
      write(async () => {
        await request()
        keepRows<GroupSummary>(keys.groups, (group) => group.id !== id)
        navigation.navigate("Tabs", { screen: "Lists" }, { pop: true })
        forget(keys.group(id))
      })
    )
  }

  return {
    remove: (profileId, member) =>
      askFirst(aboutRemovingFromGroup(member), () =>
        write(async () => {
          await unseat(profileId)
          await refresh(keys.group(id))
        }, profileId)
      ),
    leave: () => exit(aboutLeavingGroup(name), () => unseat(myId!)),
    discard: () =>
      exit(aboutDeletingGroup(name), () =>
        api.delete("/groups/{id}", { path: { id } })
      ),
  }
}
