import { randomUUID } from "node:crypto"
import { giverItemDetailSchema, LIMITS } from "@wishlist/contract"
import { describe, expect, test } from "vitest"
import {
  family,
  invite,
  listen,
  openSocket,
  signUp,
  signUpAll,
  until,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer({ env: { RATE_LIMIT_SCALE: "1" } })

describe("events", () => {
  test("carry the item as each giver would read it, and nothing goes to the owner", async () => {
    const { anna, ben, clara, list, item } = await family(server)
    const topic = `list:${list.id}`
    const [annas, bens, claras] = await Promise.all(
      [anna, ben, clara].map((person) => listen(person, topic))
    )
    await ben.post(`/items/${item.id}/claims`)

    for (const [giver, line] of [
      [ben, bens],
      [clara, claras],
    ]) {
      const event = await line.take("claim.changed")
      const read = await giver.get(`/items/${item.id}`)
      expect(event).toEqual({
        type: "claim.changed",
        topic,
        listId: list.id,
        itemId: item.id,
        item: read,
      })
      expect(giverItemDetailSchema.parse(read)).toEqual(read)
    }
    await server.settle()
    expect(await annas.drain()).toEqual([])
  })

  test("go to their own topics", async () => {
    const { ben, clara, list, item } = await family(server)
    const line = await listen(
      clara,
      `list:${list.id}`,
      `item:${item.id}`,
      `inbox:${clara.id}`
    )
    await ben.post(`/items/${item.id}/comments`, { body: "Halves?" })
    expect(await line.take("comment.added")).toMatchObject({
      topic: `item:${item.id}`,
      message: { isMine: false },
    })
    for (const topic of [`list:${list.id}`, `item:${item.id}`]) {
      expect(await line.take("item.changed")).toMatchObject({
        topic,
        item: { commentCount: 1 },
      })
    }
    expect(await line.take("notification.added")).toMatchObject({
      notification: { kind: "comment_added" },
    })
    await ben.post(`/lists/${list.id}/messages`, { body: "Hello" })
    expect(await line.take("chat.message")).toMatchObject({
      topic: `list:${list.id}`,
      message: { body: "Hello" },
    })
    await line.take("notification.added")

    line.send({ type: "unsubscribe", topic: `list:${list.id}` })
    await line.drain()
    await ben.post(`/items/${item.id}/claims`)
    await server.settle()
    expect(await line.drain()).toMatchObject([
      { type: "claim.changed", topic: `item:${item.id}` },
    ])
  })

  test("show a removed item to its claimants and take it from the rest", async () => {
    const { anna, ben, clara, item } = await family(server)
    await ben.post(`/items/${item.id}/claims`)
    await server.settle()
    const topic = `item:${item.id}`
    const [bens, claras] = await Promise.all(
      [ben, clara].map((person) => listen(person, topic))
    )
    await anna.delete(`/items/${item.id}`)
    await ben.post(`/items/${item.id}/comments`, { body: "Oh no" })
    await server.settle()
    expect(await bens.drain()).toMatchObject([
      { item: { isRemoved: true } },
      { type: "comment.added" },
      { item: { commentCount: 1 } },
    ])
    expect(await claras.drain()).toMatchObject([
      { type: "item.changed", item: null },
      { type: "denied", topic },
    ])
  })

  test("reach many givers with a few reads", async () => {
    const { anna, ben, list, item } = await family(server)
    const guests = await signUpAll(
      server,
      ...Array.from({ length: 12 }, (_, n) => `Guest ${n}`)
    )
    await invite(anna, "list", list.id, guests)
    await ben.post(`/items/${item.id}/claims`)
    const [{ groups }] = await server.sql(
      `select count(*)::int as groups from audiences($1, $2, true, null,
         array(select s.id from sessions s join list_members m using (profile_id) where m.list_id = $1))`,
      [list.id, item.id]
    )
    // The owner, Ben, and everyone else.
    expect(groups).toBe(3)
  })
})

describe("a subscription", () => {
  test("is denied alike for what is hidden, unknown or malformed", async () => {
    const { anna, ben, list } = await family(server)
    const suggestion = await ben.post("/items", {
      listId: list.id,
      title: "Scarf",
    })
    const line = await listen(anna)
    for (const topic of [
      `item:${suggestion.id}`,
      `item:${randomUUID()}`,
      `inbox:${ben.id}`,
      "list:1",
      "",
      "\0",
    ]) {
      expect(await line.subscribe(topic)).toBe("denied")
    }
  })

  test("ends with the access that allowed it", async () => {
    const { anna, ben, clara, list, item } = await family(server)
    const line = await listen(ben, `list:${list.id}`, `item:${item.id}`)
    await anna.delete(`/lists/${list.id}/members/${ben.id}`)
    await clara.post(`/items/${item.id}/claims`)
    await server.settle()
    expect((await line.drain()).map(({ type }) => type)).toEqual([
      "denied",
      "denied",
    ])
  })

  test("is one of at most 100", async () => {
    const { anna, items } = await family(
      server,
      Array(LIMITS.subscriptionsPerSocket + 1).fill({ title: "Mug" })
    )
    const line = await listen(
      anna,
      ...items.slice(1).map(({ id }) => `item:${id}`)
    )
    expect(await line.subscribe(`item:${items[0].id}`)).toBe("denied")
  })
})

describe("a socket is closed", () => {
  test.each([
    { type: "auth", token: "wrong" },
    { type: "subscribe", topic: "list:1" },
  ])("with 4401 after a first frame of %j", async (frame) => {
    const line = await openSocket(server.url)
    line.send(frame)
    expect(await line.closed).toBe(4401)
  })

  test.each([
    ["a frame that is not JSON", ["{"], 4400],
    ["a frame that is too large", ["x".repeat(LIMITS.frameBytes + 1)], 1009],
    ["a flood", Array(700).fill('{"type":"ping"}'), 4429],
  ])("after %s", async (_name, frames, code) => {
    const line = await listen(await signUp(server, "Anna"))
    for (const frame of frames) line.socket.send(frame)
    expect(await line.closed).toBe(code)
  })

  test("when its account has too many", async () => {
    const anna = await signUp(server, "Anna")
    for (let n = 0; n < LIMITS.socketsPerAccount; n++) await listen(anna)
    const line = await openSocket(server.url)
    line.send({ type: "auth", token: anna.token })
    expect(await line.closed).toBe(4429)
  })

  test("when it stops reading", async () => {
    const { anna, ben, list, item } = await family(server)
    await anna.patch(`/items/${item.id}`, { note: "🎁".repeat(1000) })
    const line = await listen(ben, `list:${list.id}`, `item:${item.id}`)
    line.socket.pause()
    await until(async () => {
      for (let n = 0; n < 100; n++) {
        server.hub.announce({
          type: "item.changed",
          scope: list.id,
          subject: item.id,
          isHidden: false,
          onlyFor: null,
        })
      }
      await server.settle()
      return server.hub.socketsOf(ben.id).length === 0
    }, 90_000)
    expect(await anna.outcome("GET", "/healthz")).toBe("200")
  })
})
