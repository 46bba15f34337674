import {
  LIMITS,
  type ItemChange,
  type ItemDetail,
  type ItemFields,
  type ListItem,
  type NewItem,
} from "@wishlist/contract"
import { sql } from "kysely"
import { Refusal } from "../domain/refusal"
import { holdItem, holdList } from "./access"
import { invoke } from "./invoke"
import { JsonText } from "./json-text"
import { createOnce, type Intent } from "./once"
import type { Caller, Tables } from "./ports"

const DEFAULT_CURRENCY = "USD"

export type ItemReply = JsonText<ItemDetail>

export async function readItem(tables: Tables, id: string): Promise<ItemReply> {
  return new JsonText(await invoke(tables, "item_json", id))
}

export async function openItem(caller: Caller, id: string): Promise<ItemReply> {
  return new JsonText(await caller.call("item_json", id))
}

/** The database makes them suggestions when the caller is a participant. */
async function insertItems(
  tables: Tables,
  listId: string,
  items: ItemFields[],
  need: "see" | "give" = "see"
): Promise<{ id: string; quantity: number }[]> {
  const isSuggesting = (await holdList(tables, listId, need)) === "participant"
  if (items.length === 0) return []
  const earlier = await tables
    .selectFrom("items")
    .select([
      sql<number>`count(*)::int`.as("count"),
      sql<string | null>`(array_agg(currency order by sort desc))[1]`.as(
        "currency"
      ),
    ])
    .where("listId", "=", listId)
    .where("deletedAt", "is", null)
    .where("isSuggestion", "=", isSuggesting)
    .where(sql<boolean>`(not is_suggestion or is_mine(created_by, is_secret))`)
    .executeTakeFirstOrThrow()
  await invoke(
    tables,
    "refuse_past_limit",
    earlier.count + items.length,
    isSuggesting ? LIMITS.suggestionsPerAuthor : LIMITS.wishesPerList,
    isSuggesting ? "suggestions on a list" : "wishes on a list"
  )

  const usual = earlier.currency ?? DEFAULT_CURRENCY
  return tables
    .insertInto("items")
    .values(
      items.map((item) => ({
        ...item,
        listId,
        currency: item.currency ?? usual,
      }))
    )
    .returning(["id", "quantity"])
    .execute()
}

export function addItem(
  caller: Caller,
  { listId, reserve, ...fields }: NewItem,
  intent?: Intent
): Promise<ItemReply> {
  return createOnce(caller, intent, {
    async create(tables) {
      const need = reserve ? "give" : "see"
      const { id, quantity } = (
        await insertItems(tables, listId, [fields], need)
      )[0]!
      if (reserve) await invoke(tables, "claim_item", id, quantity, null)
      return [id]
    },
    read: (tables, [id]) => readItem(tables, id!),
  })
}

export function addItems(
  caller: Caller,
  listId: string,
  items: ItemFields[],
  intent?: Intent
): Promise<JsonText<ListItem[]>> {
  return createOnce(caller, intent, {
    create: async (tables) =>
      (await insertItems(tables, listId, items)).map(({ id }) => id),
    read: async (tables, ids) =>
      new JsonText(await invoke(tables, "items_json", listId, ids)),
  })
}

export function changeItem(
  caller: Caller,
  id: string,
  change: ItemChange
): Promise<ItemReply> {
  return caller.transaction(async (tables) => {
    await holdItem(tables, id, "edit")
    if (Object.keys(change).length > 0) {
      const { numUpdatedRows } = await tables
        .updateTable("items")
        .set(change)
        .where("id", "=", id)
        .$if(change.isReceived === true, (query) =>
          query.where("isSuggestion", "=", false)
        )
        .executeTakeFirst()
      if (!numUpdatedRows)
        throw new Refusal("owner_only", "Only a wish can be received.")
    }
    return readItem(tables, id)
  })
}

export function removeItem(caller: Caller, id: string): Promise<void> {
  return caller.call("remove_item", id)
}
