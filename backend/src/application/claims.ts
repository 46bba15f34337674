import type { Claim, ClaimChange, OwnClaim } from "@wishlist/contract"
import { requireItem } from "./access"
import { invoke } from "./invoke"
import type { ClaimResult } from "./json-results"
import { JsonText } from "./json-text"
import { createOnce, type Intent } from "./once"
import type { Caller } from "./ports"

// The rules are in sql/42-claims.sql, where the check and the write share a lock.

export function claimItem(
  caller: Caller,
  itemId: string,
  { qty, status }: ClaimChange,
  intent?: Intent
): Promise<ClaimResult> {
  if (!intent) return caller.call("claim_item", itemId, qty, status)

  let written: ClaimResult | undefined
  return createOnce(caller, intent, {
    async create(tables) {
      written = await invoke(tables, "claim_item", itemId, qty, status)
      return written.isNew ? [written.claim.id] : []
    },
    async read(tables, [id]) {
      if (written) return written
      await requireItem(tables, itemId, "give")
      const claim = new JsonText<Claim>(await invoke(tables, "claim_json", id))
      return { isNew: true, claim: claim.parse() }
    },
  })
}

export async function changeClaim(
  caller: Caller,
  id: string,
  { qty, status }: ClaimChange
): Promise<JsonText<Claim>> {
  return new JsonText(await caller.call("change_claim", id, qty, status))
}

export function releaseClaim(caller: Caller, id: string): Promise<void> {
  return caller.call("release_claim", id)
}

export function clearClaim(caller: Caller, id: string): Promise<void> {
  return caller.call("clear_claim", id)
}

export function dismissLapse(caller: Caller, itemId: string): Promise<void> {
  return caller.call("dismiss_lapse", itemId)
}

export async function listOwnClaims(
  caller: Caller
): Promise<JsonText<OwnClaim[]>> {
  return new JsonText(await caller.call("my_claims_json"))
}
