import type {
  Claim,
  InvitePreview,
  InviteTarget,
  KeptList,
  ListHead,
  Role,
  Tally,
} from "@wishlist/contract"

export type ClaimResult = { isNew: boolean; claim: Claim }
export type EventFields = { itemId?: string; item?: unknown }
export type MailTurn = {
  profileId: string
  email: string
  stopToken: string
  entryIds: string[]
}
export type SummaryRow = ListHead & {
  role: Role
  itemCount: number
  tallies: Tally[]
}

/** The shapes of the SQL functions that return json, which PostgreSQL cannot tell. */
type JsonResults = {
  accept_invite: InviteTarget
  claim_item: ClaimResult
  deliveries: { seats: number[]; fields: EventFields | null }[]
  joined_target: InviteTarget | null
  kept_lists_behind: KeptList[]
  list_summaries: SummaryRow[]
  preview_invite: InvitePreview
  recall_request: { requestHash: string; ids: string[] } | null
  take_mail_turns: MailTurn[]
}

export type JsonOf<Name> = Name extends keyof JsonResults
  ? JsonResults[Name]
  : unknown
