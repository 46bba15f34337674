import type { Role } from "@wishlist/contract"
import { sql } from "kysely"
import { found, Refusal } from "../domain/refusal"
import type { Tables } from "./ports"

// The policies decide what exists for a caller. These checks only choose the
// refusal: 404 for what the caller cannot see, then 403 for what they may not do.

export async function roleOn(tables: Tables, listId: string): Promise<Role> {
  const list = await tables
    .selectFrom("lists")
    .select(sql<boolean>`owner_id = me()`.as("isOwner"))
    .where("id", "=", listId)
    .executeTakeFirst()
  return found(list).isOwner ? "owner" : "participant"
}

export async function requireListOwner(
  tables: Tables,
  listId: string
): Promise<void> {
  if ((await roleOn(tables, listId)) !== "owner")
    throw new Refusal("owner_only")
}

export async function requireGiver(
  tables: Tables,
  listId: string
): Promise<void> {
  if ((await roleOn(tables, listId)) === "owner")
    throw new Refusal("givers_only")
}

type ItemAccess = { listId: string; isMine: boolean; isRemoved: boolean }

async function accessTo(tables: Tables, itemId: string): Promise<ItemAccess> {
  const item = await tables
    .selectFrom("items")
    .select([
      "listId",
      sql<boolean>`is_mine(created_by, is_secret)`.as("isMine"),
      sql<boolean>`deleted_at is not null`.as("isRemoved"),
    ])
    .where("id", "=", itemId)
    .executeTakeFirst()
  return found(item)
}

/** Returns the item's list. */
export async function requireItemGiver(
  tables: Tables,
  itemId: string
): Promise<string> {
  const { listId } = await accessTo(tables, itemId)
  await requireGiver(tables, listId)
  return listId
}

/** Takes the list's lock too, which every write to an item needs before the row's. */
export async function requireAuthor(
  tables: Tables,
  itemId: string
): Promise<void> {
  const item = await accessTo(tables, itemId)
  if (!item.isMine) throw new Refusal("author_only")
  if (item.isRemoved) throw new Refusal("item_removed")
  await lockList(tables, item.listId)
}

export async function lockList(tables: Tables, listId: string): Promise<void> {
  await sql`select lock_list(${listId})`.execute(tables)
}

export async function requireOrganizer(
  tables: Tables,
  exchangeId: string
): Promise<void> {
  const exchange = await tables
    .selectFrom("exchanges")
    .select(sql<boolean>`organizer_id = me()`.as("isOrganizer"))
    .where("id", "=", exchangeId)
    .executeTakeFirst()
  if (!found(exchange).isOrganizer) throw new Refusal("organizer_only")
}
