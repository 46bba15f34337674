import AsyncStorage from "@react-native-async-storage/async-storage"
import type { Session } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { persistCache } from "@/api/cache/persistence"
import { queryClient } from "@/api/cache/query-client"
import { readSecret, writeSecret } from "@/api/device/secure-store"
import { wipeTraces } from "@/api/device/traces"
import { dismissOverlays } from "@/api/overlays"
import { forgetArrival, updateArrival, useArrival } from "./arrival"
import { useCredentials, type Credentials } from "./session-store"

let stopPersisting: (() => void) | undefined

async function activate(credentials: Credentials): Promise<void> {
  stopPersisting = await persistCache(credentials.profileId)
  useCredentials.setState(credentials, true)
}

export async function resumeSession(): Promise<void> {
  const stored = await readSecret().catch(() => null)
  if (stored) await activate(JSON.parse(stored) as Credentials)
  else useCredentials.setState(null, true)
}

export async function beginSession({ token, profile }: Session): Promise<void> {
  const credentials = { token, profileId: profile.id }
  await writeSecret(JSON.stringify(credentials))
  await activate(credentials)
  queryClient.setQueryData(keys.me, profile)
  updateArrival({ codeSent: null })
}

/** Leaves nothing of this person for the next one. The socket closes with the screens. */
export async function endSession(): Promise<void> {
  stopPersisting?.()
  useCredentials.setState(null, true)
  queryClient.clear()
  dismissOverlays()
  // An invite that was being opened outlives an expired session.
  const { inviteCode } = useArrival.getState()
  forgetArrival()
  await Promise.allSettled([
    writeSecret(null),
    AsyncStorage.clear(),
    wipeTraces(),
  ])
  if (inviteCode) updateArrival({ inviteCode })
}
