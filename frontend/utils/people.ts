import type { Person } from "@wishlist/contract"
import { formatDay, formatDayAndTime } from "./dates"

type Held = { holders: Person[]; forName: string | null }

/** "Anna", "Anna and Tom", "Anna, Tom and Sam". Hermes has no Intl.ListFormat. */
export function together(names: string[]): string {
  return [names.slice(0, -1).join(", "), names.at(-1)]
    .filter(Boolean)
    .join(" and ")
}

export function holdersOf({ holders }: Held): string {
  return together(holders.map(({ displayName }) => displayName))
}

/** Who gets the gifts, to go inside a sentence: "Anna", "Anna and Tom", "Lily". */
export function recipientOf(list: Held): string {
  return list.forName ?? holdersOf(list)
}

/** Whose a list is, to stand alone: "Anna", "Anna and Tom", "For Lily, kept by Maria". */
export function whoseList(list: Held): string {
  return list.forName
    ? `For ${list.forName}, kept by ${holdersOf(list)}`
    : holdersOf(list)
}

type Joiner = Person & { joinedAt: string }

/**
 * Names the members of one roster. Namesakes get the least that tells them
 * apart: the day they joined, the time, or else their order.
 */
export function tellApart(
  members: Joiner[],
  locale: string
): (person: Person) => string {
  const byName = new Map<string, Joiner[]>()
  for (const member of members) {
    if (member.id === null) continue
    const name = member.displayName.normalize("NFKC").toLowerCase()
    if (!byName.get(name)?.push(member)) byName.set(name, [member])
  }

  const marks = new Map<string | null, string>()
  for (const namesakes of byName.values()) {
    if (namesakes.length === 1) continue
    namesakes.sort(
      (a, b) =>
        Date.parse(a.joinedAt) - Date.parse(b.joinedAt) ||
        (a.id! < b.id! ? -1 : 1)
    )
    const distinct = [formatDay, formatDayAndTime]
      .map((format) =>
        namesakes.map(({ joinedAt }) => `joined ${format(joinedAt, locale)}`)
      )
      .find((times) => new Set(times).size === times.length)
    namesakes.forEach(({ id }, index) =>
      marks.set(id, distinct?.[index] ?? `no. ${index + 1} to join`)
    )
  }

  return ({ id, displayName }) =>
    marks.has(id) ? `${displayName} (${marks.get(id)})` : displayName
}
