import type { Role } from "@wishlist/contract"
import { invoke } from "./invoke"
import type { Tables } from "./ports"

// The database has the order of refusals: 404 for what the caller cannot see,
// then 403 for what they may not do. A write holds its subject, and a read requires it.

type Need = "see" | "give" | "edit" | "make"

export function requireList(
  tables: Tables,
  id: string,
  need: Need
): Promise<Role> {
  return invoke(tables, "require_list", id, need)
}

export function holdList(
  tables: Tables,
  id: string,
  need: Need
): Promise<Role> {
  return invoke(tables, "hold_list", id, need)
}

export function requireItem(
  tables: Tables,
  id: string,
  need: Need
): Promise<void> {
  return invoke(tables, "require_item", id, need)
}

/** Returns the item's list. */
export function holdItem(
  tables: Tables,
  id: string,
  need: Need
): Promise<string> {
  return invoke(tables, "hold_item", id, need)
}

export function requireFounder(tables: Tables, id: string): Promise<void> {
  return invoke(tables, "require_group", id, true)
}

export function requireOrganizer(tables: Tables, id: string): Promise<void> {
  return invoke(tables, "require_exchange", id, true)
}
