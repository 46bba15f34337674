import { pairUp, withoutPair } from "../exclusionPairs"

const exclusion = (giverId, receiverId) => ({ giverId, receiverId })

test("a couple is one line, and removing it removes both directions", () => {
  const all = [exclusion("b", "a"), exclusion("c", "a"), exclusion("a", "b")]
  const [oneWay, couple] = pairUp(all)
  expect([oneWay, couple]).toEqual([
    { ...exclusion("c", "a"), isMutual: false },
    { ...exclusion("a", "b"), isMutual: true },
  ])
  expect(withoutPair(all, couple)).toEqual([exclusion("c", "a")])
})
