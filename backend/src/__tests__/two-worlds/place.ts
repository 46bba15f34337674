import { randomUUID } from "node:crypto"
import { shareList } from "../support/client"

export const pick = (choices, n) => choices[n % choices.length]

/** Near enough for a reminder. */
export const SOON = new Date(Date.now() + 5 * 86_400_000)
  .toISOString()
  .slice(0, 10)

const WISHES = [
  { title: "Mug" },
  { title: "Glasses", quantity: 6, price: "5" },
  { title: "Scarf" },
]

/** A list to act on, with the ids of what has been made there. */
export async function createPlace(maker, givers, fields = {}) {
  const { list, code } = await shareList(maker, givers, [], {
    title: `${maker.name} for ${fields.forName ?? "me"}`,
    eventDate: SOON,
    ...fields,
  })
  const path = `/lists/${list.id}`
  const wishes = await maker.post(`${path}/items`, WISHES)
  return {
    id: list.id,
    path,
    isKept: "forName" in fields,
    wishIds: wishes.map(({ id }) => id),
    codes: [code],
    imageUrls: [],
    /** By givers. An owner probes these ids, or unknown ones where there are none. */
    made: { item: [], claim: [], message: [], image: [] },
    madeId(kind, n) {
      return pick(this.made[kind], n) ?? randomUUID()
    },
    /** A wish, or now and then a suggestion. */
    itemId(n) {
      return n % 4 === 3 ? this.madeId("item", n >> 2) : pick(this.wishIds, n)
    },
  }
}
