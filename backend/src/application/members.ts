import type { Member } from "@wishlist/contract"
import { found, Refusal } from "../domain/refusal"
import { lockList, roleOn } from "./access"
import type { Caller } from "./ports"

export function listMembers(caller: Caller, listId: string): Promise<Member[]> {
  return caller.transaction(async (tables) => {
    await roleOn(tables, listId)
    return tables
      .selectFrom("listMembers")
      .select(["profileId as id", "displayName", "role", "joinedAt"])
      .where("listId", "=", listId)
      .orderBy("role")
      .orderBy("joinedAt")
      .execute()
  })
}

/** The owner removes a participant, or a participant leaves. */
export function removeMember(
  caller: Caller,
  listId: string,
  profileId: string
): Promise<void> {
  return caller.transaction(async (tables, me) => {
    const isOwner = (await roleOn(tables, listId)) === "owner"
    const isLeaving = profileId === me
    if (isOwner && isLeaving) throw new Refusal("owner_cannot_leave")
    if (!isOwner && !isLeaving) throw new Refusal("owner_only")
    await lockList(tables, listId)
    found(
      await tables
        .deleteFrom("listMembers")
        .where("listId", "=", listId)
        .where("profileId", "=", profileId)
        .returning("profileId")
        .executeTakeFirst()
    )
  })
}
