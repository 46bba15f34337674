import { LIMITS, type Message } from "@wishlist/contract"
import { found } from "../domain/refusal"
import { holdItem, holdList, requireItem, requireList } from "./access"
import { JsonText } from "./json-text"
import { createOnce, type Intent } from "./once"
import type { Caller, Tables } from "./ports"

/** An item's comments or a list's chat. */
export type Thread = { kind: "item" | "list"; id: string }

export async function requireThread(
  tables: Tables,
  { kind, id }: Thread
): Promise<void> {
  await (kind === "item" ? requireItem : requireList)(tables, id, "give")
}

async function findMessage(
  tables: Tables,
  thread: Thread,
  id: string
): Promise<{ position: string | null; json: string | null }> {
  return found(
    await tables
      .selectFrom("messageReplies")
      .select(["position", "json"])
      .where("threadId", "=", thread.id)
      .where("id", "=", id)
      .executeTakeFirst()
  )
}

export function readMessages(
  caller: Caller,
  thread: Thread,
  before?: string
): Promise<JsonText<Message[]>> {
  return caller.transaction(async (tables) => {
    await requireThread(tables, thread)
    const end = before ? await findMessage(tables, thread, before) : null
    const newestFirst = await tables
      .selectFrom("messageReplies")
      .select("json")
      .where("threadId", "=", thread.id)
      .$if(end !== null, (query) => query.where("position", "<", end!.position))
      .orderBy("position", "desc")
      .limit(LIMITS.messagePage)
      .execute()
    return new JsonText(
      `[${newestFirst
        .map(({ json }) => json)
        .reverse()
        .join()}]`
    )
  })
}

async function insertMessage(
  tables: Tables,
  { kind, id }: Thread,
  body: string
): Promise<{ id: string }> {
  if (kind === "item") {
    const listId = await holdItem(tables, id, "give")
    return tables
      .insertInto("comments")
      .values({ listId, itemId: id, body })
      .returning("id")
      .executeTakeFirstOrThrow()
  }
  await holdList(tables, id, "give")
  return tables
    .insertInto("chatMessages")
    .values({ listId: id, body })
    .returning("id")
    .executeTakeFirstOrThrow()
}

export function postMessage(
  caller: Caller,
  thread: Thread,
  body: string,
  intent?: Intent
): Promise<JsonText<Message>> {
  return createOnce(caller, intent, {
    create: async (tables) => [(await insertMessage(tables, thread, body)).id],
    read: async (tables, [id]) =>
      new JsonText((await findMessage(tables, thread, id!)).json),
  })
}
