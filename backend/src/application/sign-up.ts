import type { Session } from "@wishlist/contract"
import { Refusal } from "../domain/refusal"
import { hashSecret, newToken } from "../domain/secrets"
import { getProfile } from "./accounts"
import { previewInvite } from "./invites"
import type { Services } from "./ports"

/** Who is signing in: their network address, and the invite that they came by. */
export type Arrival = { client: string; invite?: string }

/** Checks a proof and opens a session. A refusal leaves the proof unused. */
type Redeem = (tokenHash: string, maySignUp: boolean) => Promise<void>

function isRefused(error: unknown, code: Refusal["code"]): boolean {
  return error instanceof Refusal && error.code === code
}

/**
 * Every way in ends here. An invite is looked at only once the proof has held and
 * no account was found, so nobody else learns that, and no member needs one.
 */
export async function admit(
  services: Services,
  { client, invite }: Arrival,
  redeem: Redeem
): Promise<Session> {
  const token = newToken()
  await redeem(hashSecret(token), services.signUp === "open").catch(
    async (closed) => {
      if (!invite || !isRefused(closed, "sign_up_closed")) throw closed
      await previewInvite(services, { caller: null, client }, invite).catch(
        (error) => {
          throw isRefused(error, "invite_invalid") ? closed : error
        }
      )
      await redeem(hashSecret(token), true)
    }
  )
  return { token, profile: await getProfile(services.database.as(token)) }
}
