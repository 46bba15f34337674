import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  findLinks,
  formatInviteCode,
  INVITE_ALPHABET,
  itemFieldsSchema,
  linkSchema,
  readInviteCode,
} from ".."

const SEEDED = { seed: 20270106 }

describe("a link", () => {
  test.each([
    ["www.shop.example/mug", "https://www.shop.example/mug"],
    [" shop.example:8443/mug ", "https://shop.example:8443/mug"],
    ["HTTP://Shop.Example/Mug?a=1#b", "http://shop.example/Mug?a=1#b"],
    ["Look! Blue mug https://s.example/d/1", "https://s.example/d/1"],
    ["Mug:https://s.example/d/1", "https://s.example/d/1"],
    ["https://s.example/Acme_Inc.", "https://s.example/Acme_Inc."],
    ["www.shop.example,", "https://www.shop.example/"],
    ["", null],
  ])("typed as %j is %j", (typed, url) => {
    expect(linkSchema.parse(typed)).toBe(url)
  })

  test.each([
    "javascript:alert(1)",
    " JaVaScRiPt:alert(1)",
    "javascript:open('https://s.example/a')",
    "file:///x",
    "data:text/html,x",
    "mug",
    "12.50",
    "a@b.example",
  ])("%j is refused", (typed) => {
    expect(linkSchema.safeParse(typed).error.issues[0].message).toMatch(
      /http and https/
    )
  })

  test.each([
    "看看https://s.example/a1，很好看",
    "看看https://s.example/a1很好看",
    "これ→https://s.example/a1。どう？",
    "Mug [https://s.example/a1]",
    "[Mug](https://s.example/a1)",
    "<https://s.example/a1>",
    "„https://s.example/a1“",
    "*https://s.example/a1*",
    "Mug https://s.example/a1😍",
    "https://s.example/a1❤️",
    "\u200ehttps://s.example/a1\u200f",
    "كوب https://s.example/a1، جميل",
    "Mug (see https://s.example/a1).",
    "Mug https://s.example/a1…",
    "Mughttps://s.example/a1",
    "Blue mug s.example/a1.",
    "Mug https://s.example/a1,https://s.example/b",
    "Mug | www.s.example https://s.example/a1",
  ])("in %j ends where the address does", (text) => {
    expect(linkSchema.parse(text)).toBe("https://s.example/a1")
  })

  test.each([
    "https://s.example/Catan_(game)",
    "https://s.example/a?b[]=1&c=2,3",
    "https://s.example/r?to=https://b.example/x",
    "https://s.example/Switch本体【公式】/dp/1",
    "https://s.example/wiki/猫",
    "https://bücher.example/a",
    "amzn.eu/d/0aBcDeF",
    "mugs.store/blue",
    "www.shop.example",
  ])("%j is found whole in text", (address) => {
    const text = `Blue mug (${address}), please`
    expect(
      findLinks(text).map(({ start, end }) => text.slice(start, end))
    ).toEqual([address])
  })

  test.each([
    "Dr.No on DVD",
    "Learn Node.js",
    "12.50/each",
    "Ask anna@example.org",
    "See ftp://s.example/a or file:///s.example/a",
  ])("is not seen in %j", (text) => {
    expect(findLinks(text)).toEqual([])
  })

  test("is always http or https, and saving it again changes nothing", () => {
    const typed = fc.oneof(
      fc.webUrl({ withQueryParameters: true }),
      fc.domain(),
      fc.string({ unit: "binary" })
    )
    fc.assert(
      fc.property(typed, (text) => {
        const url = linkSchema.safeParse(text).data
        if (url)
          expect([/^https?:\/\//.test(url), linkSchema.parse(url)]).toEqual([
            true,
            url,
          ])
      }),
      SEEDED
    )
  })
})

test("a title becomes one tidy line, and a long one is never cut", () => {
  expect(itemFieldsSchema.parse({ title: " Blue\r\n\tmug\u00a0 " }).title).toBe(
    "Blue mug"
  )
  expect(
    itemFieldsSchema.safeParse({ title: "x".repeat(121) }).error.issues[0]
      .message
  ).toBe("Use at most 120 characters (this has 121)")
})

test("an invite code is found however it is typed or pasted", () => {
  const codes = fc.string({
    unit: fc.constantFrom(...INVITE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  })
  fc.assert(
    fc.property(codes, (code) => {
      const shown = formatInviteCode(code)
      for (const typed of [
        shown.toLowerCase(),
        ` ${shown.replace("-", " – ")}\n`,
        `https://gifts.example/join/${code}?utm=1`,
        `Join "XMAS-2829": https://gifts.example/join/${code}\nOr enter the code ${shown}.`,
        `Your code: ${shown}`,
      ]) {
        expect(readInviteCode(typed)).toBe(code)
      }
    }),
    SEEDED
  )
  expect(readInviteCode("abcd-efg")).toBeNull()
})
