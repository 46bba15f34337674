import { useFocusEffect } from "@react-navigation/native"
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useCallback } from "react"

/** For an overview that no topic covers: it refetches whenever its screen comes into view. */
export function useFocusQuery<T>(
  queryKey: QueryKey,
  queryFn: () => Promise<T>
): UseQueryResult<T> {
  const query = useQuery({ queryKey, queryFn })
  const { refetch } = query
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  )
  return query
}
