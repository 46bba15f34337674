import AsyncStorage from "@react-native-async-storage/async-storage"
import { readInviteCode } from "@wishlist/contract"
import { getInitialURL } from "expo-linking"
import { create } from "zustand"

/** What a person came for, kept while they leave to fetch their e-mail code. */
type Arrival = {
  inviteCode: string | null
  codeSent: { email: string; at: number } | null
  /** The screen to start on. */
  path: string
}

const KEY = "arrival"
const CODE_LIFETIME_MS = 10 * 60 * 1000
const NOTHING: Arrival = { inviteCode: null, codeSent: null, path: "/" }

export const useArrival = create<Arrival>(() => NOTHING)

export function updateArrival(change: Partial<Arrival>): void {
  useArrival.setState(change)
  const { inviteCode, codeSent } = useArrival.getState()
  if (inviteCode || codeSent)
    void AsyncStorage.setItem(KEY, JSON.stringify({ inviteCode, codeSent }))
  else void AsyncStorage.removeItem(KEY)
}

export function forgetArrival(): void {
  useArrival.setState(NOTHING)
}

/** Works for https links, the app's own scheme and Expo Go's addresses. */
export function pathOfLink(url: string): string {
  return `/${url.replace(/^.*\/--\/|^(https?|exp):\/\/[^/]*\/?|^[\w.-]+:\/+/, "")}`
}

export function arriveAt(url: string): void {
  const path = pathOfLink(url)
  const typed = /^\/join\/([^/?#]+)/.exec(path)?.[1]
  updateArrival(
    typed ? { inviteCode: readInviteCode(path) ?? typed } : { path }
  )
}

export async function restoreArrival(): Promise<void> {
  const [stored, url] = await Promise.all([
    AsyncStorage.getItem(KEY),
    getInitialURL(),
  ])
  const { inviteCode, codeSent } = stored
    ? (JSON.parse(stored) as Arrival)
    : NOTHING
  const isCodeLive = codeSent && Date.now() - codeSent.at < CODE_LIFETIME_MS
  updateArrival({ inviteCode, codeSent: isCodeLive ? codeSent : null })
  if (url) arriveAt(url)
}
