import { emailSchema } from "@wishlist/contract"
import fc from "fast-check"
import { expect, test } from "vitest"
import { shownAddress, storedAddress } from "../email-address"

function stored(typed) {
  const { data } = emailSchema.safeParse(typed)
  return data && storedAddress(data)
}

test.each([
  [" Anna@Example.ORG\n", "anna@example.org"],
  ["\u202aanna@example.org\u202c\u200b", "anna@example.org"],
  ["Anna Berg <anna@example.org>", "anna@example.org"],
  ["mailto:anna@example.org", "anna@example.org"],
  ["\u3000ＡＮＮＡ＠example。org", "anna@example.org"],
  ["o'neil+gifts@example.org", "o'neil+gifts@example.org"],
  ["straße@straße.example", "straße@xn--strae-oqa.example"],
  ["ﬁona@example.org", "ﬁona@example.org"],
  ["anna@example", undefined],
  ["anna berg@example.org", undefined],
  ["anna\u2028@example.org", undefined],
  ["anna\ud800@example.org", undefined],
  ["a@example.org，b@example.org", undefined],
  ["A <a@example.org>, B <b@example.org>", undefined],
  ["anna@℀.example", undefined],
  ["anna@⑴.example", undefined],
  [`anna@${"ü".repeat(60)}.example`, undefined],
])("%j is stored as %j", (typed, address) => {
  expect(stored(typed)).toBe(address)
})

test("an ASCII address is stored as it is, and found again by how it is shown", () => {
  const odd = ["a@1.2", "a@0x7f.1", "a@xn--a.example", "a@xn--mller-kva.de"]
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      expect(stored(address)).toBe(address)
      expect(stored(shownAddress(address))).toBe(address)
    }),
    { seed: 1, examples: odd.map((address) => [address]) }
  )
})

test("any address that is taken is found again by how it is shown", () => {
  const word = fc.string({ unit: "grapheme", minLength: 1, maxLength: 3 })
  fc.assert(
    fc.property(word, word, (name, domain) => {
      const address = stored(`${name}@${domain}.example`)
      fc.pre(address !== undefined)
      expect(stored(shownAddress(address))).toBe(address)
    }),
    { seed: 1, numRuns: 2000 }
  )
})
