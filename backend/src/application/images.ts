import { LIMITS } from "@wishlist/contract"
import { found } from "../domain/refusal"
import { holdItem } from "./access"
import { invoke } from "./invoke"
import { readItem, type ItemReply } from "./items"
import type { Caller, StoredImage } from "./ports"

/** Each upload gets a new random id, so an address never shows two images. */
export function setImage(
  caller: Caller,
  itemId: string,
  stored: StoredImage | null
): Promise<ItemReply> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "hold_account")
    await holdItem(tables, itemId, "edit")
    await tables.deleteFrom("itemImages").where("itemId", "=", itemId).execute()
    const image =
      stored &&
      (await tables
        .insertInto("itemImages")
        .values({ itemId, ...stored })
        .returning("id")
        .executeTakeFirstOrThrow())
    if (image)
      await invoke(
        tables,
        "refuse_past_photo_quota",
        LIMITS.photoBytesPerAccount
      )
    await tables
      .updateTable("items")
      .set({ imageId: image?.id ?? null })
      .where("id", "=", itemId)
      .execute()
    return readItem(tables, itemId)
  })
}

export async function readImage(
  caller: Caller,
  id: string,
  size: keyof StoredImage
): Promise<Buffer> {
  const row = await caller.transaction((tables) =>
    tables
      .selectFrom("itemImages")
      .select(size)
      .where("id", "=", id)
      .executeTakeFirst()
  )
  return found(row)[size]
}
