import { withLink, withTitle } from "../fillFromPaste"

const [OLD, NEW] = ["https://s.example/old", "https://s.example/new"]
const FORM = {
  title: "",
  url: "",
  price: "",
  currency: "GBP",
  quantity: 1,
  priority: "normal",
  note: "",
}

function pasteAsTitle(title, form = FORM) {
  return withTitle(form, form.title + title, "en-GB").form
}

test.each([
  ["after it", `${OLD}Look! ${NEW}`],
  ["before it", `${NEW}${OLD}`],
  ["inside it", `https://s.exaLook! ${NEW} mple/old`],
  ["over it", `Look! ${NEW}`],
])(
  "shop text pasted in a filled link field, %s, gives the new link",
  (_, url) => {
    const form = { ...FORM, title: "Mug", url: OLD }
    expect(withLink(form, url, "en-GB")).toEqual({ ...form, url: NEW })
  }
)

test("shop text pasted in the title replaces the link, and keeps the note", () => {
  expect(
    pasteAsTitle(`Blue mug, €12 ${NEW}`, { ...FORM, url: OLD, note: "Please" })
  ).toEqual({
    ...FORM,
    title: "Blue mug",
    url: NEW,
    price: "12",
    currency: "EUR",
    note: "Please",
  })
})

test.each([
  "Voucher for www.shop.example or a bookshop",
  "Voucher, £50",
  "x".repeat(121),
])("words without a link, %j, stay as they are", (title) =>
  expect(pasteAsTitle(title)).toEqual({ ...FORM, title })
)

test("several lines taken as one wish make no merged title, and lose nothing", () => {
  expect(pasteAsTitle(`Mug\nBook £8 ${NEW}\nLamp £30 ${OLD}`)).toMatchObject({
    title: "Mug",
    price: "8",
    url: NEW,
    note: `Book\nLamp\n30 GBP\n${OLD}`,
  })
})

test("a title that was made from the old link goes with it", () => {
  const form = withLink(FORM, OLD, "en-GB")
  expect(form.title).toBe("S.example")
  const lamp = { ...FORM, title: "Lamp", url: NEW }
  expect(pasteAsTitle(`Lamp ${NEW}`, form)).toEqual(lamp)
  expect(withLink(form, `${OLD}Lamp ${NEW}`, "en-GB")).toEqual(lamp)
})

test("what is typed or deleted key by key stays as it is", () => {
  const text = `Mug ${NEW} £5`
  const steps = Array.from(text, (_, end) => text.slice(0, end + 1))
  let form = FORM
  for (const step of [...steps, ...[...steps].reverse()]) {
    form = withLink(withTitle(form, step, "en-GB").form, step, "en-GB")
    expect(form).toEqual({ ...FORM, title: step, url: step })
  }
})
