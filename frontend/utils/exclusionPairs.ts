import type { Exclusion } from "@wishlist/contract"

export type ExclusionPair = Exclusion & { isMutual: boolean }

const keyOf = ({ giverId, receiverId }: Exclusion): string =>
  giverId + receiverId
const reverse = ({ giverId, receiverId }: Exclusion): Exclusion => ({
  giverId: receiverId,
  receiverId: giverId,
})

export function directionsOf({
  isMutual,
  ...exclusion
}: ExclusionPair): Exclusion[] {
  return isMutual ? [exclusion, reverse(exclusion)] : [exclusion]
}

/** Shows the two directions of a couple as one line. */
export function pairUp(exclusions: Exclusion[]): ExclusionPair[] {
  const keys = new Set(exclusions.map(keyOf))
  return exclusions
    .map((exclusion) => ({
      ...exclusion,
      isMutual: keys.has(keyOf(reverse(exclusion))),
    }))
    .filter((pair) => !pair.isMutual || pair.giverId < pair.receiverId)
}

export function withoutPair(
  exclusions: Exclusion[],
  pair: ExclusionPair
): Exclusion[] {
  const dropped = directionsOf(pair).map(keyOf)
  return exclusions.filter((exclusion) => !dropped.includes(keyOf(exclusion)))
}
