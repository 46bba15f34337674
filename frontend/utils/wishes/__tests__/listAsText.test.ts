import { itemFieldsSchema } from "@wishlist/contract"
import * as fc from "fast-check"
import { itemFormSchema } from "../../formSchemas"
import { CURRENCIES } from "../../money"
import { listAsText } from "../listAsText"
import { readWishes } from "../readWishes"

const MUG = {
  title: "Mug",
  url: null,
  price: null,
  currency: "EUR",
  quantity: 1,
  priority: "normal",
  note: null,
}

/** Text that looks like the format itself, or like something that the reader picks out. */
const awkward = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        "• ",
        "> ",
        "- ",
        "1. ",
        "Price: 5",
        "Note: ",
        "€12",
        "\t",
        "\n",
        "\u2028",
        " ",
        '"',
        ",",
        " · 2 wishes",
        "https://s.example/1"
      ),
      fc.string({ unit: "grapheme", maxLength: 6 })
    ),
    { maxLength: 8 }
  )
  .map((parts) => parts.join(""))

const wishes = fc
  .record({
    title: awkward,
    url: fc.option(
      fc.webUrl({ withQueryParameters: true, withFragments: true })
    ),
    price: fc.option(
      fc.nat(10_000_000).map((cents) => (cents / 100).toFixed(2))
    ),
    currency: fc.constantFrom(...CURRENCIES),
    quantity: fc.integer({ min: 1, max: 20 }),
    priority: fc.constantFrom("low", "normal", "high"),
    note: awkward,
  })
  .map((fields) => itemFieldsSchema.safeParse(fields).data)
  .filter(Boolean)

test("a copied list pastes in again as the same wishes, on any phone", () => {
  fc.assert(
    fc.property(
      fc.array(wishes, { maxLength: 5 }),
      fc.constantFrom("Christmas", "• Mine", "Price: 5"),
      fc.constantFrom("en-US", "de-DE", "ar-EG"),
      fc.constantFrom("\n", "\r\n"),
      (items, title, locale, newline) => {
        const text = listAsText({ title, items }).replaceAll("\n", newline)
        const drafts = readWishes(text, { currency: "KWD", locale })
        expect(
          drafts.map(({ form }) => itemFormSchema(locale).parse(form))
        ).toEqual(
          items.map((item) => ({
            ...item,
            currency: item.price ? item.currency : "KWD",
          }))
        )
      }
    ),
    { seed: 20270106, numRuns: 400 }
  )
})

test("a keeper's copy holds nothing that givers did", () => {
  const mug = { ...MUG, price: "12.50", quantity: 2, note: "Blue\nor green" }
  const giver = { id: "1", displayName: "Ben" }
  const items = [
    {
      ...mug,
      isSuggestion: false,
      commentCount: 3,
      mayBeBought: true,
      claims: [{ qty: 1, status: "purchased", giver }],
    },
    { ...MUG, title: "Lamp", isRemoved: true },
    { ...MUG, title: "Book", isReceived: true },
    { ...MUG, title: "Scarf", isSuggestion: true, suggestedBy: giver },
  ]
  expect(listAsText({ title: "Birthday", items })).toBe(
    "Birthday · 1 wish\n\n• Mug\n  Price: 12.50 EUR\n  Quantity: 2\n  Note: Blue\n  > or green"
  )
})

test("a copy still reads after a chat has trimmed it and someone has added a line", () => {
  const text = listAsText({
    title: "Birthday",
    items: [{ ...MUG, note: "Blue\nor green" }],
  })
  const drafts = readWishes(`${text.replace(/^ +/gm, "")}\n- Book £8`, {
    currency: "EUR",
    locale: "en-GB",
  })
  expect(drafts.map(({ form }) => form)).toMatchObject([
    { title: "Mug", note: "Blue\nor green" },
    { title: "Book", price: "8", currency: "GBP" },
  ])
})
