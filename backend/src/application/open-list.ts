import type { ListDetail } from "@wishlist/contract"
import { LRUCache } from "lru-cache"
import { found } from "../domain/refusal"
import { JsonText } from "./json-text"
import type { Caller } from "./ports"

type Remembered = { revision: string; json: Buffer }

// The last reply to each giver's session. It is sent again only when the
// database, under that session's policies, names the same revision.
const lastReplies = new LRUCache<string, Remembered>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: ({ json }) => json.length,
})

export async function openList(
  caller: Caller,
  id: string
): Promise<JsonText<ListDetail>> {
  const key = caller.key + id
  const last = lastReplies.get(key)
  const answer = found(
    await caller.call<string | null>("list_json_since", id, last?.revision)
  )
  const revision = answer.slice(0, answer.indexOf(" "))
  if (revision === last?.revision) return new JsonText(last.json)

  const json = Buffer.from(answer.slice(revision.length + 1))
  if (revision) lastReplies.set(key, { revision, json })
  return new JsonText(json)
}
