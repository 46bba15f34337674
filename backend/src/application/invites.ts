import {
  DEFAULT_INVITE_DAYS,
  LIMITS,
  readInviteCode,
  type Invite,
  type InvitePreview,
  type InviteTarget,
  type KeptList,
  type NewInvite,
} from "@wishlist/contract"
import { sql } from "kysely"
import { found, Refusal } from "../domain/refusal"
import { newInviteCode } from "../domain/secrets"
import { invoke } from "./invoke"
import { createOnce, type Intent } from "./once"
import type { Caller, Services, Tables } from "./ports"
import { countTry, type Counted } from "./throttle"

type InviteRow = Omit<Invite, "url">

function withUrl({ publicUrl }: Services, invite: InviteRow): Invite {
  return { ...invite, url: `${publicUrl}/join/${invite.code}` }
}

function liveInvites(tables: Tables, targetId: string): Promise<InviteRow[]> {
  return tables
    .selectFrom("invites")
    .select(["code", "expiresAt"])
    .where("targetId", "=", targetId)
    .where(sql<boolean>`not revoked and expires_at > now()`)
    .orderBy("createdAt", "desc")
    .execute()
}

export function listInvites(
  services: Services,
  caller: Caller,
  { targetType, targetId }: InviteTarget
): Promise<Invite[]> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "require_host", targetType, targetId)
    const invites = await liveInvites(tables, targetId)
    return invites.map((invite) => withUrl(services, invite))
  })
}

async function insertInvite(
  tables: Tables,
  { days = DEFAULT_INVITE_DAYS, ...target }: NewInvite
): Promise<string> {
  await invoke(tables, "hold_as_host", target.targetType, target.targetId)
  await invoke(
    tables,
    "refuse_past_limit",
    (await liveInvites(tables, target.targetId)).length + 1,
    LIMITS.invitesPerTarget,
    "invite codes at a time",
    "Revoke"
  )
  for (;;) {
    const invite = await tables
      .insertInto("invites")
      .values({
        ...target,
        code: newInviteCode(),
        expiresAt: sql`now() + make_interval(days => ${days})`,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("code")
      .executeTakeFirst()
    if (invite) return invite.code
  }
}

export function issueInvite(
  services: Services,
  caller: Caller,
  fields: NewInvite,
  intent?: Intent
): Promise<Invite> {
  return createOnce(caller, intent, {
    create: async (tables) => [await insertInvite(tables, fields)],
    async read(tables, [code]) {
      const invite = await tables
        .selectFrom("invites")
        .select(["code", "expiresAt"])
        .where("code", "=", code!)
        .executeTakeFirst()
      return withUrl(services, found(invite))
    },
  })
}

export function withdrawInvite(caller: Caller, typed: string): Promise<void> {
  return caller.transaction(async (tables) => {
    found(
      await tables
        .updateTable("invites")
        .set({ revoked: true })
        .where("code", "=", readInviteCode(typed))
        .returning("code")
        .executeTakeFirst()
    )
  })
}

async function countedByAccount(caller: Caller): Promise<Counted> {
  return { invitesPerAccount: await caller.call("me") }
}

/** Only wrong codes stay counted. */
async function guess<T>(
  services: Services,
  counted: Counted,
  attempt: () => Promise<T>
): Promise<T> {
  const giveBack = await countTry(services, counted)
  let isWrong = false
  try {
    return await attempt()
  } catch (error) {
    isWrong = error instanceof Refusal && error.code === "invite_invalid"
    throw error
  } finally {
    if (!isWrong) await giveBack()
  }
}

/** Works signed out too, so that the sign-in screen can say who is inviting. */
export async function previewInvite(
  services: Services,
  { caller, client }: { caller: Caller | null; client: string },
  typed: string
): Promise<InvitePreview> {
  const counted = caller
    ? await countedByAccount(caller)
    : { invitesPerClient: client }
  return guess(services, counted, () =>
    (caller ?? services.database).call("preview_invite", readInviteCode(typed))
  )
}

/** Lets an owner or a member who opens the link go straight to what it is for. */
export async function findJoinedTarget(
  services: Services,
  caller: Caller,
  typed: string
): Promise<InviteTarget | null> {
  return guess(services, await countedByAccount(caller), () =>
    caller.call("joined_target", readInviteCode(typed))
  )
}

/** Apart from the preview, which anyone with the code may read while signed out. */
export async function keptListsBehind(
  services: Services,
  caller: Caller,
  typed: string
): Promise<KeptList[]> {
  return guess(services, await countedByAccount(caller), () =>
    caller.call("kept_lists_behind", readInviteCode(typed))
  )
}

export async function acceptInvite(
  services: Services,
  caller: Caller,
  typed: string,
  skipListIds?: string[]
): Promise<InviteTarget> {
  return guess(services, await countedByAccount(caller), () =>
    caller.call("accept_invite", readInviteCode(typed), skipListIds)
  )
}
