import { randomUUID } from "node:crypto"
import { LIMITS } from "@wishlist/contract"
import { describe, expect, test } from "vitest"
import { family, shareList, signUp } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const THREE = [{ title: "A" }, { title: "B" }, { title: "C" }]
const titles = (list) => list.items.map(({ title }) => title)

describe("a list", () => {
  test("is created, changed in part and deleted", async () => {
    const anna = await signUp(server, "Anna")
    const fields = {
      title: "Yule",
      occasion: "holiday",
      eventDate: "2030-12-25",
      note: "No socks",
    }
    const { id } = await anna.post("/lists", fields)
    expect(await anna.patch(`/lists/${id}`, { title: "Winter" })).toMatchObject(
      { ...fields, title: "Winter" }
    )
    expect(await anna.patch(`/lists/${id}`, { note: " " })).toMatchObject({
      note: null,
    })
    expect(await anna.get("/lists")).toMatchObject([
      { id, eventDate: "2030-12-25", role: "owner", itemCount: 0 },
    ])
    expect(await anna.outcome("DELETE", `/lists/${id}`)).toBe("204")
    expect(await anna.get("/lists")).toEqual([])
  })

  test("is changed by its owner only", async () => {
    const { ben, clara, list, item } = await family(server)
    expect(
      await ben.outcome("PATCH", `/lists/${list.id}`, { title: "Mine" })
    ).toBe("403 owner_only")
    expect(await ben.outcome("DELETE", `/lists/${list.id}`)).toBe(
      "403 owner_only"
    )
    expect(
      await ben.outcome("PUT", `/lists/${list.id}/order`, {
        itemIds: [item.id],
      })
    ).toBe("403 owner_only")
    expect(
      await ben.outcome("DELETE", `/lists/${list.id}/members/${clara.id}`)
    ).toBe("403 owner_only")
    expect(await ben.outcome("DELETE", `/items/${item.id}`)).toBe(
      "403 author_only"
    )
  })

  test("cannot be left by its owner", async () => {
    const { anna, list } = await family(server)
    expect(
      await anna.outcome("DELETE", `/lists/${list.id}/members/${anna.id}`)
    ).toBe("403 owner_cannot_leave")
  })

  test("counts what the viewer may see, with progress for givers only", async () => {
    const { anna, ben, list, items } = await family(server, THREE)
    await ben.post("/items", { listId: list.id, title: "D" })
    await ben.post("/items", {
      listId: list.id,
      title: "E",
      quantity: 2,
      reserve: true,
    })
    await ben.post(`/items/${items[0].id}/claims`, { status: "purchased" })

    const [owners] = await anna.get("/lists")
    expect(owners.itemCount).toBe(3)
    expect(owners).not.toHaveProperty("takenCount")
    expect(await ben.get("/lists")).toMatchObject([
      { itemCount: 5, takenCount: 2, purchasedCount: 1 },
    ])
  })

  test("has a roster of names and join dates that follows renames", async () => {
    const { anna, ben, list } = await family(server)
    await ben.patch("/me", { displayName: "Benny" })
    const roster = await anna.get(`/lists/${list.id}/members`)
    expect(roster.map(({ displayName }) => displayName)).toEqual([
      "Anna",
      "Benny",
      "Clara",
    ])
    expect(Object.keys(roster[1]).sort()).toEqual([
      "displayName",
      "id",
      "joinedAt",
      "role",
    ])
  })
})

describe("suggestions", () => {
  test("follow the wishes for givers and leave no gap for the owner", async () => {
    const { anna, ben, clara, list } = await family(server)
    const scarf = await ben.post("/items", { listId: list.id, title: "Scarf" })
    await anna.post("/items", { listId: list.id, title: "Book" })

    expect(scarf).toMatchObject({
      isSuggestion: true,
      isMine: true,
      suggestedBy: { id: ben.id },
    })
    expect(titles(await clara.get(`/lists/${list.id}`))).toEqual([
      "Mug",
      "Book",
      "Scarf",
    ])
    expect(
      (await anna.get(`/lists/${list.id}`)).items.map(({ sort }) => sort)
    ).toEqual([1, 2])
  })

  test("are changed by their author only, and do not exist for the owner", async () => {
    const { anna, ben, clara, list } = await family(server)
    const { id } = await ben.post("/items", { listId: list.id, title: "Scarf" })
    await clara.post(`/items/${id}/claims`)
    for (const method of ["PATCH", "DELETE"]) {
      expect(
        await clara.outcome(method, `/items/${id}`, { title: "Hat" })
      ).toBe("403 author_only")
      expect(await anna.outcome(method, `/items/${id}`, { title: "" })).toBe(
        "404 not_found"
      )
    }
    expect(
      await ben.patch(`/items/${id}`, { title: "Hat", isSuggestion: false })
    ).toMatchObject({
      title: "Hat",
      isSuggestion: true,
    })
    await ben.delete(`/items/${id}`)
    expect(await clara.get(`/items/${id}`)).toMatchObject({
      isRemoved: true,
      isSuggestion: true,
    })
    expect(await ben.outcome("GET", `/items/${id}`)).toBe("404 not_found")
  })

  test("use up none of the owner's cap", async () => {
    const { anna, ben, list } = await family(server)
    await server.sqlAs(
      ben,
      "insert into items (list_id, title, currency) select $1, 'Idea', 'EUR' from generate_series(1, $2::int)",
      [list.id, LIMITS.wishesPerList]
    )
    const body = { listId: list.id, title: "One more" }
    expect(await ben.outcome("POST", "/items", body)).toBe("409 limit_reached")
    expect(await anna.outcome("POST", "/items", body)).toBe("201")
  })
})

describe("reordering", () => {
  test("names every wish once, and no suggestion", async () => {
    const { anna, ben, list, items } = await family(server, THREE)
    const suggestion = await ben.post("/items", { listId: list.id, title: "S" })
    const [a, b, c] = items.map(({ id }) => id)
    const reorder = (...itemIds) =>
      anna.outcome("PUT", `/lists/${list.id}/order`, { itemIds })

    expect(await reorder(c, a, b)).toBe("204")
    expect(await reorder(a, b)).toBe("409 order_outdated")
    expect(await reorder(a, a, b, c)).toBe("400 invalid_input")
    expect(await reorder(a, b, c, suggestion.id)).toBe("404 not_found")
    expect(await reorder(a, b, c, randomUUID())).toBe("404 not_found")
    expect(titles(await ben.get(`/lists/${list.id}`))).toEqual([
      "C",
      "A",
      "B",
      "S",
    ])
  })
})

describe("an item's fields", () => {
  test.each([
    "<b>x</b>",
    "'; --",
    '"},{"\\',
    "🎁👨‍👩‍👧",
    "هدية جميلة",
    "🎁".repeat(120),
  ])("keep %s as text", async (text) => {
    const name = [...text].slice(0, 40).join("")
    const [anna, ben] = [await signUp(server, name), await signUp(server, name)]
    const { list, item } = await shareList(
      anna,
      [ben],
      [{ title: text, note: `${text}\n${text}` }],
      { title: name }
    )
    await ben.post(`/items/${item.id}/claims`)
    expect(await ben.get(`/lists/${list.id}`)).toMatchObject({
      title: name,
      owner: { displayName: name },
      items: [
        {
          title: text,
          note: `${text}\n${text}`,
          claims: [{ giver: { displayName: name } }],
        },
      ],
    })
  })

  test.each([
    [{ title: "🎁".repeat(121) }, "title", /at most 120/],
    [{ title: " \n" }, "title", /Enter a title/],
    [{ title: "a\0b" }, "title", /unreadable/],
    [{ price: "-5" }, "price", /negative/],
    [{ price: "100000.01" }, "price", /more than 100000/],
    [{ url: "javascript:alert(1)" }, "url", /http and https/],
    [{ quantity: 21 }, "quantity", /1 to 20/],
  ])("refuse %j by field", async (change, field, message) => {
    const { anna, item } = await family(server)
    const { status, body } = await anna.send(
      "PATCH",
      `/items/${item.id}`,
      change
    )
    expect(status).toBe(400)
    expect(body.fields[field]).toMatch(message)
    expect(await anna.get(`/items/${item.id}`)).toEqual(item)
  })

  test("are tidied, and the currency follows the last item", async () => {
    const { items } = await family(server, [
      {
        title: " Blue\n mug ",
        url: "www.shop.example/mug",
        price: "12.3",
        currency: "EUR",
      },
      { title: "Book" },
    ])
    expect(items).toMatchObject([
      {
        title: "Blue mug",
        url: "https://www.shop.example/mug",
        price: "12.30",
      },
      { currency: "EUR", quantity: 1, priority: "normal", price: null },
    ])
  })
})
