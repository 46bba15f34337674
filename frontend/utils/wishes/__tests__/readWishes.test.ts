import { LIMITS } from "@wishlist/contract"
import * as fc from "fast-check"
import { readWishes, sizeProblem } from "../readWishes"

const READER = { currency: "GBP", locale: "en-GB" }
const [ONE, TWO] = ["https://s.example/1", "https://s.example/2"]

/** Each wish on a line, without its empty fields. */
function read(text) {
  return readWishes(text, READER).map(({ form, doubt }) =>
    [
      doubt && "?",
      form.title,
      form.price && `${form.price} ${form.currency}`,
      form.url,
      form.note && `(${form.note})`,
    ]
      .filter(Boolean)
      .join(" ¦ ")
  )
}

describe("a line", () => {
  test.each([
    [`Look! Blue mug ${ONE}`, `Look! Blue mug ¦ ${ONE}`],
    [`看看${ONE}，很好看`, `看看 很好看 ¦ ${ONE}`],
    [`Mug [${ONE}]`, `Mug ¦ ${ONE}`],
    [`[Mug](${ONE})`, `Mug ¦ ${ONE}`],
    [`Mug | www.s.example ${ONE}`, `Mug ¦ ${ONE}`],
    [`Mug ${ONE} ${TWO}`, `Mug ¦ ${ONE} ¦ (${TWO})`],
    [`iPhone 15 ${ONE} 899 €`, `iPhone 15 ¦ 899 EUR ¦ ${ONE}`],
    ["Mug - €12 - the blue one", "Mug ¦ 12 EUR ¦ (the blue one)"],
    ["Mug (ca. 20€)", "Mug ¦ 20 EUR"],
    ["Mug for 20 euros", "Mug ¦ 20 EUR"],
    ["Mug, blue, 12,99", "Mug, blue ¦ 12.99 GBP"],
    ["Socks £5 each", "Socks ¦ 5 GBP"],
    ["Lego 42115 199 €", "Lego 42115 ¦ 199 EUR"],
    ["PS5 €499", "PS5 ¦ 499 EUR"],
    ["Pen 2.50", "Pen ¦ 2.50 GBP"],
    ["Sofa - 1 299 kr", "Sofa ¦ 1299 SEK"],
    ["Kubek 49 zł", "Kubek ¦ 49 PLN"],
    ["本 3,500円", "本 ¦ 3500 JPY"],
    ["$50 gift card", "$50 gift card ¦ 50 USD"],
    ["Camera ₩159,000", "Camera ¦ (₩159,000)"],
  ])("%j is %j", (line, wish) => expect(read(line)).toEqual([wish]))

  test.each([
    "Voucher for www.shop.example or a bookshop",
    "Lego 42115",
    "Top 10 albums",
    "Cable 10 Ft",
    "Rice 5 KG",
    "2 pounds of coffee",
    "1.5 l bottle",
    "iPhone 15 899 €",
    "Mug 20-30 €",
    "Was $120 now $60",
    "<b>x</b> '; --",
  ])("%j is only a title", (line) => expect(read(line)).toEqual([line]))

  test.each([
    [
      "https://shop.example/p/blue-stoneware-mug-12345.html?x=1",
      "Blue stoneware mug",
    ],
    [
      "https://shop.example/Kaffeem%C3%BChle-aus-Holz/dp/B0C1234XYZ/ref=sr_1_3",
      "Kaffeemühle aus Holz",
    ],
    ["https://s.example/100%-wool", "100% wool"],
    [
      "https://www.shop.example/gp/product/B0ABCD1234/ref=ppx_yo_dt_b",
      "Shop.example",
    ],
    [
      "https://shop.example/en-gb/product-detail/3f2a9c1e-7b4d-4e8a-a1c2-9d8e7f6a5b4c",
      "Shop.example",
    ],
    ["https://bücher.example/a", "Bücher.example"],
  ])("that is only %s is titled %j", (url, title) => {
    expect(readWishes(url, READER)[0].form.title).toBe(title)
  })

  test("that is too long for a title goes on in the note", () => {
    expect(
      read(
        `Check out this hand-thrown stoneware coffee mug, 350 ml, dishwasher and microwave safe, in midnight blue with a speckled glaze and a wide handle - €24.99 ${ONE}`
      )
    ).toEqual([
      `Check out this hand-thrown stoneware coffee mug, 350 ml, dishwasher and microwave safe ¦ 24.99 EUR ¦ ${ONE} ¦ (in midnight blue with a speckled glaze and a wide handle)`,
    ])
    expect(read("😍".repeat(130))).toEqual([
      `${"😍".repeat(120)} ¦ (${"😍".repeat(10)})`,
    ])
  })
})

const MUG_AND_BOOK = [`Mug ¦ 12.50 GBP ¦ ${ONE}`, `Book ¦ 8 GBP ¦ ${TWO}`]

describe("notes", () => {
  test.each([
    "- ",
    "* ",
    "• ",
    "•\t",
    "–",
    "1. ",
    "2) ",
    "3.\t",
    "- [ ] ",
    "[x] ",
    "☐ ",
    "✅ ",
    "  ◦ ",
    "1️⃣ ",
  ])("with %j before each wish", (mark) =>
    expect(read(`${mark}Mug\n\n${mark}Book`)).toEqual(["Mug", "Book"])
  )

  test.each([
    `Mug £12.50 ${ONE}\r\nBook £8 ${TWO}\r\n`,
    `Mug £12.50\u2028${ONE}\u2028Book £8\u2028${TWO}`,
    `Mug\n${ONE}\n£12.50\n\n-----\nBook\n£8\n\n${TWO}`,
    `- Mug\n  - ${ONE}\n  - £12.50\n- Book £8\n\t${TWO}`,
    `Mug\nPrice: 12,50\nLink: ${ONE}\nBook\nprice: 8\nURL: ${TWO}`,
  ])("%j has each link and price with its wish", (text) =>
    expect(read(text)).toEqual(MUG_AND_BOOK)
  )

  test("keep a link of its own, a remark and headings apart", () => {
    expect(
      read(`Christmas\n- Mug\n  the blue one\n- ${ONE}\nBooks:\n- Dune\n- Emma`)
    ).toEqual([
      "? ¦ Christmas",
      "Mug ¦ (the blue one)",
      `S.example ¦ ${ONE}`,
      "? ¦ Books",
      "Dune",
      "Emma",
    ])
  })

  test.each([
    ["Mug 12,99\nBook 8,50", ["Mug ¦ 12.99 GBP", "Book ¦ 8.50 GBP"]],
    ["Gift card, note book\nMug\nHat", ["Gift card, note book", "Mug", "Hat"]],
  ])("with commas, %j, are no table", (text, wishes) =>
    expect(read(text)).toEqual(wishes)
  )
})

describe("a table", () => {
  test.each([
    `Mug\t12.50\t${ONE}\nBook\t8\t${TWO}\n`,
    `${ONE}\t12,50\tMug\r\n\t\t\r\n${TWO}\t8\tBook`,
    `1\t12.50\tMug\t${ONE}\n2\t8\tBook\t${TWO}`,
    `Product link\tItem\tCost\n${ONE}\tMug\t12.5\n${TWO}\tBook\t8`,
    `\ufeffName,Price,URL\n"Mug","12.50",${ONE}\nName,Price,URL\nBook,8,${TWO}`,
    `\`\`\`csv\nMug,12.50,${ONE}\nBook,8,${TWO}\n\`\`\``,
    `Mug,12.50,${ONE}\nBook,8,${TWO}`,
    `Geschenk;Preis;Link\nMug;12,50;${ONE}\nBook;8;${TWO}`,
    `| Gift | Price | Link |\n|---|---|---|\n| Mug | £12.50 | ${ONE} |\n| Book | £8 | ${TWO} |`,
    `Mug\t12.50\t${ONE}\nBook £8 ${TWO}`,
  ])("%j", (text) => expect(read(text)).toEqual(MUG_AND_BOOK))

  test("loses no cell and no row", () => {
    expect(
      read(
        `My list\nWhat\tPrice (€)\tSize\tLink\n"Big\nsofa"\t1.200\t42\tin town\nDune\tabout 20\t-\t\nTotal\t1220\t\t`
      )
    ).toEqual([
      "? ¦ My list",
      "Big sofa ¦ 1200 EUR ¦ (Size: 42\nLink: in town)",
      "Dune ¦ (about 20)",
      "? ¦ Total ¦ 1220 EUR",
    ])
    expect(read("My list\nMug\t5\nBook\t8")[0]).toBe("? ¦ My list")
    expect(read('"Dune" hardback\t12\nMug\t5')).toEqual([
      '"Dune" hardback ¦ 12 GBP',
      "Mug ¦ 5 GBP",
    ])
    expect(read("Lahja\tHinta\nMuki\t12\nKirja\t8")).toEqual([
      "? ¦ Lahja Hinta",
      "Muki ¦ 12 GBP",
      "Kirja ¦ 8 GBP",
    ])
  })

  test("names the line of a price that it cannot read", () => {
    expect(
      readWishes('Item\tPrice\n"Big\nsofa"\t5\n\nMug\tabout 20', READER)[1]
    ).toMatchObject({
      line: 5,
      remark: expect.stringContaining("“about 20” is in the note"),
    })
  })

  test("takes quantity, priority and currency from their columns", () => {
    expect(
      readWishes(
        "Price\tQty\tWish\tPriority\tCurrency\n1.200\t6\tGlass\tHigh\tsek",
        READER
      )[0].form
    ).toMatchObject({
      title: "Glass",
      price: "1200",
      currency: "SEK",
      quantity: 6,
      priority: "high",
    })
  })
})

test("a text far past a list's size is refused unread", () => {
  expect(sizeProblem("Mug\n".repeat(LIMITS.wishesPerList))).toBeNull()
  expect(sizeProblem("Mug\n".repeat(30_000))).toMatch(/at most 1000/)
  expect(sizeProblem(`Mug\n${"x".repeat(7000)}`)).toMatch(/Line 2/)
  expect(readWishes("Mug\n".repeat(30_000), READER)).toEqual([])
})

test("whatever stands around them, no pasted word is lost", () => {
  const filler = fc.constantFrom(
    ...'\n\n\t\t,;|"()[]:#*- ',
    "- ",
    "1. ",
    "\r\n",
    "€12",
    "12,50",
    "3 kr",
    "Price: ",
    "Note: ",
    ` ${ONE} `
  )
  const pieces = fc.array(fc.array(filler, { maxLength: 4 }), { maxLength: 12 })
  fc.assert(
    fc.property(pieces, (gaps) => {
      const words = gaps.map((_, index) => `word${"abcdefghijkl"[index]}`)
      const text = gaps
        .map((gap, index) => `${gap.join("")} ${words[index]} `)
        .join("")
      const kept = JSON.stringify(readWishes(text, READER))
      expect(words.filter((word) => !kept.includes(word))).toEqual([])
    }),
    { seed: 20270106, numRuns: 1000 }
  )
})
