import type {
  ListDetail,
  ListHead,
  ListSummary,
  OwnClaim,
} from "@wishlist/contract"
import { progressOf } from "@wishlist/contract/plain"
import { hasPassed } from "./dates"
import { myClaim } from "./giftState"
import { formatMoney } from "./money"
import { recipientOf } from "./people"
import { dotted } from "./words"

/** One of my claims, with its item and list. */
export type Gift = OwnClaim

export function giftsOn(list: ListDetail): Gift[] {
  if (list.role === "owner") return []
  const { items, ...head } = list
  const place = { ...head, canOpen: true }
  return items.flatMap((item) => {
    const claim = myClaim(item)
    if (!claim || claim.isCleared || item.isReceived) return []
    return { ...claim, item, list: place }
  })
}

/** A cached list speaks for its own items. The server's overview covers the other lists. */
export function gatherGifts(lists: ListDetail[], claims: OwnClaim[]): Gift[] {
  const known = new Set(lists.map(({ id }) => id))
  return [
    ...lists.flatMap(giftsOn),
    ...claims.filter(({ list }) => !known.has(list.id)),
  ]
}

/** Two lists are for the same person if the same people hold them, under the same name. */
function personKeyOf({ holders, forName }: ListHead): string {
  return [forName, ...holders.map(({ id }) => id).sort()].join()
}

/** The nearest day first, then lists without one, then those whose day has passed. */
function byDay(a: ListHead, b: ListHead): number {
  const rank = ({ eventDate }: ListHead): number =>
    eventDate === null ? 1 : hasPassed(eventDate) ? 2 : 0
  const order = (list: ListHead): string =>
    `${list.eventDate} ${list.title} ${list.id}`
  return rank(a) - rank(b) || order(a).localeCompare(order(b))
}

export type Recipient = { name: string; lists: ListHead[]; gifts: Gift[] }

export function byRecipient(gifts: Gift[]): Recipient[] {
  const people = new Map<string, Recipient>()
  for (const gift of [...gifts].sort((a, b) => byDay(a.list, b.list))) {
    const { list } = gift
    const key = personKeyOf(list)
    const person = people.get(key) ?? {
      name: recipientOf(list),
      lists: [],
      gifts: [],
    }
    people.set(key, person)
    person.gifts.push(gift)
    if (person.lists.at(-1)?.id !== list.id) person.lists.push(list)
  }
  return [...people.values()]
}

/** The next list of each person whose day is coming, and for whom I have no gift. */
export function withoutGift(
  summaries: ListSummary[],
  lists: ListDetail[]
): ListSummary[] {
  const known = new Map(lists.map((list) => [list.id, list]))
  const coming = summaries
    .flatMap((summary) => (summary.role === "owner" ? [] : summary))
    .filter(({ eventDate }) => !hasPassed(eventDate))
    .sort(byDay)

  const served = new Set<string>()
  for (const summary of coming) {
    const list = known.get(summary.id)
    const hasGift =
      list && list.role !== "owner"
        ? progressOf(list.items).hasMyGift
        : summary.hasMyGift
    if (hasGift) served.add(personKeyOf(summary))
  }
  return coming.filter((summary) => {
    const key = personKeyOf(summary)
    return summary.eventDate !== null && !served.has(key) && served.add(key)
  })
}

/** Per currency, since nothing is ever converted. */
function sumOf(gifts: Gift[], locale: string): string {
  const cents = new Map<string, number>()
  for (const { item, qty } of gifts) {
    if (item.price === null) continue
    const cost = Math.round(Number(item.price) * 100) * qty
    cents.set(item.currency, (cents.get(item.currency) ?? 0) + cost)
  }
  return [...cents]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([currency, sum]) => formatMoney(sum / 100, currency, locale))
    .join(" + ")
}

/** "€40 spent · €25 + $10 to spend · 1 without a price". Empty where no price is known. */
export function describeTotals(gifts: Gift[], locale: string): string {
  const bought = gifts.filter(
    (gift) => gift.status === "purchased" && !gift.isPast
  )
  // A removed wish will not be bought, though one that was has been paid for.
  const open = gifts.filter(
    (gift) => gift.status === "reserved" && !gift.item.isRemoved
  )
  const [spent, toSpend] = [sumOf(bought, locale), sumOf(open, locale)]
  if (!spent && !toSpend) return ""
  const unpriced = [...bought, ...open].filter(
    ({ item }) => item.price === null
  )
  return dotted(
    spent && `${spent} spent`,
    toSpend && `${toSpend} to spend`,
    unpriced.length > 0 && `${unpriced.length} without a price`
  )
}
