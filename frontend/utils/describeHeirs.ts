import type { ListHead } from "@wishlist/contract"

/** What becomes of the joint lists that this person made, when their account goes. */
export function describeHeirs(
  lists: ListHead[],
  myId: string | undefined
): string[] {
  // The holders come in the order they became so, the maker first.
  return lists.flatMap(({ title, holders: [maker, heir] }) =>
    heir && maker?.id === myId
      ? `“${title}” passes to ${heir.displayName}.`
      : []
  )
}
