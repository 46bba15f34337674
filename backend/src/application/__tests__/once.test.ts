import { randomUUID } from "node:crypto"
import { LIMITS } from "@wishlist/contract"
import { describe, expect, test } from "vitest"
import { family } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"
import { ROUTES } from "../../interface/routes"

const server = useServer()
const idOf = (body) => body.id ?? body.code ?? body[0].id
const withKey =
  (person, key = randomUUID()) =>
  (path, body) =>
    person.send("POST", path, body, { "idempotency-key": key })

/** Who sends it and where, the table that grows, and two different bodies. */
const CREATIONS = {
  "/lists": ({ anna }) => [
    anna,
    "/lists",
    "lists",
    (title) => ({ title, occasion: "other" }),
  ],
  "/items": ({ anna, list }) => [
    anna,
    "/items",
    "items",
    (title) => ({ title, listId: list.id }),
  ],
  "/lists/:id/items": ({ anna, list }) => [
    anna,
    `/lists/${list.id}/items`,
    "items",
    (title) => [{ title }],
  ],
  "/items/:id/claims": ({ ben, item }) => [
    ben,
    `/items/${item.id}/claims`,
    "claims",
    (text) => ({ qty: text.length }),
  ],
  "/items/:id/comments": ({ ben, item }) => [
    ben,
    `/items/${item.id}/comments`,
    "comments",
    (body) => ({ body }),
  ],
  "/lists/:id/messages": ({ ben, list }) => [
    ben,
    `/lists/${list.id}/messages`,
    "chat_messages",
    (body) => ({ body }),
  ],
  "/groups": ({ anna }) => [anna, "/groups", "groups", (name) => ({ name })],
  "/invites": ({ anna, list }) => [
    anna,
    "/invites",
    "invites",
    (text) => ({ targetType: "list", targetId: list.id, days: text.length }),
  ],
  "/exchanges": ({ anna }) => [
    anna,
    "/exchanges",
    "exchanges",
    (name) => ({ name, budget: "5", currency: "EUR" }),
  ],
}

test("every route that creates takes a key", () => {
  const creating = ROUTES.filter(({ statuses }) => statuses?.includes(201))
  expect(creating.map(({ url }) => url).sort()).toEqual(
    Object.keys(CREATIONS).sort()
  )
})

test.each(Object.keys(CREATIONS))(
  "one key makes one thing on %s",
  async (url) => {
    const [person, path, table, bodyOf] = CREATIONS[url](await family(server))
    const count = async () => (await server.sql(`select from ${table}`)).length
    const before = await count()
    const post = withKey(person)

    const replies = await Promise.all(
      [1, 2, 3].map(() => post(path, bodyOf("A")))
    )
    const id = idOf(replies[0].body)
    expect(replies.map(({ status, body }) => [status, idOf(body)])).toEqual(
      Array(3).fill([201, id])
    )
    expect(await post(path, bodyOf("BB"))).toMatchObject({
      status: 409,
      body: { code: "key_reused", id },
    })
    expect(await count()).toBe(before + 1)
  }
)

describe("a key", () => {
  test("is used up by a success only, for one account and one day", async () => {
    const { anna, ben } = await family(server)
    const [annas, bens] = [withKey(anna, "key"), withKey(ben, "key")]
    expect(
      (await annas("/items", { listId: randomUUID(), title: "A" })).status
    ).toBe(404)
    const first = await annas("/groups", { name: "Family" })
    expect((await annas("/groups", { name: " Family " })).body.id).toBe(
      first.body.id
    )

    const other = await bens("/groups", { name: "Family" })
    await server.sql("update idempotency_keys set expires_at = now()")
    const later = await annas("/groups", { name: "Family" })
    expect(new Set([first, other, later].map(({ body }) => body.id)).size).toBe(
      3
    )
  })

  test("replays under today's policies", async () => {
    const { anna, ben, list, item } = await family(server)
    const requests = [
      [withKey(ben), "/items", { listId: list.id, title: "Kite" }],
      [withKey(ben), `/items/${item.id}/claims`, {}],
      [withKey(ben), `/lists/${list.id}/messages`, { body: "Hello" }],
    ]
    for (const [post, path, body] of requests) await post(path, body)
    await anna.delete(`/lists/${list.id}/members/${ben.id}`)
    for (const [post, path, body] of requests)
      expect((await post(path, body)).status).toBe(404)
  })

  test("keeps a repeated next occasion from lapsing a new reservation", async () => {
    const { anna, ben, list, item } = await family(server)
    const post = withKey(anna)
    await post(`/lists/${list.id}/next`, { occasion: "holiday" })
    await ben.post(`/items/${item.id}/claims`)
    expect(
      (await post(`/lists/${list.id}/next`, { occasion: "holiday" })).status
    ).toBe(200)
    expect(await ben.get("/claims")).toHaveLength(1)
  })
})

describe("many wishes", () => {
  const wishes = (count) =>
    Array.from({ length: count }, (_, n) => ({ title: `Wish ${n}` }))

  test("are saved in order, in one request, up to the list's limit", async () => {
    const { anna, ben, list } = await family(server, [])
    const path = `/lists/${list.id}/items`
    const all = wishes(LIMITS.wishesPerList)
    expect(await anna.post(path, all)).toMatchObject(all)
    expect(await anna.outcome("POST", path, wishes(1))).toBe(
      "409 limit_reached"
    )
    expect(await ben.post(path, wishes(2))).toMatchObject(
      Array(2).fill({ isSuggestion: true })
    )
  })

  test("are all refused when one is bad", async () => {
    const { anna, list } = await family(server, [])
    const path = `/lists/${list.id}/items`
    const { status, body } = await anna.send("POST", path, [
      ...wishes(2),
      { title: "" },
    ])
    expect([status, body.message]).toEqual([400, "Entry 3: Enter a title"])
    expect(
      await anna.outcome("POST", path, wishes(LIMITS.wishesPerList + 1))
    ).toBe("400 invalid_input")
    expect((await anna.get(`/lists/${list.id}`)).items).toEqual([])
  })
})
