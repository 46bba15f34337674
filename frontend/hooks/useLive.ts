import type { TopicKind } from "@wishlist/contract"
import { createContext, useEffect } from "react"
import type { Credentials } from "@/api/auth/session-store"
import { live } from "@/api/socket/live-connection"

export const LiveContext = createContext(null)

export function useLiveConnection(_credentials: Credentials): null {
  return null
}

/** Call it before the query that it keeps fresh, which can then wait for the subscription. */
export function useTopic(kind: TopicKind, id: string | undefined): void {
  useEffect(() => {
    if (id) return live.subscribe(`${kind}:${id}`)
  }, [kind, id])
}
