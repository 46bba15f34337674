import { describe, expect, test } from "vitest"
import {
  family,
  invite,
  listen,
  onlyInOrder,
  shareList,
  signUp,
  signUpAll,
  startExchange,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const seat = (list, person) => `/lists/${list.id}/members/${person.id}`

async function kept() {
  const [maria, ben, clara] = await signUpAll(server, "Maria", "Ben", "Clara")
  const shared = await shareList(maria, [ben, clara], undefined, {
    forName: "Lily",
  })
  return { maria, ben, clara, path: `/lists/${shared.list.id}`, ...shared }
}

/** Anna made the list, and Ben owns it with her. */
async function joint(before = async (_world) => {}) {
  const world = await family(server)
  await before(world)
  await world.anna.patch(seat(world.list, world.ben), { role: "owner" })
  return { ...world, path: `/lists/${world.list.id}` }
}

describe("a list for someone else", () => {
  test("is edited and given on by its keeper", async () => {
    const { maria, ben, list, item, path } = await kept()
    await ben.post("/items", { listId: list.id, title: "Kite" })
    await maria.post("/items", {
      listId: list.id,
      title: "Ball",
      reserve: true,
    })
    await ben.post(`/items/${item.id}/claims`)
    await maria.post(`${path}/messages`, { body: "She loves red" })

    expect(await maria.get(path)).toMatchObject({
      role: "keeper",
      forName: "Lily",
      holders: [{ displayName: "Maria" }],
      items: [
        { title: "Mug", claims: [{ giver: { id: ben.id } }] },
        { title: "Ball", isSuggestion: false, claims: [{ isMine: true }] },
        { title: "Kite", isSuggestion: true },
      ],
    })
    expect(await maria.get("/lists")).toMatchObject([
      { role: "keeper", itemCount: 3, takenCount: 2, hasMyGift: true },
    ])
  })

  test("stays one, has no owners, and cannot be linked", async () => {
    const { maria, ben, list, path } = await kept()
    expect(await maria.patch(path, { forName: null })).toMatchObject({
      forName: "Lily",
    })
    expect(
      await maria.outcome("PATCH", seat(list, ben), { role: "owner" })
    ).toBe("400 invalid_input")
    const exchange = await startExchange(maria, [])
    expect(
      await maria.outcome("PUT", `${exchange.path}/linked-list`, {
        listId: list.id,
      })
    ).toBe("409 kept_list")
  })

  test("leaves a new co-keeper their claims, and others' suggestions alone", async () => {
    const { maria, ben, clara, list, item } = await kept()
    await ben.post(`/items/${item.id}/claims`)
    const kite = await clara.post("/items", { listId: list.id, title: "Kite" })
    await maria.patch(seat(list, ben), { role: "keeper" })

    expect(await ben.patch(`/items/${item.id}`, { note: "Red" })).toMatchObject(
      {
        claims: [{ isMine: true }],
      }
    )
    expect(await ben.outcome("DELETE", `/items/${kite.id}`)).toBe(
      "403 author_only"
    )
    expect((await ben.get("/notifications"))[0].kind).toBe("made_keeper")
  })
})

describe("a new co-owner", () => {
  test("loses what they had as a giver, and gets one fixed entry", async () => {
    let line, suggestion
    const { ben, clara, item, path } = await joint(
      async ({ ben, clara, list, item }) => {
        await ben.post(`/items/${item.id}/claims`, { status: "purchased" })
        suggestion = await clara.post("/items", {
          listId: list.id,
          title: "Hat",
        })
        await clara.post(`/items/${item.id}/comments`, { body: "Thanks" })
        await server.settle()
        line = await listen(ben, `list:${list.id}`, `item:${suggestion.id}`)
      }
    )
    await clara.post(`/items/${item.id}/claims`)
    await server.settle()

    expect(await line.drain()).toMatchObject([
      { type: "denied", topic: `item:${suggestion.id}` },
      { type: "list.changed" },
    ])
    const { role, items } = await ben.get(path)
    expect([role, items.length, "claims" in items[0]]).toEqual([
      "owner",
      1,
      false,
    ])
    expect(await ben.get("/notifications")).toMatchObject([
      { kind: "made_owner" },
    ])
    expect(await ben.get("/claims")).toEqual([])
    expect((await clara.get(path)).items[0].mayBeBought).toBe(true)
  })

  test("edits every wish and shares, and leaves the rest to the maker", async () => {
    const { anna, ben, clara, list, item, code, path } = await joint()
    await ben.patch(`/items/${item.id}`, { title: "Cup" })
    const own = await ben.post("/items", { listId: list.id, title: "Pan" })
    await anna.put(`${path}/order`, { itemIds: [own.id, item.id] })
    await ben.delete(`/invites/${code}`)
    expect((await clara.get(path)).items).toMatchObject([
      { title: "Pan", isSuggestion: false },
      { title: "Cup" },
    ])

    expect([
      await ben.outcome("DELETE", path),
      await ben.outcome("PATCH", seat(list, clara), { role: "owner" }),
      await ben.outcome("DELETE", seat(list, anna)),
      await anna.outcome("DELETE", seat(list, anna)),
      await clara.outcome("PATCH", seat(list, clara), { role: "owner" }),
      await ben.outcome("DELETE", seat(list, clara)),
    ]).toEqual([
      ...Array(3).fill("403 maker_only"),
      "403 owner_cannot_leave",
      "403 owner_only",
      "204",
    ])
  })

  test("is one of at most four", async () => {
    const { anna, clara, list } = await joint()
    const [dora, emil] = await signUpAll(server, "Dora", "Emil")
    await invite(anna, "list", list.id, [dora, emil])
    const outcomes = []
    for (const person of [clara, dora, dora, emil])
      outcomes.push(
        await anna.outcome("PATCH", seat(list, person), { role: "owner" })
      )
    expect(outcomes).toEqual(["200", "200", "200", "409 limit_reached"])
  })

  test("stays blind when they draw the other owner", async () => {
    const { anna, ben, clara, list, item, path } = await joint()
    const exchange = await startExchange(clara, [ben, anna])
    await anna.put(`${exchange.path}/linked-list`, { listId: list.id })
    await clara.put(
      `${exchange.path}/exclusions`,
      onlyInOrder([clara, ben, anna])
    )
    await clara.post(`${exchange.path}/draw`)

    expect(await ben.get(`${exchange.path}/assignment`)).toMatchObject({
      listId: list.id,
      isListShared: true,
    })
    expect(await ben.outcome("POST", `/items/${item.id}/claims`)).toBe(
      "403 givers_only"
    )

    await ben.delete(seat(list, ben))
    expect(await ben.get(`${exchange.path}/assignment`)).toMatchObject({
      listId: null,
      isListShared: true,
    })
    expect(await ben.outcome("GET", path)).toBe("404 not_found")
  })

  test("is never a giver again, and their links go with them", async () => {
    const { anna, ben, list, path } = await joint()
    const exchange = await startExchange(ben, [])
    await ben.put(`${exchange.path}/linked-list`, { listId: list.id })
    await anna.delete(seat(list, ben))
    expect((await ben.get(exchange.path)).linkedListId).toBeNull()

    const code = await invite(anna, "list", list.id, [])
    expect(await ben.outcome("POST", `/invites/${code}/join`)).toBe(
      "403 never_a_giver"
    )
    const group = await anna.post("/groups", { name: "Family" })
    await anna.put(`${path}/groups/${group.id}`)
    await invite(anna, "group", group.id, [ben])
    expect(await ben.get("/access")).toEqual([])
  })
})

test("a joint list passes to the longest-standing co-owner, with its claims and invites", async () => {
  const { anna, ben, clara, list, item, code } = await family(server)
  const path = `/lists/${list.id}`
  await anna.patch(seat(list, clara), { role: "owner" })
  await anna.patch(seat(list, ben), { role: "owner" })
  const dora = await signUp(server, "Dora")
  await dora.post(`/invites/${code}/join`)
  await dora.post(`/items/${item.id}/claims`)
  await anna.delete("/me")

  expect(await dora.get(path)).toMatchObject({
    owner: { id: clara.id },
    holders: [{ id: clara.id }, { id: ben.id }],
    items: [{ claims: [{ isMine: true }] }],
  })
  expect((await dora.get(`/invites/${code}`)).ownerName).toBe("Clara")
  expect(await clara.outcome("DELETE", path)).toBe("204")
})
