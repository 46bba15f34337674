import {
  LIMITS,
  type ItemChange,
  type ItemDetail,
  type NewItem,
} from "@wishlist/contract"
import { sql } from "kysely"
import { refuseAtLimit } from "../domain/refusal"
import { lockList, requireAuthor, requireGiver, roleOn } from "./access"
import { JsonText } from "./json-text"
import type { Caller, Tables } from "./ports"

const DEFAULT_CURRENCY = "USD"

export type ItemReply = JsonText<ItemDetail>

export async function readItem(tables: Tables, id: string): Promise<ItemReply> {
  const { rows } = await sql<{
    json: string
  }>`select item_json(${id}) as json`.execute(tables)
  return new JsonText(rows[0]?.json)
}

export async function openItem(caller: Caller, id: string): Promise<ItemReply> {
  return new JsonText(await caller.call("item_json", id))
}

/** The database makes it a suggestion when the caller is a giver. */
export function addItem(
  caller: Caller,
  { reserve, ...fields }: NewItem
): Promise<ItemReply> {
  return caller.transaction(async (tables) => {
    await (reserve ? requireGiver : roleOn)(tables, fields.listId)
    await lockList(tables, fields.listId)
    const own = await tables
      .selectFrom("items")
      .select([
        sql<number>`count(*)::int`.as("count"),
        sql<string | null>`(array_agg(currency order by sort desc))[1]`.as(
          "lastCurrency"
        ),
      ])
      .where("listId", "=", fields.listId)
      .where("deletedAt", "is", null)
      .where(sql<boolean>`is_mine(created_by, is_secret)`)
      .executeTakeFirstOrThrow()
    refuseAtLimit(own.count, LIMITS.itemsPerAuthor, "items on a list")

    const currency = fields.currency ?? own.lastCurrency ?? DEFAULT_CURRENCY
    const { id, quantity } = await tables
      .insertInto("items")
      .values({ ...fields, currency })
      .returning(["id", "quantity"])
      .executeTakeFirstOrThrow()
    if (reserve)
      await sql`select claim_item(${id}, ${quantity}, null)`.execute(tables)
    return readItem(tables, id)
  })
}

export function changeItem(
  caller: Caller,
  id: string,
  change: ItemChange
): Promise<ItemReply> {
  return caller.transaction(async (tables) => {
    await requireAuthor(tables, id)
    if (Object.keys(change).length > 0) {
      await tables
        .updateTable("items")
        .set(change)
        .where("id", "=", id)
        .execute()
    }
    return readItem(tables, id)
  })
}

export function removeItem(caller: Caller, id: string): Promise<void> {
  return caller.transaction(async (tables) => {
    await requireAuthor(tables, id)
    await sql`select remove_item(${id})`.execute(tables)
  })
}
