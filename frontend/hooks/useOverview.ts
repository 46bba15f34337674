import { useFocusEffect } from "@react-navigation/native"
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query"
import type { Topic } from "@wishlist/contract"
import { useCallback } from "react"
import { refresh } from "@/api/cache/query-client"
import { live } from "@/api/socket/live-connection"

const WATCHED_ROWS = 20
const GATHER_MS = 1000

/**
 * A query over many lists or exchanges. It refetches when its screen comes into
 * view, and while it is there, shortly after events on its first rows' topics.
 */
export function useOverview<Row>(
  queryKey: QueryKey,
  queryFn: () => Promise<Row[]>,
  topicOf: (row: Row) => Topic
): UseQueryResult<Row[]> {
  const query = useQuery({ queryKey, queryFn })
  const { refetch } = query
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  )

  const topics = [...new Set(query.data?.map(topicOf))]
    .slice(0, WATCHED_ROWS)
    .join()
  useFocusEffect(
    useCallback(() => {
      if (!topics) return
      let timer: ReturnType<typeof setTimeout> | undefined
      function refreshSoon(): void {
        timer ??= setTimeout(() => {
          timer = undefined
          void refresh(queryKey)
        }, GATHER_MS)
      }
      const exits = topics
        .split(",")
        .map((topic) => live.subscribe(topic as Topic, refreshSoon))
      return () => {
        clearTimeout(timer)
        for (const exit of exits) exit()
      }
    }, [topics, queryKey])
  )

  return query
}
