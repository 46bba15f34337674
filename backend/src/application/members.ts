import type { Member, Promotion } from "@wishlist/contract"
import { requireList } from "./access"
import { invoke } from "./invoke"
import type { Caller, Tables } from "./ports"

/** Owners or keepers first, led by the maker. */
function roster(
  tables: Tables,
  listId: string,
  onlyId?: string
): Promise<Member[]> {
  return (
    tables
      .selectFrom("listMembers")
      .select(["profileId as id", "displayName", "role", "joinedAt"])
      .where("listId", "=", listId)
      .$if(onlyId !== undefined, (query) =>
        query.where("profileId", "=", onlyId!)
      )
      .orderBy("heldSince")
      .orderBy("joinedAt")
      // A group's members get their seats at the same moment.
      .orderBy("displayName")
      .execute()
  )
}

export function listMembers(caller: Caller, listId: string): Promise<Member[]> {
  return caller.transaction(async (tables) => {
    await requireList(tables, listId, "see")
    return roster(tables, listId)
  })
}

export function removeMember(
  caller: Caller,
  listId: string,
  profileId: string
): Promise<void> {
  return caller.call("remove_member", listId, profileId)
}

export function promoteMember(
  caller: Caller,
  listId: string,
  profileId: string,
  { role }: Promotion
): Promise<Member> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "promote_member", listId, profileId, role)
    return (await roster(tables, listId, profileId))[0]!
  })
}
