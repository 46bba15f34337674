import type { Exclusion, Person } from "@wishlist/contract"
import { together } from "./people"

type Side = { verb: string; excludes(member: Person, other: Person): boolean }

/**
 * Says who stands in a draw's way: members who are left with nobody, and those who
 * share too few people, as a household of 11 does with one of 9.
 */
export function drawObstacles(
  members: Person[],
  exclusions: Exclusion[],
  nameOf: (person: Person) => string
): string[] {
  const pairs = new Set(
    exclusions.map((pair) => pair.giverId + pair.receiverId)
  )
  const sides: Side[] = [
    { verb: "give to", excludes: (a, b) => pairs.has(`${a.id}${b.id}`) },
    { verb: "get from", excludes: (a, b) => pairs.has(`${b.id}${a.id}`) },
  ]

  return sides.flatMap(({ verb, excludes }) => {
    const alike = new Map<string, { names: string[]; choices: Person[] }>()
    for (const member of members) {
      const choices = members.filter(
        (other) => other !== member && !excludes(member, other)
      )
      const key = choices.map(({ id }) => id).join()
      if (!alike.has(key)) alike.set(key, { names: [], choices })
      alike.get(key)!.names.push(nameOf(member))
    }
    return [...alike.values()]
      .filter(({ names, choices }) => names.length > choices.length)
      .map(({ names, choices }) => {
        const few =
          choices.length > 1
            ? `only the same ${choices.length} people`
            : choices[0]
              ? `only ${nameOf(choices[0])}`
              : "nobody"
        return `${together(names)} ${names.length > 1 ? "have" : "has"} ${few} to ${verb}.`
      })
  })
}
