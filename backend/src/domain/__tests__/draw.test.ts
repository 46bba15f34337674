import fc from "fast-check"
import { expect, test } from "vitest"
import { drawNames } from "../draw"

function seeded(state) {
  return (bound) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return Math.floor((state / 2 ** 32) * bound)
  }
}

function existsByBruteForce(size, isExcluded, taken = []) {
  const giver = taken.length
  if (giver === size) return true
  return Array.from({ length: size }).some(
    (_, receiver) =>
      receiver !== giver &&
      !taken.includes(receiver) &&
      !isExcluded(giver, receiver) &&
      existsByBruteForce(size, isExcluded, [...taken, receiver])
  )
}

function expectValid(receivers, size, isExcluded) {
  expect([...receivers].sort((a, b) => a - b)).toEqual(
    Array.from({ length: size }, (_, n) => n)
  )
  expect(
    receivers.filter(
      (receiver, giver) => receiver === giver || isExcluded(giver, receiver)
    )
  ).toEqual([])
}

test.each([
  ["with random tries", seeded],
  // Always picking the first makes every try fail, which leaves all to the search.
  ["by the search alone", () => () => 0],
])("agrees with brute force for up to 8 members, %s", (_name, randomFrom) => {
  const outcomes = new Set()
  const cells = fc.array(fc.nat(99), { minLength: 64, maxLength: 64 })
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 8 }),
      cells,
      fc.nat(85),
      fc.nat(),
      (size, grid, density, seed) => {
        const isExcluded = (giver, receiver) =>
          grid[giver * 8 + receiver] < density
        const receivers = drawNames(size, isExcluded, randomFrom(seed))
        expect(receivers !== null).toBe(existsByBruteForce(size, isExcluded))
        if (receivers) expectValid(receivers, size, isExcluded)
        outcomes.add(receivers !== null)
      }
    ),
    { seed: 20270106, numRuns: 1000 }
  )
  expect(outcomes.size).toBe(2)
})

test("with no exclusions, all 44 derangements of five are equally likely", () => {
  const random = seeded(20270106)
  const counts = new Map()
  for (let draws = 0; draws < 44_000; draws++) {
    const key = drawNames(5, () => false, random).join()
    counts.set(key, (counts.get(key) ?? 0) + 1)
  }
  const chiSquared = [...counts.values()].reduce(
    (sum, count) => sum + (count - 1000) ** 2 / 1000,
    0
  )
  expect(counts.size).toBe(44)
  // The 99.9th percentile for 43 degrees of freedom.
  expect(chiSquared).toBeLessThan(77.4)
})

const households = (firstSize) => (giver, receiver) =>
  giver < firstSize === receiver < firstSize

test.each([10, 250])("two households of %i give to each other", (size) => {
  expectValid(drawNames(2 * size, households(size)), 2 * size, households(size))
})

test("households of 11 and 9, or one member excluded from everyone, are impossible", () => {
  expect(drawNames(20, households(11))).toBeNull()
  expect(drawNames(20, (giver) => giver === 7)).toBeNull()
  expect(drawNames(20, (_giver, receiver) => receiver === 7)).toBeNull()
})
