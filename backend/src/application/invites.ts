import {
  DEFAULT_INVITE_DAYS,
  LIMITS,
  readInviteCode,
  type Invite,
  type InvitePreview,
  type InviteTarget,
  type NewInvite,
} from "@wishlist/contract"
import { sql } from "kysely"
import { found, Refusal, refuseAtLimit } from "../domain/refusal"
import { newInviteCode } from "../domain/secrets"
import { requireOrganizer, requireListOwner } from "./access"
import type { Caller, Services, Tables } from "./ports"
import { countTry, type Counted } from "./throttle"

type InviteRow = Omit<Invite, "url">

function withUrl({ publicUrl }: Services, invite: InviteRow): Invite {
  return { ...invite, url: `${publicUrl}/join/${invite.code}` }
}

async function liveInvites(
  tables: Tables,
  { targetType, targetId }: InviteTarget
): Promise<InviteRow[]> {
  await (targetType === "list" ? requireListOwner : requireOrganizer)(
    tables,
    targetId
  )
  return tables
    .selectFrom("invites")
    .select(["code", "expiresAt"])
    .where("targetId", "=", targetId)
    .where(sql<boolean>`not revoked and expires_at > now()`)
    .orderBy("createdAt", "desc")
    .execute()
}

export async function listInvites(
  services: Services,
  caller: Caller,
  target: InviteTarget
): Promise<Invite[]> {
  const invites = await caller.transaction((tables) =>
    liveInvites(tables, target)
  )
  return invites.map((invite) => withUrl(services, invite))
}

export function issueInvite(
  services: Services,
  caller: Caller,
  { days = DEFAULT_INVITE_DAYS, ...target }: NewInvite
): Promise<Invite> {
  return caller.transaction(async (tables) => {
    const live = await liveInvites(tables, target)
    refuseAtLimit(
      live.length,
      LIMITS.invitesPerTarget,
      "invite codes at a time"
    )
    let invite: InviteRow | undefined
    while (!invite) {
      invite = await tables
        .insertInto("invites")
        .values({
          ...target,
          code: newInviteCode(),
          expiresAt: sql`now() + make_interval(days => ${days})`,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning(["code", "expiresAt"])
        .executeTakeFirst()
    }
    return withUrl(services, invite)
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

export async function acceptInvite(
  services: Services,
  caller: Caller,
  typed: string
): Promise<InviteTarget> {
  return guess(services, await countedByAccount(caller), () =>
    caller.call(
      "accept_invite",
      readInviteCode(typed),
      LIMITS.membersPerList,
      LIMITS.membersPerExchange
    )
  )
}
