import type { Profile, ProfileChange } from "@wishlist/contract"
import { shownAddress } from "../domain/email-address"
import { Refusal } from "../domain/refusal"
import { hashSecret } from "../domain/secrets"
import type { Caller, Tables } from "./ports"

/** The account or the session went away after the token had been checked. */
function signedOut(): Refusal {
  return new Refusal("signed_out")
}

async function readProfile(tables: Tables, me: string): Promise<Profile> {
  const row = await tables
    .selectFrom("profiles")
    .selectAll()
    .where("id", "=", me)
    .executeTakeFirstOrThrow(signedOut)
  return {
    id: row.id,
    displayName: row.displayName,
    needsName: row.needsName,
    email: shownAddress(row.email),
    notifications: {
      gifts: row.notifyGifts,
      conversations: row.notifyConversations,
      exchanges: row.notifyExchanges,
      mail: row.notifyMail,
    },
  }
}

export function getProfile(caller: Caller): Promise<Profile> {
  return caller.transaction(readProfile)
}

export function changeProfile(
  caller: Caller,
  { displayName, notifications }: ProfileChange
): Promise<Profile> {
  return caller.transaction(async (tables, me) => {
    await tables
      .updateTable("profiles")
      .set((row) => ({
        displayName,
        needsName: displayName ? false : row.ref("needsName"),
        notifyGifts: notifications?.gifts,
        notifyConversations: notifications?.conversations,
        notifyExchanges: notifications?.exchanges,
        notifyMail: notifications?.mail,
      }))
      .where("id", "=", me)
      .execute()
    return readProfile(tables, me)
  })
}

export function deleteAccount(caller: Caller): Promise<void> {
  return caller.call("delete_account")
}

export function identifySession(
  caller: Caller,
  token: string
): Promise<{ id: string; profileId: string }> {
  return caller.transaction((tables) =>
    tables
      .selectFrom("sessions")
      .select(["id", "profileId"])
      .where("tokenHash", "=", hashSecret(token))
      .executeTakeFirstOrThrow(signedOut)
  )
}

export async function signOut(caller: Caller, token: string): Promise<void> {
  await caller.transaction((tables) =>
    tables
      .deleteFrom("sessions")
      .where("tokenHash", "=", hashSecret(token))
      .execute()
  )
}
