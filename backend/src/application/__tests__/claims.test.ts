import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { family, invite, signUp } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const SIX_GLASSES = [{ title: "Glasses", quantity: 6 }]
const actions = (item) => item.history.map(({ action }) => action)

describe("reserving", () => {
  test("shows to every giver and changes nothing for the owner", async () => {
    const { anna, ben, clara, list, item } = await family(server)
    const before = await anna.get(`/lists/${list.id}`)
    const reply = await ben.send("POST", `/items/${item.id}/claims`)

    expect(reply.status).toBe(201)
    expect(reply.body).toMatchObject({
      qty: 1,
      status: "reserved",
      isMine: true,
    })
    expect((await clara.get(`/lists/${list.id}`)).items[0].claims).toEqual([
      {
        ...reply.body,
        giver: { id: ben.id, displayName: "Ben" },
        isMine: false,
      },
    ])
    expect(await anna.get(`/lists/${list.id}`)).toEqual(before)
    expect(before.items[0]).not.toHaveProperty("claims")
    expect(before.items[0]).not.toHaveProperty("isSuggestion")
  })

  test("the second giver reads Already reserved", async () => {
    const { ben, clara, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    expect(await clara.send("POST", `/items/${item.id}/claims`)).toMatchObject({
      status: 409,
      body: { message: "Already reserved" },
    })
  })

  test("a retry returns the claim unchanged", async () => {
    const { ben, item } = await family(server, SIX_GLASSES)
    const claim = await ben.post(`/items/${item.id}/claims`, {
      qty: 2,
      status: "purchased",
    })
    for (const body of [{ qty: 2 }, {}, ""]) {
      expect(
        await ben.send("POST", `/items/${item.id}/claims`, body)
      ).toMatchObject({ status: 200, body: claim })
    }
    expect(actions(await ben.get(`/items/${item.id}`))).toEqual(["purchased"])
  })

  test("new and raised claims stay within the quantity", async () => {
    const { ben, clara, item } = await family(server, SIX_GLASSES)
    const claim = await ben.post(`/items/${item.id}/claims`, { qty: 4 })
    expect(
      await clara.outcome("POST", `/items/${item.id}/claims`, { qty: 3 })
    ).toBe("409 already_reserved")
    await clara.post(`/items/${item.id}/claims`, { qty: 1 })
    expect(await ben.outcome("PATCH", `/claims/${claim.id}`, { qty: 6 })).toBe(
      "409 already_reserved"
    )
    expect(await ben.patch(`/claims/${claim.id}`, { qty: 5 })).toMatchObject({
      qty: 5,
    })
  })

  test("the owner gets one constant 403, before validation", async () => {
    const { anna, ben, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    for (const body of [undefined, { qty: 20 }, { qty: "many" }, "{"]) {
      expect(await anna.outcome("POST", `/items/${item.id}/claims`, body)).toBe(
        "403 givers_only"
      )
    }
  })

  test("a stranger gets the 404 of an unknown item", async () => {
    const { item } = await family(server)
    const stranger = await signUp(server, "Stranger")
    for (const id of [item.id, randomUUID(), "nonsense"]) {
      expect(
        await stranger.outcome("POST", `/items/${id}/claims`, { qty: 0 })
      ).toBe("404 not_found")
      expect(await stranger.outcome("POST", `/items/${id}/claims`)).toBe(
        "404 not_found"
      )
    }
  })
})

describe("a claim", () => {
  test("is purchased, undone and released, in that order", async () => {
    const { ben, item } = await family(server)
    const path = `/claims/${(await ben.post(`/items/${item.id}/claims`)).id}`
    expect(await ben.patch(path, { status: "purchased" })).toMatchObject({
      status: "purchased",
    })
    expect(await ben.outcome("DELETE", path)).toBe("409 undo_purchase_first")
    expect(await ben.patch(path, { status: "reserved" })).toMatchObject({
      status: "reserved",
    })
    expect(await ben.outcome("DELETE", path)).toBe("204")

    const after = await ben.get(`/items/${item.id}`)
    expect(after.claims).toEqual([])
    expect(actions(after)).toEqual([
      "reserved",
      "purchased",
      "purchase_undone",
      "released",
    ])
  })

  test("is changed by its giver only", async () => {
    const { anna, ben, clara, item } = await family(server)
    const path = `/claims/${(await ben.post(`/items/${item.id}/claims`)).id}`
    for (const method of ["PATCH", "DELETE"]) {
      expect(await clara.outcome(method, path, {})).toBe("403 author_only")
      expect(await anna.outcome(method, path, {})).toBe("404 not_found")
    }
  })

  test("is listed with its item and list", async () => {
    const { ben, clara, list, item } = await family(server, [
      { title: "Mug", price: "9.5", currency: "eur" },
    ])
    await ben.post(`/items/${item.id}/claims`)
    expect(await ben.get("/claims")).toMatchObject([
      {
        status: "reserved",
        item: { title: "Mug", price: "9.50", currency: "EUR" },
        list: { id: list.id, owner: { displayName: "Anna" }, canOpen: true },
      },
    ])
    expect(await clara.get("/claims")).toEqual([])
  })

  test("works after the event date", async () => {
    const { anna, ben, list, item } = await family(server)
    await anna.patch(`/lists/${list.id}`, { eventDate: "2001-01-01" })
    expect(await ben.outcome("POST", `/items/${item.id}/claims`)).toBe("201")
    expect(await anna.get(`/items/${item.id}`)).toEqual(item)
  })
})

describe("when the owner", () => {
  test("lowers the quantity, claims stay and can still be bought or lowered", async () => {
    const { anna, ben, item } = await family(server, SIX_GLASSES)
    const claim = await ben.post(`/items/${item.id}/claims`, { qty: 5 })
    await anna.patch(`/items/${item.id}`, { quantity: 2 })
    expect(await ben.get(`/items/${item.id}`)).toMatchObject({
      quantity: 2,
      claims: [{ qty: 5 }],
    })
    expect(
      await ben.patch(`/claims/${claim.id}`, { qty: 4, status: "purchased" })
    ).toMatchObject({ qty: 4 })
  })

  test.each([
    [{ title: "Cup" }, ["title"]],
    [{ url: "shop.example/cup" }, ["url"]],
    [{ price: "5", quantity: 2 }, ["price", "quantity"]],
    [{ note: "Size L" }, ["note"]],
    [{ priority: "high", title: "Mug" }, null],
  ])("changes %j, the claimant is told of %j", async (change, changes) => {
    const { anna, ben, clara, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    await anna.patch(`/items/${item.id}`, change)
    const entry = { kind: "item_changed", itemId: item.id, changes }
    expect(await ben.get("/notifications")).toMatchObject(
      changes ? [{ ...entry, listTitle: "Birthday", listFor: ["Anna"] }] : []
    )
    expect(await clara.get("/notifications")).toEqual([])
  })

  test("removes an item, only its claimants see it, until they release it", async () => {
    const { anna, ben, clara, list, item } = await family(server, SIX_GLASSES)
    const claim = await ben.post(`/items/${item.id}/claims`)
    await anna.delete(`/items/${item.id}`)

    expect((await ben.get(`/lists/${list.id}`)).items).toMatchObject([
      { isRemoved: true },
    ])
    expect(await ben.get("/notifications")).toMatchObject([
      { kind: "item_removed", subject: "Glasses" },
    ])
    expect(await ben.outcome("PATCH", `/claims/${claim.id}`, { qty: 2 })).toBe(
      "409 item_removed"
    )
    for (const other of [anna, clara]) {
      expect((await other.get(`/lists/${list.id}`)).items).toEqual([])
      expect(await other.outcome("POST", `/items/${item.id}/claims`)).toBe(
        "404 not_found"
      )
    }
    await ben.delete(`/claims/${claim.id}`)
    expect(await ben.outcome("GET", `/items/${item.id}`)).toBe("404 not_found")
  })

  test("deletes the list, its claimants are told", async () => {
    const { anna, ben, clara, list, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    await anna.delete(`/lists/${list.id}`)
    expect(await ben.get("/notifications")).toMatchObject([
      { kind: "list_deleted", subject: "Birthday", listId: null },
    ])
    expect(await clara.get("/notifications")).toEqual([])
    expect(await ben.get("/claims")).toEqual([])
  })
})

describe.each(["leaves", "is removed"])("a giver who %s", (how) => {
  test("loses their claims, and a lost purchase leaves a warning", async () => {
    const { anna, ben, clara, list, items } = await family(server, [
      { title: "Mug" },
      { title: "Book" },
    ])
    await ben.post(`/items/${items[0].id}/claims`)
    await ben.post(`/items/${items[1].id}/claims`, { status: "purchased" })
    await ben.post("/items", { listId: list.id, title: "Scarf" })
    await (how === "leaves" ? ben : anna).delete(
      `/lists/${list.id}/members/${ben.id}`
    )

    const former = { id: null, displayName: "Former member" }
    const [mug, book, scarf] = (await clara.get(`/lists/${list.id}`)).items
    expect([mug.claims, mug.mayBeBought]).toEqual([[], undefined])
    expect([book.claims, book.mayBeBought]).toEqual([[], true])
    expect(scarf.suggestedBy).toEqual(former)
    expect((await clara.get(`/items/${book.id}`)).history).toMatchObject([
      { action: "purchased", giver: former },
      { action: "purchase_lost", giver: former },
    ])
    expect(await ben.outcome("GET", `/lists/${list.id}`)).toBe("404 not_found")

    await invite(anna, "list", list.id, [ben])
    expect(await ben.get("/claims")).toEqual([])
  })
})

test("someone who asks for more than is left reads how many are", async () => {
  const { ben, clara, item } = await family(server, SIX_GLASSES)
  const path = `/items/${item.id}/claims`
  await ben.post(path, { qty: 4 })
  const refusal = async (qty) =>
    (await clara.send("POST", path, { qty })).body.message
  expect(await refusal(3)).toBe("Only 2 are left")
  await clara.post(path)
  expect(await refusal(3)).toBe("Only 1 is left")
})
