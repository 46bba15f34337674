import * as fc from "fast-check"
import { drawObstacles } from "../drawObstacles"

const people = (names) => [...names].map((id) => ({ id, displayName: id }))
const household = (names) =>
  [...names].flatMap((giverId) =>
    [...names].map((receiverId) => ({ giverId, receiverId }))
  )
const obstacles = (names, exclusions) =>
  drawObstacles(people(names), exclusions, ({ displayName }) => displayName)

test("a member who is excluded from everyone is named", () => {
  expect(obstacles("ABC", [...household("AB"), ...household("AC")])).toEqual([
    "A has nobody to give to.",
    "A has nobody to get from.",
  ])
})

test("so is a household that outnumbers the rest", () => {
  expect(obstacles("ABCDE", [...household("ABC"), ...household("DE")])).toEqual(
    [
      "A, B and C have only the same 2 people to give to.",
      "A, B and C have only the same 2 people to get from.",
    ]
  )
})

test("nobody is blamed while a draw exists", () => {
  const names = [..."ABCDEF"]
  fc.assert(
    fc.property(
      fc.shuffledSubarray(names, { minLength: 3 }),
      fc.subarray(household(names)),
      (ring, exclusions) => {
        const sparingTheRing = exclusions.filter(
          ({ giverId, receiverId }) =>
            ring[(ring.indexOf(giverId) + 1) % ring.length] !== receiverId
        )
        expect(obstacles(ring, sparingTheRing)).toEqual([])
      }
    ),
    { seed: 11 }
  )
})
