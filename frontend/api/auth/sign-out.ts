import { readSecret, writeSecret } from "@/api/device/secure-store"
import { authorization, http } from "@/api/rest/client"
import { backoff } from "@/api/rest/connectivity"
import { endSession } from "./session"
import { currentToken } from "./session-store"
import { STORED } from "./stored"

let nextTry: ReturnType<typeof setTimeout> | undefined

async function readEnded(): Promise<string[]> {
  const stored = await readSecret(STORED.endedTokens).catch(() => null)
  return stored?.split(" ") ?? []
}

async function changeEnded(
  change: (tokens: string[]) => string[]
): Promise<void> {
  const text = change(await readEnded()).join(" ")
  await writeSecret(STORED.endedTokens, text || null).catch(() => {})
}

async function revoke(tokens: string[], failures = 0): Promise<void> {
  clearTimeout(nextTry)
  try {
    for (const token of tokens) {
      await http.delete("/auth/session", {
        headers: authorization(token),
        validateStatus: (status) => status === 204 || status === 401,
      })
      await changeEnded((all) => all.filter((other) => other !== token))
    }
  } catch {
    nextTry = setTimeout(revoke, backoff(failures), tokens, failures + 1)
  }
}

/** Ends the sessions that were left with no connection. Returns a function that stops trying. */
export function finishSignOuts(): () => void {
  void readEnded().then(revoke)
  return () => clearTimeout(nextTry)
}

/** Wipes the device at once. The token is kept apart until the server has ended it. */
export async function signOut(): Promise<void> {
  const token = currentToken()
  if (!token) return
  const tokens = [...(await readEnded()), token]
  await changeEnded(() => tokens)
  await endSession()
  void revoke(tokens)
}
