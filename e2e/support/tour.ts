import { picture } from "../../backend/src/__tests__/support/photos"
import { listRow, member, startGroup, tick } from "./families"
import {
  button,
  choose,
  expect,
  field,
  heading,
  onlyInOrder,
  openRow,
  row,
  shareList,
  signUpAll,
  startExchange,
  tab,
  text,
} from "./fixtures"

const LONG_TITLE =
  "Hand-thrown stoneware serving bowl with a speckled oatmeal glaze, large enough for a salad for eight"

const WISHES = [
  {
    title: "Cast-iron casserole",
    price: "89",
    priority: "high",
    url: "shop.example/casserole",
    note: "24 cm, dark blue or green.",
  },
  { title: "Pottery class for two", price: "120" },
  { title: "Wine glasses", price: "9.5", quantity: 6 },
  { title: "Merino hiking socks", price: "22" },
  { title: "Field guide to birds", price: "18.99" },
  { title: "Linen apron", price: "34" },
  { title: "Tulip bulbs", price: "12", priority: "low" },
  { title: LONG_TITLE, price: "1250" },
  { title: "هدية جميلة من السوق" },
].map((wish) => ({ ...wish, currency: "EUR" }))

/** A family in which every state of a gift and an exchange occurs. */
export async function busyFamily(server) {
  const [anna, ben, clara, max] = await signUpAll(
    server,
    "Anna",
    "Ben",
    "Clara",
    "Maximiliane Wolkenstein-Rodenegger"
  )
  const shared = await shareList(anna, [ben, clara, max], WISHES, {
    title: "Anna’s birthday",
    eventDate: "2031-03-14",
  })
  const { list, items } = shared
  await shareList(ben, [anna], [{ title: "Bicycle lights" }], {
    title: "Christmas",
    occasion: "holiday",
    note: "Nothing scented, please.",
  })
  await anna.put(
    `/items/${items[5].id}/image`,
    await picture(600, 400, "#7d9d8c").png().toBuffer()
  )
  await clara.post(`/items/${items[0].id}/claims`)
  await clara.post(`/items/${items[2].id}/claims`, {
    qty: 4,
    status: "purchased",
  })
  await ben.post(`/items/${items[3].id}/claims`)
  await clara.post(`/items/${items[4].id}/claims`, { status: "purchased" })
  await max.post(`/items/${items[7].id}/claims`)
  await ben.post("/items", {
    listId: list.id,
    title: "Framed photo from the lake",
    price: "25",
    currency: "EUR",
  })
  await clara.post(`/items/${items[3].id}/comments`, {
    body: "She is a size 39, by the way.",
  })
  await clara.post(`/lists/${list.id}/messages`, {
    body: "I’m bringing the cake. Who has candles?",
  })
  await ben.post(`/lists/${list.id}/messages`, {
    body: "I do!\nAnd balloons 🎈",
  })
  await anna.patch(`/items/${items[3].id}`, { price: "24" })

  const open = await startExchange(ben, [anna, clara, max])
  await ben.put(`${open.path}/exclusions`, [
    { giverId: ben.id, receiverId: clara.id },
  ])
  const drawn = await startExchange(clara, [ben, anna])
  await clara.patch(drawn.path, {
    name: "Cousins’ exchange",
    exchangeDate: "2031-12-24",
  })
  await anna.put(`${drawn.path}/linked-list`, { listId: list.id })
  await clara.put(`${drawn.path}/exclusions`, onlyInOrder([clara, anna, ben]))
  await clara.post(`${drawn.path}/draw`)

  const kept = await shareList(clara, [], WISHES.slice(0, 4), {
    title: "Christmas",
    occasion: "holiday",
    eventDate: "2020-12-25",
    forName: "Lily",
  })
  const joint = await shareList(clara, [max], WISHES.slice(0, 2), {
    title: "Our wedding",
    occasion: "wedding",
  })
  await clara.patch(`/lists/${joint.list.id}/members/${max.id}`, {
    role: "owner",
  })
  const group = await startGroup(
    clara,
    [anna, ben, max],
    [
      [clara, kept.list],
      [clara, joint.list],
    ]
  )
  await ben.post(`/items/${kept.item.id}/claims`, { status: "purchased" })
  await clara.patch(`/items/${kept.items[1].id}`, { isReceived: true })
  return { anna, ben, clara, group, open, drawn, ...shared }
}

/** Walks through every screen, and calls `look(page, name)` on each. */
export async function tour(server, visit, options, look) {
  const { anna, ben, clara, group, open, drawn, list, code } =
    await busyFamily(server)
  const back = (page) => button(page, "Back").click()
  async function at(page, landmark, name) {
    await expect(landmark.first()).toBeVisible()
    await expect(page.getByRole("progressbar")).toHaveCount(0)
    await look(page, name)
  }

  const guest = await visit(null, `/join/${code}`, options)
  await at(guest, heading(guest, "Anna invited you"), "sign-in")
  const email = `guest-${list.id}@example.org`
  await field(guest, "E-mail").fill(email)
  await button(guest, "Send me a code").click()
  await at(guest, field(guest, "Code"), "code")
  await field(guest, "Code").fill(server.codeFor(email))
  await button(guest, "Sign in").click()
  await at(guest, field(guest, "Name"), "name")
  await field(guest, "Name").fill("Dora")
  await button(guest, "Continue").click()
  await at(guest, button(guest, "Join"), "join")
  await button(guest, "Not now").click()
  await at(guest, button(guest, "Create your first list"), "lists-empty")
  await button(guest, "I have an invite code").click()
  await field(guest, "Invite code").fill("2222-2222")
  await button(guest, "Continue").click()
  await at(guest, text(guest, "Invite no longer valid"), "join-code")
  await back(guest)
  for (const [name, empty] of [
    ["To buy", "Nothing to buy"],
    ["Inbox", "Nothing new"],
    ["Exchanges", "No exchanges yet"],
  ]) {
    await tab(guest, name).click()
    await at(guest, heading(guest, empty), `${name} empty`)
  }
  await button(guest, "Start a gift exchange").click()
  await button(guest, "Save").click()
  await at(guest, text(guest, "Enter a name"), "exchange-editor")
  await guest.goto(`/join/${group.code}`)
  await at(guest, tick(guest, "I am Lily"), "join-group")
  await button(guest, "Not now").click()
  await guest.goto(`/list/${list.id}`)
  await at(guest, heading(guest, "Not available"), "missing")

  const owner = await visit(anna, `/list/${list.id}`, options)
  await at(owner, row(owner, "Linen apron"), "owner-list")
  await button(owner, "More for Wine glasses").click()
  await at(owner, button(owner, "Move up"), "menu")
  await choose(owner, "Delete")
  await at(owner, heading(owner, "Delete this wish?"), "question")
  await choose(owner, "Cancel")
  await openRow(owner, "Cast-iron casserole")
  await at(owner, button(owner, "Open shop.example"), "owner-item")
  await button(owner, "Edit").click()
  await at(owner, field(owner, "Price"), "item-editor")
  await back(owner)
  await back(owner)
  await button(owner, "Share").click()
  await at(owner, button(owner, "Copy link"), "share")
  await button(owner, "QR code").click()
  await at(owner, owner.getByRole("img", { name: "QR code" }), "qr-code")
  await button(owner, "Hide QR code").click()
  await text(owner, "Add a co-owner").click()
  await at(owner, button(owner, "Choose Ben as co-owner"), "add-co-owner")
  await button(owner, "Choose Ben as co-owner").click()
  await at(owner, heading(owner, "Make Ben a co-owner?"), "promotion")
  await choose(owner, "Cancel")
  await back(owner)
  await back(owner)
  await button(owner, "List menu").click()
  await choose(owner, "Reorder wishes")
  await at(owner, owner.getByTestId("drag-handle"), "reorder")
  await back(owner)
  await button(owner, "List menu").click()
  await choose(owner, "Paste many wishes")
  await field(owner, "Your list").fill(
    "- Blue mug €12 https://shop.example/mug\n- Scarf\n- Tent €200000"
  )
  await at(owner, text(owner, "Not read in full"), "paste")
  await back(owner)
  await choose(owner, "Discard")
  await button(owner, "List menu").click()
  await choose(owner, "Edit list")
  await at(owner, field(owner, "Title"), "list-editor")

  const giver = await visit(ben, "/", options)
  await at(giver, text(giver, "Anna’s birthday"), "lists")
  await text(giver, "Anna’s birthday").click()
  await at(giver, row(giver, "Linen apron"), "giver-list")
  await row(giver, "Framed photo from the lake").scrollIntoViewIfNeeded()
  await at(giver, heading(giver, "Suggestions"), "giver-list-end")
  await button(giver, "Group chat").click()
  await at(giver, text(giver, "And balloons"), "chat")
  await back(giver)
  await openRow(giver, "Linen apron")
  await at(giver, text(giver, "No comments yet"), "giver-item-photo")
  await back(giver)
  await openRow(giver, "Merino hiking socks")
  await at(giver, text(giver, "size 39"), "giver-item")
  await giver.context().setOffline(true)
  await button(giver, "Release").click()
  await at(giver, text(giver, "You’re offline"), "offline")
  await giver.context().setOffline(false)
  await giver.goto("/my/inbox")
  await at(giver, text(giver, "Names have been drawn"), "inbox")
  await tab(giver, "Settings").click()
  await at(giver, button(giver, "Sign out"), "settings")
  await text(giver, "Display name").click()
  await at(giver, field(giver, "Name"), "rename")
  await back(giver)
  await tab(giver, "Exchanges").click()
  await at(giver, text(giver, "Cousins’ exchange"), "exchanges")
  await giver.goto(`/exchange/${open.id}`)
  await at(giver, button(giver, "Run draw"), "exchange-open")
  await text(giver, "Exclusions").click()
  await at(giver, text(giver, "Ben doesn’t give to Clara"), "exclusions")
  await back(giver)
  await text(giver, "Invite members").click()
  await at(giver, button(giver, "Copy link"), "exchange-invites")

  const secret = await visit(clara, `/exchange/${drawn.id}`, options)
  await at(secret, button(secret, "Open their list"), "exchange-drawn")
  await button(secret, "Open their list").click()
  await at(secret, text(secret, "Over budget"), "secret-list")
  await secret.goto("/my/to-buy")
  await at(secret, text(secret, "Wine glasses"), "to-buy")

  const keeper = secret
  await tab(keeper, "Lists").click()
  await listRow(keeper, "For Lily").click()
  await button(keeper, "Received (1)").click()
  await at(keeper, row(keeper, "Pottery class for two"), "keeper-list")
  await button(keeper, "Next occasion").click()
  await at(keeper, tick(keeper, "Wine glasses"), "next-occasion")
  await back(keeper)
  await button(keeper, "Share").click()
  await at(keeper, member(keeper, "Keeper"), "keeper-share")
  await text(keeper, "Start a group").click()
  await at(keeper, field(keeper, "Name"), "group-editor")
  await keeper.goto(`/group/${group.id}`)
  await at(keeper, member(keeper, "Ben"), "group")
  await button(keeper, "Invite").click()
  await at(keeper, button(keeper, "Copy link"), "group-invites")
  await back(keeper)
  await text(keeper, "Add a list").click()
  await keeper.getByRole("radio", { name: "Someone else" }).click()
  await field(keeper, "Their name").fill("Max")
  await at(keeper, text(keeper, "Max included"), "new-list")
}
