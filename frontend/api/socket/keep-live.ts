import { onlineManager } from "@tanstack/react-query"
import { AppState } from "react-native"
import { useCredentials, type Credentials } from "@/api/auth/session-store"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { SERVER_URL } from "@/api/device/server-url"
import { pushService } from "@/api/push/push-service"
import { checkAccess, watchDraws } from "@/api/rest/access"
import { probeServer } from "@/api/rest/connectivity"
import { applyFrame } from "./apply-frame"
import { live } from "./live-connection"

function goLive({ token, profileId }: Credentials): () => void {
  pushService.register(profileId)
  live.start({
    url: `${SERVER_URL.replace(/^http/, "ws")}/ws`,
    token,
    onFrame: applyFrame,
    // Only a 401 signs the app out, so a refusal is checked with a request.
    onDrop: (wasRefused) =>
      wasRefused ? void refresh(keys.me) : probeServer(),
  })
  const leaveInbox = live.subscribe(`inbox:${profileId}`)
  const stopWatchingDraws = watchDraws()
  const stopWatchingLine = onlineManager.subscribe((isOnline) => {
    // A socket from before an outage may be dead without knowing it.
    if (!isOnline) return live.close()
    live.open()
    void checkAccess()
  })
  const appState = AppState.addEventListener(
    "change",
    (state) => state === "active" && live.open()
  )
  void checkAccess()
  return () => {
    appState.remove()
    stopWatchingLine()
    stopWatchingDraws()
    leaveInbox()
    live.stop()
    pushService.register(null)
  }
}

/** Keeps the cache of whoever is signed in up to date. Returns a function that stops that. */
export function keepLive(): () => void {
  let stop: (() => void) | undefined
  function follow(credentials: Credentials | null | undefined): void {
    stop?.()
    stop = credentials ? goLive(credentials) : undefined
  }
  follow(useCredentials.getState())
  const unsubscribe = useCredentials.subscribe(follow)
  return () => {
    unsubscribe()
    follow(null)
  }
}
