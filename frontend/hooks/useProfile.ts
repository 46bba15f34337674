import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { Profile, ProfileChange } from "@wishlist/contract"
import { useCredentials } from "@/api/auth/session-store"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { api } from "@/api/rest/client"

export function useProfile(): UseQueryResult<Profile> {
  return useQuery({ queryKey: keys.me, queryFn: () => api.get("/me") })
}

export function useMyId(): string | undefined {
  return useCredentials((credentials) => credentials?.profileId)
}

export async function changeProfile(body: ProfileChange): Promise<void> {
  queryClient.setQueryData(keys.me, await api.patch("/me", { body }))
}
