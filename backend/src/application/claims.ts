import type { Claim, ClaimChange, OwnClaim } from "@wishlist/contract"
import { JsonText } from "./json-text"
import type { Caller } from "./ports"

// The rules are in the claims migration, where the check and the write share a lock.

export function claimItem(
  caller: Caller,
  itemId: string,
  { qty, status }: ClaimChange
): Promise<{ isNew: boolean; claim: Claim }> {
  return caller.call("claim_item", itemId, qty, status)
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

export async function listOwnClaims(
  caller: Caller
): Promise<JsonText<OwnClaim[]>> {
  return new JsonText(await caller.call("my_claims_json"))
}
