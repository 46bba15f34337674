import {
  LIMITS,
  type ListChange,
  type ListDetail,
  type ListSummary,
  type NewList,
} from "@wishlist/contract"
import { sql } from "kysely"
import { Refusal, refuseAtLimit } from "../domain/refusal"
import { lockList, requireListOwner } from "./access"
import { JsonText } from "./json-text"
import type { Caller, Tables } from "./ports"

async function readList(
  tables: Tables,
  id: string
): Promise<JsonText<ListDetail>> {
  const { rows } = await sql<{
    json: string
  }>`select list_json(${id}) as json`.execute(tables)
  return new JsonText(rows[0]?.json)
}

export async function openList(
  caller: Caller,
  id: string
): Promise<JsonText<ListDetail>> {
  return new JsonText(await caller.call("list_json", id))
}

type SummaryRow = Omit<
  Extract<ListSummary, { role: "participant" }>,
  "role"
> & {
  role: ListSummary["role"]
}

/** The lists on whose roster the caller is: the next event first, then the newest. */
export function summarizeLists(caller: Caller): Promise<ListSummary[]> {
  return caller.transaction(async (tables, me) => {
    const { rows } = await sql<SummaryRow>`
      select l.id, l.title, l.occasion, l.event_date, mine.role, counts.*,
        person_json(l.owner_id, false, owner.display_name)::json as owner
      from list_members mine
      join lists l on l.id = mine.list_id
      join list_members owner on owner.list_id = l.id and owner.profile_id = l.owner_id
      cross join lateral (
        select count(*)::int as item_count,
          count(*) filter (where c.taken >= i.quantity)::int as taken_count,
          count(*) filter (where c.purchased >= i.quantity)::int as purchased_count
        from items i
        cross join lateral (
          select sum(qty) as taken, sum(qty) filter (where status = 'purchased') as purchased
          from claims where item_id = i.id and mine.role = 'participant'
        ) c
        where i.list_id = l.id and i.deleted_at is null
      ) counts
      where mine.profile_id = ${me}
      order by case when l.event_date >= current_date - 1 then l.event_date end,
        mine.joined_at desc`.execute(tables)
    return rows.map(({ takenCount, purchasedCount, role, ...head }) =>
      role === "owner"
        ? { ...head, role }
        : { ...head, role, takenCount, purchasedCount }
    )
  })
}

export function addWishList(
  caller: Caller,
  fields: NewList
): Promise<JsonText<ListDetail>> {
  return caller.transaction(async (tables, me) => {
    const owned = await tables
      .selectFrom("lists")
      .select("id")
      .where("ownerId", "=", me)
      .execute()
    refuseAtLimit(owned.length, LIMITS.listsPerOwner, "lists")
    const { id } = await tables
      .insertInto("lists")
      .values(fields)
      .returning("id")
      .executeTakeFirstOrThrow()
    return readList(tables, id)
  })
}

export function changeList(
  caller: Caller,
  id: string,
  change: ListChange
): Promise<JsonText<ListDetail>> {
  return caller.transaction(async (tables) => {
    await requireListOwner(tables, id)
    await tables
      .updateTable("lists")
      .set({ ...change, updatedAt: sql`now()` })
      .where("id", "=", id)
      .execute()
    return readList(tables, id)
  })
}

export function discardList(caller: Caller, id: string): Promise<void> {
  return caller.transaction(async (tables) => {
    await requireListOwner(tables, id)
    await lockList(tables, id)
    await tables.deleteFrom("lists").where("id", "=", id).execute()
  })
}

export function reorderList(
  caller: Caller,
  id: string,
  itemIds: string[]
): Promise<void> {
  return caller.transaction(async (tables) => {
    await requireListOwner(tables, id)
    await lockList(tables, id)
    const wishes = await tables
      .selectFrom("items")
      .select("id")
      .where("listId", "=", id)
      .execute()
    const unplaced = new Set(wishes.map((wish) => wish.id))
    if (!itemIds.every((itemId) => unplaced.has(itemId)))
      throw new Refusal("not_found")
    if (!itemIds.every((itemId) => unplaced.delete(itemId))) {
      throw new Refusal("invalid_input", "Name each wish once.")
    }
    if (unplaced.size > 0) throw new Refusal("order_outdated")

    await sql`
      update items set sort = placed.sort
      from unnest(${itemIds}::uuid[]) with ordinality as placed (id, sort)
      where items.id = placed.id and items.sort <> placed.sort`.execute(tables)
  })
}
