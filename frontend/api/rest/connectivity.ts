import { onlineManager } from "@tanstack/react-query"
import axios, { type AxiosError } from "axios"
import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"
import { SERVER_URL } from "@/api/device/server-url"

const PROBE_TIMEOUT_MS = 4000
const LONGEST_WAIT_MS = 10_000

let nextProbe: ReturnType<typeof setTimeout> | undefined
let failures = 0
let answerCount = 0

/** Doubles with each failure, with jitter so that clients do not return in step. */
export function backoff(failures: number): number {
  return (
    Math.min(500 * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2)
  )
}

/** Online means that the server answers, which a connected network does not promise. */
export function reportReachable(isReachable: boolean): void {
  clearTimeout(nextProbe)
  if (isReachable) answerCount++
  failures = isReachable ? 0 : failures + 1
  if (!isReachable) nextProbe = setTimeout(probeServer, backoff(failures))
  onlineManager.setOnline(isReachable)
}

export function probeServer(): void {
  const before = answerCount
  axios.get(`${SERVER_URL}/healthz`, { timeout: PROBE_TIMEOUT_MS }).then(
    () => reportReachable(true),
    // An answer that came meanwhile shows a slow line, not a dead one.
    (error: AxiosError) =>
      (error.code !== "ECONNABORTED" || answerCount === before) &&
      reportReachable(false)
  )
}

/** Returns a function that stops watching. */
export function watchConnectivity(): () => void {
  // React Query would otherwise take the browser's word for it.
  onlineManager.setEventListener(() => undefined)
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) reportReachable(false)
      probeServer()
    }),
    AppState.addEventListener(
      "change",
      (state) => state === "active" && probeServer()
    ),
  ]
  return () => {
    clearTimeout(nextProbe)
    for (const subscription of subscriptions) subscription.remove()
  }
}
