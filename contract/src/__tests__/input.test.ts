import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  findLink,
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
    ["", null],
  ])("typed as %j is %j", (typed, url) => {
    expect(linkSchema.parse(typed)).toBe(url)
  })

  test.each([
    "javascript:alert(1)",
    " JaVaScRiPt:alert(1)",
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
    [
      "Look! Blue mug https://s.example/d/1",
      "https://s.example/d/1",
      "Look! Blue mug",
    ],
    ["Blue mug:\nhttps://s.example/d/1.", "https://s.example/d/1", "Blue mug"],
    [
      "Blue mug (www.s.example/1) please",
      "https://www.s.example/1",
      "Blue mug please",
    ],
    ["https://s.example/Mug_(blue)", "https://s.example/Mug_(blue)", ""],
  ])("in %j is split from the text", (text, url, rest) => {
    expect(findLink(text)).toEqual({ url, rest })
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
