import type {
  Group,
  GroupFields,
  GroupSummary,
  ListGroup,
  Person,
} from "@wishlist/contract"
import { sql } from "kysely"
import { found } from "../domain/refusal"
import { invoke } from "./invoke"
import { JsonText } from "./json-text"
import { toSummary } from "./lists"
import { createOnce, type Intent } from "./once"
import type { Caller, Tables } from "./ports"

function summaries(tables: Tables, onlyId?: string): Promise<GroupSummary[]> {
  return tables
    .selectFrom("groupMembers as mine")
    .innerJoin("groups as g", "g.id", "mine.groupId")
    .innerJoin("groupMembers as f", (join) =>
      join
        .onRef("f.groupId", "=", "g.id")
        .onRef("f.profileId", "=", "g.founderId")
    )
    .select([
      "g.id",
      "g.name",
      sql<Person>`person_json(g.founder_id, false, f.display_name)::json`.as(
        "founder"
      ),
      sql<boolean>`g.founder_id = me()`.as("isFounder"),
      sql<number>`(select count(*)::int from group_members where group_id = g.id)`.as(
        "memberCount"
      ),
    ])
    .where("mine.profileId", "=", sql<string>`me()`)
    .$if(onlyId !== undefined, (query) => query.where("g.id", "=", onlyId!))
    .orderBy("mine.joinedAt")
    .execute()
}

async function readGroup(tables: Tables, id: string): Promise<Group> {
  const summary = found((await summaries(tables, id))[0])
  const members = await tables
    .selectFrom("groupMembers")
    .select(["profileId as id", "displayName", "joinedAt"])
    .where("groupId", "=", id)
    .orderBy("joinedAt")
    .execute()
  const lists = await invoke(tables, "list_summaries", id)
  return { ...summary, members, lists: lists.map(toSummary) }
}

export function summarizeGroups(caller: Caller): Promise<GroupSummary[]> {
  return caller.transaction((tables) => summaries(tables))
}

export function openGroup(caller: Caller, id: string): Promise<Group> {
  return caller.transaction((tables) => readGroup(tables, id))
}

export function startGroup(
  caller: Caller,
  fields: GroupFields,
  intent?: Intent
): Promise<Group> {
  return createOnce(caller, intent, {
    async create(tables) {
      await invoke(tables, "hold_account")
      const { id } = await tables
        .insertInto("groups")
        .values(fields)
        .returning("id")
        .executeTakeFirstOrThrow()
      return [id]
    },
    read: (tables, [id]) => readGroup(tables, id!),
  })
}

export function renameGroup(
  caller: Caller,
  id: string,
  { name }: Partial<GroupFields>
): Promise<Group> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "hold_group", id, true)
    if (name)
      await tables
        .updateTable("groups")
        .set({ name })
        .where("id", "=", id)
        .execute()
    return readGroup(tables, id)
  })
}

export function discardGroup(caller: Caller, id: string): Promise<void> {
  return caller.call("delete_group", id)
}

export function removeGroupMember(
  caller: Caller,
  id: string,
  profileId: string
): Promise<void> {
  return caller.call("remove_group_member", id, profileId)
}

export async function groupsOfList(
  caller: Caller,
  listId: string
): Promise<JsonText<ListGroup[]>> {
  return new JsonText(await caller.call("list_groups_json", listId))
}

export function shareWithGroup(
  caller: Caller,
  listId: string,
  groupId: string
): Promise<void> {
  return caller.call("share_list", listId, groupId)
}

export function stopSharingWithGroup(
  caller: Caller,
  listId: string,
  groupId: string
): Promise<void> {
  return caller.call("unshare_list", listId, groupId)
}
