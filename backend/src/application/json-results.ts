import type { Claim, InvitePreview, InviteTarget } from "@wishlist/contract"

export type EventFields = { itemId?: string; item?: unknown }

/** The shapes of the SQL functions that return json, which PostgreSQL cannot tell. */
type JsonResults = {
  accept_invite: InviteTarget
  claim_item: { isNew: boolean; claim: Claim }
  deliveries: { seats: number[]; fields: EventFields | null }[]
  joined_target: InviteTarget | null
  preview_invite: InvitePreview
}

export type JsonOf<Name> = Name extends keyof JsonResults
  ? JsonResults[Name]
  : unknown
