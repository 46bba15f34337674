import { KeyReused } from "../domain/refusal"
import { invoke } from "./invoke"
import type { Caller, Tables } from "./ports"

/** A request's Idempotency-Key, and what it asks for. */
export type Intent = { keyHash: string; requestHash: string }

type Creation<Reply> = {
  /** Returns the ids of what it made. With none, the key stays unused. */
  create(tables: Tables): Promise<string[]>
  /** Also answers a replay, so that goes by today's policies. */
  read(tables: Tables, ids: string[]): Promise<Reply>
}

/** One intention is one write: a request whose key has succeeded makes nothing more. */
export function createOnce<Reply>(
  caller: Caller,
  intent: Intent | undefined,
  { create, read }: Creation<Reply>
): Promise<Reply> {
  return caller.transaction(async (tables) => {
    if (!intent) return read(tables, await create(tables))

    const { keyHash, requestHash } = intent
    const earlier = await invoke(tables, "recall_request", keyHash)
    if (earlier?.requestHash === requestHash) return read(tables, earlier.ids)
    if (earlier) throw new KeyReused(earlier.ids[0]!)

    const ids = await create(tables)
    if (ids.length > 0)
      await invoke(tables, "remember_request", keyHash, requestHash, ids)
    return read(tables, ids)
  })
}
