import { describe, expect, test } from "vitest"
import { family } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const kinds = async (person) =>
  (await person.get("/notifications")).map(({ kind }) => kind)
const inDays = (days) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10)

describe("a received wish", () => {
  test("leaves To buy, cannot be claimed, and keeps its claims for an undo", async () => {
    const { anna, ben, clara, list, item } = await family(server, [
      { title: "Glasses", quantity: 6 },
    ])
    const path = `/items/${item.id}`
    await ben.post(`${path}/claims`, { status: "purchased" })
    await clara.post(`${path}/claims`)
    expect((await anna.patch(path, { isReceived: true })).isReceived).toBe(true)

    expect([await kinds(ben), await kinds(clara)]).toEqual([
      ["item_received"],
      ["item_not_needed"],
    ])
    expect(await ben.get("/claims")).toEqual([])
    expect(await clara.outcome("POST", `${path}/claims`, { qty: 2 })).toBe(
      "409 item_received"
    )
    expect(await anna.get(`/lists/${list.id}`)).toMatchObject({
      itemCount: 0,
      items: [{ isReceived: true }],
    })

    await anna.patch(path, { isReceived: false })
    expect(await clara.get("/claims")).toMatchObject([
      { item: { claims: [{}, {}] } },
    ])
    expect(await kinds(clara)).toEqual(["item_wanted_again"])
  })

  test("is marked by an owner alone, and need not be named in a reorder", async () => {
    const { anna, ben, list, items } = await family(
      server,
      ["Mug", "Hat", "Pen"].map((title) => ({ title }))
    )
    const [mug, hat, pen] = items
    const own = await ben.post("/items", { listId: list.id, title: "Kite" })
    for (const { id } of [mug, own]) {
      const { status } = await ben.send("PATCH", `/items/${id}`, {
        isReceived: true,
      })
      expect(status).toBe(403)
    }
    await anna.patch(`/items/${mug.id}`, { isReceived: true })
    await anna.put(`/lists/${list.id}/order`, { itemIds: [pen.id, hat.id] })
    expect((await anna.get(`/lists/${list.id}`)).items).toMatchObject([
      { title: "Pen", sort: 1 },
      { title: "Hat", sort: 2 },
      { title: "Mug", sort: 3 },
    ])
  })
})

describe("the next occasion", () => {
  /** Ben bought the mug, which arrived, and the book, which did not. Clara only reserved the hat. */
  async function movedOn() {
    const world = await family(
      server,
      ["Mug", "Book", "Hat"].map((title) => ({ title }))
    )
    const { anna, ben, clara, list, items } = world
    const [mug, book, hat] = items
    const kite = await ben.post("/items", { listId: list.id, title: "Kite" })
    for (const { id } of [mug, book, kite])
      await ben.post(`/items/${id}/claims`, { status: "purchased" })
    await clara.post(`/items/${hat.id}/claims`)
    const reply = await anna.post(`/lists/${list.id}/next`, {
      occasion: "holiday",
      eventDate: "2031-12-24",
      receivedItemIds: [mug.id],
    })
    return { ...world, reply, book, hat }
  }

  test("keeps what the owner did not tick, and starts every total anew", async () => {
    const { ben, list, reply } = await movedOn()
    expect(reply).toMatchObject({
      title: "Birthday",
      occasion: "holiday",
      eventDate: "2031-12-24",
      itemCount: 2,
    })
    expect((await ben.get(`/lists/${list.id}`)).items).toMatchObject([
      { title: "Mug", isReceived: true },
      { title: "Book", claims: [{ status: "purchased", isPast: true }] },
      { title: "Hat", claims: [], mayBeBought: true },
      { title: "Kite", isPast: true },
    ])
    expect(await ben.get("/lists")).toMatchObject([
      { itemCount: 2, takenCount: 0, purchasedCount: 0, hasMyGift: false },
    ])
  })

  test.each([
    ["reserves again", (clara, hat) => clara.post(`/items/${hat.id}/claims`)],
    ["says no", (clara, hat) => clara.delete(`/items/${hat.id}/lapse`)],
  ])(
    "warns of a lapsed reservation until its giver %s",
    async (_name, answer) => {
      const { ben, clara, hat } = await movedOn()
      expect(await kinds(clara)).toContain("reservation_lapsed")
      await ben.delete(`/items/${hat.id}/lapse`)
      expect(await ben.get(`/items/${hat.id}`)).not.toHaveProperty("hasLapsed")
      expect(await clara.get(`/items/${hat.id}`)).toMatchObject({
        mayBeBought: true,
        hasLapsed: true,
      })
      await answer(clara, hat)
      expect(await ben.get(`/items/${hat.id}`)).not.toHaveProperty(
        "mayBeBought"
      )
    }
  )

  test("lets a past purchase be cleared, which frees nothing", async () => {
    const { ben, clara, book, hat } = await movedOn()
    const [bought] = await ben.get("/claims")
    await ben.post(`/claims/${bought.id}/clear`)
    expect(await ben.get("/claims")).toMatchObject([
      { item: { title: "Kite" } },
    ])
    expect(await clara.outcome("POST", `/items/${book.id}/claims`)).toBe(
      "409 already_reserved"
    )
    expect((await clara.get(`/items/${book.id}`)).claims[0]).not.toHaveProperty(
      "isCleared"
    )

    const fresh = await ben.post(`/items/${hat.id}/claims`)
    expect(await ben.outcome("POST", `/claims/${fresh.id}/clear`)).toBe(
      "409 still_to_buy"
    )
  })

  test("changes nothing when a tick names no wish", async () => {
    const { anna, ben, list, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    const hidden = await ben.post("/items", { listId: list.id, title: "Kite" })
    expect(
      await anna.outcome("POST", `/lists/${list.id}/next`, {
        occasion: "other",
        receivedItemIds: [item.id, hidden.id],
      })
    ).toBe("404 not_found")
    expect(await ben.get("/claims")).toHaveLength(1)
  })
})

test("a removed wish leaves its claimant's list once it is cleared, or if it had arrived", async () => {
  const { anna, ben, list, items } = await family(server, [
    { title: "Mug" },
    { title: "Hat" },
  ])
  const claim = await ben.post(`/items/${items[0].id}/claims`, {
    status: "purchased",
  })
  await ben.post(`/items/${items[1].id}/claims`, { status: "purchased" })
  await anna.patch(`/items/${items[1].id}`, { isReceived: true })
  for (const { id } of items) await anna.delete(`/items/${id}`)
  const shown = async () => (await ben.get(`/lists/${list.id}`)).items

  expect(await shown()).toMatchObject([{ title: "Mug", isRemoved: true }])
  await ben.post(`/claims/${claim.id}/clear`)
  expect([await shown(), await ben.get("/claims")]).toEqual([[], []])
})

test("lists whose day has passed sort last", async () => {
  const { anna } = await family(server)
  for (const days of [-40, 30, -3, 0])
    await anna.post("/lists", {
      title: `${days}`,
      occasion: "other",
      eventDate: inDays(days),
    })
  expect((await anna.get("/lists")).map(({ title }) => title)).toEqual([
    "0",
    "30",
    "Birthday",
    "-3",
    "-40",
  ])
})

test("a week before the day, a giver who has not yet bought is reminded once", async () => {
  const { anna, ben, clara, list, items } = await family(server, [
    { title: "Mug" },
    { title: "Hat" },
  ])
  await ben.post(`/items/${items[0].id}/claims`)
  await clara.post(`/items/${items[1].id}/claims`, { status: "purchased" })
  await server.sql("update claims set updated_at = now() - interval '2 days'")
  async function remindAt(days) {
    await anna.patch(`/lists/${list.id}`, { eventDate: inDays(days) })
    await server.services.database.call("remind_givers")
    return ben.get("/notifications")
  }

  expect(await remindAt(9)).toEqual([])
  const entries = await remindAt(7)
  expect(entries).toMatchObject([{ kind: "reminder", listId: list.id }])
  expect(await remindAt(7)).toEqual(entries)
  expect([await kinds(clara), await kinds(anna)]).toEqual([[], []])
})
