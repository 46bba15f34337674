import { onlineManager } from "@tanstack/react-query"
import type { TopicKind } from "@wishlist/contract"
import { createContext, use, useEffect, useMemo } from "react"
import { AppState } from "react-native"
import type { Credentials } from "@/api/auth/session-store"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { SERVER_URL } from "@/api/device/server-url"
import { pushService } from "@/api/push/push-service"
import { probeServer } from "@/api/rest/connectivity"
import { applyFrame } from "@/api/socket/apply-frame"
import { LiveConnection } from "@/api/socket/live-connection"

export const LiveContext = createContext<LiveConnection | null>(null)

/** Keeps the session's socket open for as long as the component is mounted. */
export function useLiveConnection({
  token,
  profileId,
}: Credentials): LiveConnection {
  const connection = useMemo(
    () =>
      new LiveConnection({
        url: `${SERVER_URL.replace(/^http/, "ws")}/ws`,
        token,
        onFrame: applyFrame,
        // Only a 401 signs the app out, so a refusal is checked with a request.
        onDrop: (wasRefused) =>
          wasRefused ? void refresh(keys.me) : probeServer(),
      }),
    [token]
  )

  useEffect(() => {
    pushService.register(profileId)
    connection.open()
    const leaveInbox = connection.subscribe(`inbox:${profileId}`)
    // A socket from before an outage may be dead without knowing it.
    const stopWatching = onlineManager.subscribe((isOnline) =>
      isOnline ? connection.open() : connection.close()
    )
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "active" && connection.open()
    )
    return () => {
      appState.remove()
      stopWatching()
      leaveInbox()
      connection.close()
      pushService.register(null)
    }
  }, [connection, profileId])

  return connection
}

export function useTopic(kind: TopicKind, id: string): void {
  const connection = use(LiveContext)
  useEffect(
    () => connection?.subscribe(`${kind}:${id}`),
    [connection, kind, id]
  )
}
