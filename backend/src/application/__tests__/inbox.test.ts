import { describe, expect, test } from "vitest"
import {
  family,
  onlyInOrder,
  shareList,
  signUpAll,
  startExchange,
} from "../../__tests__/support/client"
import { picture } from "../../__tests__/support/photos"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const inbox = (person) => person.get("/notifications")
const kinds = async (person) => (await inbox(person)).map(({ kind }) => kind)
const ALL_OFF = {
  notifications: { gifts: false, conversations: false, exchanges: false },
}

test("changes add up in one entry until it is read", async () => {
  const { anna, ben, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { note: "Size M" })
  await anna.put(
    `/items/${item.id}/image`,
    await picture(8, 8).png().toBuffer()
  )
  await anna.patch(`/items/${item.id}`, { note: "Size L" })
  expect(await inbox(ben)).toMatchObject([{ changes: ["note", "image"] }])

  await ben.post("/notifications/read")
  await anna.patch(`/items/${item.id}`, { price: "9" })
  expect(await inbox(ben)).toMatchObject([
    { changes: ["price"], isRead: false },
  ])
})

test("new wishes and suggestions make one entry per list, for givers only", async () => {
  const { anna, ben, clara, list } = await family(server)
  await ben.post("/items", { listId: list.id, title: "Kite" })
  const entries = await inbox(clara)
  expect(entries).toMatchObject([{ kind: "items_added", listId: list.id }])
  expect([await kinds(ben), await kinds(anna)]).toEqual([[], []])

  await anna.post(`/lists/${list.id}/items`, [
    { title: "Hat" },
    { title: "Pen" },
  ])
  expect(await inbox(clara)).toEqual(entries)
})

test.each([
  [
    "claims_lost",
    ({ anna, ben, list }) => anna.delete(`/lists/${list.id}/members/${ben.id}`),
  ],
  ["list_deleted", ({ anna, list }) => anna.delete(`/lists/${list.id}`)],
  ["item_removed", ({ anna, item }) => anna.delete(`/items/${item.id}`)],
  [
    "reservation_lapsed",
    ({ anna, list }) =>
      anna.post(`/lists/${list.id}/next`, { occasion: "other" }),
  ],
])(
  "%s is told whatever the switches, with whose list it was",
  async (kind, act) => {
    const world = await family(server)
    await world.ben.patch("/me", ALL_OFF)
    await world.ben.post(`/items/${world.item.id}/claims`)
    await act(world)
    expect(await inbox(world.ben)).toMatchObject([
      { kind, listTitle: "Birthday", listFor: ["Anna"] },
    ])
  }
)

test("an entry opens only what its reader can still open", async () => {
  const { anna, ben, list, item } = await family(server)
  const claim = await ben.post(`/items/${item.id}/claims`)
  await anna.delete(`/items/${item.id}`)
  await ben.delete(`/claims/${claim.id}`)
  expect(await inbox(ben)).toMatchObject([{ itemId: null, listId: list.id }])
})

describe("in an exchange", () => {
  /** Sam has drawn Anna, who links her list only then. */
  async function drawn() {
    const people = await signUpAll(server, "Olga", "Sam", "Anna")
    const [olga, sam, anna] = people
    const { path } = await startExchange(olga, [sam, anna])
    await olga.put(`${path}/exclusions`, onlyInOrder(people))
    await olga.post(`${path}/draw`)
    const { list, item } = await shareList(anna, [])
    await anna.put(`${path}/linked-list`, { listId: list.id })
    return { olga, sam, anna, path, list, item }
  }

  test("the giver hears of the list, and members of a new budget or date", async () => {
    const { olga, sam, path } = await drawn()
    await olga.patch(path, { name: "Spring" })
    await olga.patch(path, { budget: "40", exchangeDate: "2031-12-24" })
    expect(await inbox(sam)).toMatchObject([
      { kind: "exchange_changed", changes: ["budget", "date"] },
      { kind: "assignee_linked" },
      { kind: "exchange_drawn" },
    ])
    expect(await kinds(olga)).toEqual(["exchange_drawn"])
  })

  test("a giver whose receiver unlinks is told of their lost claim", async () => {
    const { sam, anna, path, item } = await drawn()
    await sam.post(`/items/${item.id}/claims`)
    await anna.put(`${path}/linked-list`, { listId: null })
    expect(await kinds(sam)).toEqual(["claims_lost", "exchange_drawn"])
  })

  test.each([
    [
      "changed a wish",
      ({ anna, item }) => anna.patch(`/items/${item.id}`, { title: "Cup" }),
    ],
    [
      "unlinked",
      ({ anna, path }) => anna.put(`${path}/linked-list`, { listId: null }),
    ],
    ["deleted the list", ({ anna, list }) => anna.delete(`/lists/${list.id}`)],
    ["deleted her account", ({ anna }) => anna.delete("/me")],
  ])(
    "a reset leaves one fixed entry, also after the receiver %s",
    async (_name, act) => {
      const world = await drawn()
      await world.sam.post(`/items/${world.item.id}/claims`)
      await act(world)
      await world.sam.patch("/me", ALL_OFF)
      await world.olga.post(`${world.path}/reset`)
      expect(await kinds(world.sam)).toEqual(["exchange_reset"])
    }
  )

  test("closing takes away the entries about a list that the giver had no claim on", async () => {
    const { olga, sam, anna, path, list } = await drawn()
    await anna.post("/items", { listId: list.id, title: "Hat" })
    expect(await kinds(sam)).toContain("items_added")
    await olga.post(`${path}/close`)
    expect(JSON.stringify(await inbox(sam))).not.toContain("Birthday")
  })
})
