import { LIMITS, type Message } from "@wishlist/contract"
import { found } from "../domain/refusal"
import { requireGiver, requireItemGiver } from "./access"
import { JsonText } from "./json-text"
import type { Caller, Tables } from "./ports"

/** An item's comments or a list's chat. */
export type Thread = { kind: "item" | "list"; id: string }

/** Returns the thread's list. */
export async function requireThread(
  tables: Tables,
  { kind, id }: Thread
): Promise<string> {
  if (kind === "item") return requireItemGiver(tables, id)
  await requireGiver(tables, id)
  return id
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

export function postMessage(
  caller: Caller,
  thread: Thread,
  body: string
): Promise<JsonText<Message>> {
  return caller.transaction(async (tables) => {
    const listId = await requireThread(tables, thread)
    const inserted =
      thread.kind === "item"
        ? tables
            .insertInto("comments")
            .values({ listId, itemId: thread.id, body })
            .returning("id")
        : tables
            .insertInto("chatMessages")
            .values({ listId, body })
            .returning("id")
    const { id } = await inserted.executeTakeFirstOrThrow()
    return new JsonText((await findMessage(tables, thread, id)).json)
  })
}
