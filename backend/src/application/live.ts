import { idSchema, type LiveEvent } from "@wishlist/contract"
import type { EventFields } from "./json-results"
import type { Caller, Database } from "./ports"

/** What the database tells every server process: ids only, and not yet authorised. */
export type Announcement = {
  type: LiveEvent["type"] | "topics.changed" | "session.ended"
  /** The list, group, exchange, inbox or session that it concerns. */
  scope: string
  subject: string | null
  isHidden: boolean
  onlyFor: string | null
}

/** Listeners who still have the scope, and what they may be told, if anything. */
export type Delivery<T> = { listeners: T[]; fields: EventFields | null }

/** Null for a topic that is malformed, unknown or hidden. */
export async function scopeOfTopic(
  caller: Caller,
  topic: string
): Promise<string | null> {
  const [, kind, id] =
    /^(list|item|group|exchange|inbox):(.*)$/.exec(topic) ?? []
  if (!idSchema.safeParse(id).success) return null
  return caller.call("topic_scope", kind, id)
}

export async function planDeliveries<T extends { sessionId: string }>(
  database: Database,
  { type, scope, subject, isHidden, onlyFor }: Announcement,
  listeners: T[]
): Promise<Delivery<T>[]> {
  const groups = await database.call(
    "deliveries",
    type,
    scope,
    subject,
    isHidden,
    onlyFor,
    listeners.map((listener) => listener.sessionId)
  )
  return groups.map(({ seats, fields }) => ({
    listeners: seats.map((seat) => listeners[seat - 1]!),
    fields,
  }))
}
