import AsyncStorage from "@react-native-async-storage/async-storage"
import type { SignInLink } from "@wishlist/contract"
import { readInviteCode } from "@wishlist/contract/plain"
import { getInitialURL } from "expo-linking"
import { create } from "zustand"
import { STORED } from "./stored"

/** A social login for which the person has left to the provider. */
export type Attempt = Record<
  "providerId" | "state" | "nonce" | "codeVerifier",
  string
>

/** What a person came for, kept while they leave for their mailbox or a provider. */
type Kept = {
  inviteCode: string | null
  /** The screen to start on. */
  path: string
  codeSent: { email: string; at: number } | null
  attempt: Attempt | null
}

type Arrival = Kept & {
  /** The link from a sign-in mail, not yet answered. */
  link: SignInLink | null
  /** The query string with which a provider sent the person back. */
  providerAnswer: string | null
  /** Why the person is at Sign-in, if they did not choose to be. */
  reason: string | null
}

const CODE_LIFETIME_MS = 10 * 60 * 1000
const NOTHING: Arrival = {
  inviteCode: null,
  path: "/",
  codeSent: null,
  attempt: null,
  link: null,
  providerAnswer: null,
  reason: null,
}

export const useArrival = create<Arrival>(() => NOTHING)

/** Never fails: a browser that refuses storage still signs in, for as long as the page is open. */
export async function updateArrival(change: Partial<Arrival>): Promise<void> {
  useArrival.setState(change)
  const { inviteCode, path, codeSent, attempt } = useArrival.getState()
  const kept: Kept = { inviteCode, path, codeSent, attempt }
  await (
    inviteCode || codeSent || attempt
      ? AsyncStorage.setItem(STORED.arrival, JSON.stringify(kept))
      : AsyncStorage.removeItem(STORED.arrival)
  ).catch(() => {})
}

/** An invite that was being opened outlives the session. */
export function resetArrival(reason: string | null): Promise<void> {
  const { inviteCode } = useArrival.getState()
  return updateArrival({ ...NOTHING, inviteCode, reason })
}

/** An invite-only server asks a newcomer for it. */
export function pendingInvite(): string | undefined {
  return useArrival.getState().inviteCode ?? undefined
}

/** Works for https links, the app's own scheme and Expo Go's addresses. */
export function pathOfLink(url: string): string {
  return `/${url.replace(/^.*\/--\/|^(https?|exp):\/\/[^/]*\/?|^[\w.-]+:\/+/, "")}`
}

export function readSignInLink(url: string): SignInLink | null {
  const fields = new URLSearchParams(/\/sign-in\b[^#]*#(\S*)/.exec(url)?.[1])
  const [email, secret] = [fields.get("email"), fields.get("secret")]
  const invite = readInviteCode(fields.get("invite") ?? "") ?? undefined
  return email && secret ? { email, secret, invite } : null
}

function changeFor(url: string): Partial<Arrival> {
  const path = pathOfLink(url)
  const { inviteCode, attempt, codeSent } = useArrival.getState()

  const typed = /^\/join\/([^/?#]+)/.exec(path)?.[1]
  if (typed) return { inviteCode: readInviteCode(path) ?? typed }

  const link = readSignInLink(path)
  if (link) return { link, inviteCode: link.invite ?? inviteCode }
  if (/^\/sign-in\b/.test(path))
    return { reason: "That link is incomplete. Ask for a new e-mail." }

  const answer = /^\/signed-in\?([^#]*)/.exec(path)?.[1]
  if (answer) return attempt ? { providerAnswer: answer } : {}
  // Back from the mailbox by the app's icon, the person still wants what they first opened.
  return path === "/" && codeSent ? {} : { path }
}

export function arriveAt(url: string): void {
  void updateArrival(changeFor(url))
}

export async function restoreArrival(): Promise<void> {
  const [stored, url] = await Promise.all([
    AsyncStorage.getItem(STORED.arrival).catch(() => null),
    getInitialURL(),
  ])
  const kept: Partial<Kept> = JSON.parse(stored ?? "{}")
  if (Date.now() - (kept.codeSent?.at ?? 0) > CODE_LIFETIME_MS)
    kept.codeSent = null
  useArrival.setState(kept)
  arriveAt(url ?? "")
}
