import {
  progressOf,
  type ListAccess,
  type ListChange,
  type ListDetail,
  type ListSummary,
  type NewList,
  type NextOccasion,
} from "@wishlist/contract"
import { sql } from "kysely"
import { Refusal } from "../domain/refusal"
import { holdList } from "./access"
import { invoke } from "./invoke"
import type { SummaryRow } from "./json-results"
import { JsonText } from "./json-text"
import { createOnce, type Intent } from "./once"
import type { Caller, Tables } from "./ports"

type ListReply = JsonText<ListDetail>

async function readList(tables: Tables, id: string): Promise<ListReply> {
  return new JsonText(await invoke(tables, "list_json", id))
}

export async function openList(caller: Caller, id: string): Promise<ListReply> {
  return new JsonText(await caller.call("list_json", id))
}

export function toSummary({ role, tallies, ...head }: SummaryRow): ListSummary {
  return role === "owner"
    ? { ...head, role }
    : { ...head, role, ...progressOf(tallies) }
}

export async function summarizeLists(caller: Caller): Promise<ListSummary[]> {
  return (await caller.call("list_summaries", null)).map(toSummary)
}

export async function listAccess(
  caller: Caller
): Promise<JsonText<ListAccess[]>> {
  return new JsonText(await caller.call("my_access_json"))
}

export function addWishList(
  caller: Caller,
  { title, occasion, eventDate, note, forName }: NewList,
  intent?: Intent
): Promise<ListReply> {
  return createOnce(caller, intent, {
    create: async (tables) => [
      await invoke(
        tables,
        "create_list",
        title,
        occasion,
        eventDate,
        note,
        forName
      ),
    ],
    read: (tables, [id]) => readList(tables, id!),
  })
}

async function updateList(
  tables: Tables,
  id: string,
  change: ListChange
): Promise<void> {
  await tables
    .updateTable("lists")
    .set({ ...change, updatedAt: sql`now()` })
    .where("id", "=", id)
    .execute()
}

export function changeList(
  caller: Caller,
  id: string,
  change: ListChange
): Promise<ListReply> {
  return caller.transaction(async (tables) => {
    await holdList(tables, id, "edit")
    await updateList(tables, id, change)
    return readList(tables, id)
  })
}

export function discardList(caller: Caller, id: string): Promise<void> {
  return caller.transaction(async (tables) => {
    await holdList(tables, id, "make")
    await tables.deleteFrom("lists").where("id", "=", id).execute()
  })
}

/** Holds the list, and returns its wishes in order. Naming anything else is a 404. */
async function holdWishes(
  tables: Tables,
  listId: string,
  namedIds: string[]
): Promise<{ id: string; isReceived: boolean }[]> {
  await holdList(tables, listId, "edit")
  const wishes = await tables
    .selectFrom("items")
    .select(["id", "isReceived"])
    .where("listId", "=", listId)
    .where("isSuggestion", "=", false)
    .where("deletedAt", "is", null)
    .orderBy("sort")
    .execute()
  const known = new Set(wishes.map((wish) => wish.id))
  if (!namedIds.every((id) => known.has(id))) throw new Refusal("not_found")
  return wishes
}

export function reorderList(
  caller: Caller,
  id: string,
  itemIds: string[]
): Promise<void> {
  return caller.transaction(async (tables) => {
    const wishes = await holdWishes(tables, id, itemIds)
    const named = new Set(itemIds)
    if (named.size < itemIds.length)
      throw new Refusal("invalid_input", "Name each wish once.")
    const rest = wishes.filter((wish) => !named.has(wish.id))
    if (rest.some((wish) => !wish.isReceived))
      throw new Refusal("order_outdated")

    const order = [...itemIds, ...rest.map((wish) => wish.id)]
    await sql`
      update items set sort = placed.sort
      from unnest(${order}::uuid[]) with ordinality as placed (id, sort)
      where items.id = placed.id and items.sort <> placed.sort`.execute(tables)
  })
}

export function startNextOccasion(
  caller: Caller,
  id: string,
  { receivedItemIds = [], eventDate = null, ...head }: NextOccasion,
  intent?: Intent
): Promise<ListReply> {
  // Done twice, it would lapse what was reserved for the new occasion in between.
  return createOnce(caller, intent, {
    async create(tables) {
      await holdWishes(tables, id, receivedItemIds)
      await tables
        .updateTable("items")
        .set({ isReceived: true })
        .where((row) => row("id", "=", row.fn.any(row.val(receivedItemIds))))
        .where("isReceived", "=", false)
        .execute()
      await updateList(tables, id, { ...head, eventDate })
      await invoke(tables, "close_occasion", id)
      return [id]
    },
    read: (tables) => readList(tables, id),
  })
}
