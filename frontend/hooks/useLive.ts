import type { TopicKind } from "@wishlist/contract"
import { useEffect } from "react"
import { live } from "@/api/socket/live-connection"

/** Call it before the query that it keeps fresh, which can then wait for the subscription. */
export function useTopic(kind: TopicKind, id: string | undefined): void {
  useEffect(() => {
    if (id) return live.subscribe(`${kind}:${id}`)
  }, [kind, id])
}
