import AsyncStorage from "@react-native-async-storage/async-storage"
import type { Session } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { persistCache } from "@/api/cache/persistence"
import { queryClient } from "@/api/cache/query-client"
import { readSecret, writeSecret } from "@/api/device/secure-store"
import { clearAddress, wipeTraces } from "@/api/device/traces"
import { dismissOverlays } from "@/api/overlays"
import { resetArrival, updateArrival } from "./arrival"
import { currentToken, useCredentials, type Credentials } from "./session-store"
import { STORED } from "./stored"

let stopPersisting: (() => void) | undefined

export async function resumeSession(): Promise<void> {
  const stored = await readSecret(STORED.session).catch(() => null)
  const credentials: Credentials | null = JSON.parse(stored ?? "null")
  if (credentials) stopPersisting = await persistCache(credentials.profileId)
  useCredentials.setState(credentials, true)
}

export async function beginSession({ token, profile }: Session): Promise<void> {
  const credentials = { token, profileId: profile.id }
  // A browser that refuses storage is signed in for as long as the page is open.
  await writeSecret(STORED.session, JSON.stringify(credentials)).catch(() => {})
  stopPersisting = await persistCache(profile.id)
  queryClient.setQueryData(keys.me, profile)
  useCredentials.setState(credentials, true)
  await updateArrival({
    codeSent: null,
    attempt: null,
    link: null,
    providerAnswer: null,
    reason: null,
  })
}

export function dropFromMemory(): void {
  stopPersisting?.()
  useCredentials.setState(null, true)
  queryClient.clear()
  dismissOverlays()
  clearAddress()
}

async function wipeStorage(): Promise<void> {
  // In a browser, these two share one store with the cache.
  const spared: string[] = [STORED.endedTokens, STORED.arrival]
  const all = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(all.filter((key) => !spared.includes(key)))
}

async function wipe(reason: string | null): Promise<void> {
  dropFromMemory()
  await Promise.allSettled([
    resetArrival(reason),
    writeSecret(STORED.session, null),
    wipeStorage(),
    wipeTraces(),
  ])
}

/** Leaves nothing of this person for the next one. The socket closes with the screens. */
export function endSession(): Promise<void> {
  return wipe(null)
}

/** For a session that was ended from elsewhere, perhaps in the middle of an edit. */
export async function loseSession(): Promise<void> {
  if (currentToken())
    await wipe(
      "You were signed out because your session ended. Anything that you had not saved is gone. Sign in again to go on."
    )
}
