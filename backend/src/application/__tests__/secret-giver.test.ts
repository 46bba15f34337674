import { describe, expect, test } from "vitest"
import {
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
const SECRET = { id: null, displayName: "Secret giver" }

/** Sam has drawn Anna. Olga organizes, and is on the roster of Anna's list. */
async function drawn({ isSamOnRoster = false, beforeDraw } = {}) {
  const [olga, ben, sam, anna] = await signUpAll(
    server,
    "Olga",
    "Ben",
    "Sam",
    "Anna"
  )
  const shared = await shareList(anna, isSamOnRoster ? [olga, sam] : [olga])
  const exchange = await startExchange(olga, [ben, sam, anna])
  await anna.put(`${exchange.path}/linked-list`, { listId: shared.list.id })
  await olga.put(
    `${exchange.path}/exclusions`,
    onlyInOrder([olga, ben, sam, anna])
  )
  const world = {
    olga,
    ben,
    sam,
    anna,
    exchange,
    path: `/lists/${shared.list.id}`,
    ...shared,
  }
  await beforeDraw?.(world)
  await olga.post(`${exchange.path}/draw`)
  return world
}

async function doEverything({ sam, list, item, path }) {
  const claim = await sam.post(`/items/${item.id}/claims`, {
    status: "purchased",
  })
  await sam.post("/items", { listId: list.id, title: "Scarf" })
  await sam.post(`/items/${item.id}/comments`, { body: "Which colour?" })
  await sam.post(`${path}/messages`, { body: "Hello" })
  return claim
}

async function bylines(viewer, { item, path }) {
  const [wish, suggestion] = (await viewer.get(path)).items
  return {
    claim: wish.claims[0]?.giver,
    suggestion: suggestion.suggestedBy,
    comment: (await viewer.get(`/items/${item.id}/comments`))[0].author,
    chat: (await viewer.get(`${path}/messages`))[0].author,
  }
}

test("the assignment opens the list without a seat on its roster", async () => {
  const { sam, ben, anna, exchange, list, path } = await drawn()
  expect(await sam.get(`${exchange.path}/assignment`)).toEqual({
    receiver: { id: anna.id, displayName: "Anna" },
    listId: list.id,
    isListShared: false,
  })
  expect(await sam.get(path)).toMatchObject({
    role: "participant",
    isOnRoster: false,
    exchange: { budget: "30.00" },
  })
  expect(await sam.get("/lists")).toEqual([])
  expect(await anna.get(`${path}/members`)).toHaveLength(2)
  expect(await ben.outcome("GET", path)).toBe("404 not_found")
  expect(await sam.outcome("POST", `${exchange.path}/nudge`)).toBe(
    "409 nothing_to_nudge"
  )
})

test("only one's own list can be linked", async () => {
  const { olga, ben, exchange, list } = await drawn()
  expect(
    await olga.outcome("PUT", `${exchange.path}/linked-list`, {
      listId: list.id,
    })
  ).toBe("403 owner_only")
  expect(
    await ben.outcome("PUT", `${exchange.path}/linked-list`, {
      listId: list.id,
    })
  ).toBe("404 not_found")
})

test("someone also on the roster gives in secret and talks by name", async () => {
  const world = await drawn({ isSamOnRoster: true })
  await doEverything(world)
  const sam = { id: world.sam.id, displayName: "Sam" }
  expect(await bylines(world.olga, world)).toEqual({
    claim: SECRET,
    suggestion: SECRET,
    comment: sam,
    chat: sam,
  })

  // Claims that outlasted the seat would tell that the draw keeps the list open.
  await world.anna.delete(`${world.path}/members/${sam.id}`)
  expect(await world.sam.get(world.path)).toMatchObject({
    isOnRoster: false,
    items: [{ claims: [], mayBeBought: true, hasLapsed: true }, {}],
  })
})

test("every member gives in secret on a linked list, and nobody else does", async () => {
  const { olga, anna, item, list, path } = await drawn()
  const guest = await signUp(server, "Guest")
  await invite(anna, "list", list.id, [guest])
  await olga.post(`/items/${item.id}/claims`)
  await guest.post("/items", { listId: list.id, title: "Scarf" })

  const forGuest = await guest.get(path)
  expect(forGuest).toMatchObject({
    isLinked: true,
    isSecretGiver: false,
    items: [{ claims: [{ giver: SECRET }] }, { suggestedBy: { id: guest.id } }],
  })
  expect(JSON.stringify(forGuest)).not.toContain(olga.id)
  expect(await olga.get(path)).toMatchObject({
    isSecretGiver: true,
    exchange: null,
  })
})

test("a claim made before the draw keeps its name, in the history too", async () => {
  const { sam, olga, item } = await drawn({
    isSamOnRoster: true,
    beforeDraw: (world) => world.sam.post(`/items/${world.item.id}/claims`),
  })
  await sam.post(`/items/${item.id}/claims`, { status: "purchased" })
  const { history } = await olga.get(`/items/${item.id}`)
  expect(history.map(({ giver }) => giver.displayName)).toEqual(["Sam", "Sam"])
})

test("nothing that the organizer, the receiver or another giver gets says who drew whom", async () => {
  const lines = new Map()
  const world = await drawn({
    async beforeDraw({ olga, anna, ben, exchange, list, item }) {
      for (const person of [olga, anna, ben]) {
        const line = await listen(
          person,
          `exchange:${exchange.id}`,
          `inbox:${person.id}`
        )
        for (const topic of [`list:${list.id}`, `item:${item.id}`])
          await line.subscribe(topic)
        lines.set(person, line)
      }
    },
  })
  const { olga, anna, ben, sam, exchange, list, item, path } = world
  await doEverything(world)
  await server.settle()
  expect(await bylines(olga, world)).toEqual({
    claim: SECRET,
    suggestion: SECRET,
    comment: SECRET,
    chat: SECRET,
  })

  const tables = await server.sql(
    "select tablename from pg_tables where schemaname = 'public' and has_table_privilege('wishlist_caller', tablename, 'select')"
  )
  for (const [person, line] of lines) {
    const paths = [
      "/lists",
      "/claims",
      "/notifications",
      "/exchanges",
      path,
      `${path}/members`,
      `${path}/messages`,
      `/items/${item.id}`,
      `/items/${item.id}/comments`,
    ]
    const seen = [await line.drain()]
    for (const url of paths) seen.push(await person.send("GET", url))
    // The member list and the organizer's own exclusions name everyone, and say nothing of the draw.
    for (const { tablename } of tables) {
      if (["exchange_members", "exclusions", "assignments"].includes(tablename))
        continue
      seen.push(await server.sqlAs(person, `select * from ${tablename}`))
    }
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`"Sam"|${sam.id}`))
    expect(
      await server.sqlAs(person, "select giver_id from assignments")
    ).toEqual([{ giver_id: person.id }])
  }
  expect({ ...(await olga.get(exchange.path)), isOrganizer: false }).toEqual(
    await ben.get(exchange.path)
  )
  expect(JSON.stringify(await olga.get(exchange.path))).not.toContain(list.id)
  expect(await server.sqlAs(olga, "select * from linked_lists")).toEqual([])
  expect(await server.sqlAs(anna, "select * from aliases")).toEqual([])
})

describe.each([
  ["a reset", ({ olga, exchange }) => olga.post(`${exchange.path}/reset`)],
  [
    "a relink",
    ({ anna, exchange }) =>
      anna.put(`${exchange.path}/linked-list`, { listId: null }),
  ],
  [
    "the organizer's deletion",
    async (world) => {
      await invite(world.anna, "list", world.list.id, [world.ben])
      await world.olga.delete("/me")
      world.olga = world.ben
    },
  ],
])("%s", (_name, end) => {
  test("ends access at once, and the claims go as a leaver's do", async () => {
    const world = await drawn()
    await doEverything(world)
    const line = await listen(world.sam, `list:${world.list.id}`)
    await end(world)

    expect(await line.take("denied")).toEqual({
      type: "denied",
      topic: `list:${world.list.id}`,
    })
    expect(await world.sam.outcome("GET", world.path)).toBe("404 not_found")
    expect((await world.olga.get(world.path)).items[0]).toMatchObject({
      claims: [],
      mayBeBought: true,
    })
    expect(await bylines(world.olga, world)).toEqual({
      suggestion: SECRET,
      comment: SECRET,
      chat: SECRET,
    })
  })

  test("leaves the claims of someone on the roster, until they leave", async () => {
    const world = await drawn({ isSamOnRoster: true })
    await doEverything(world)
    await end(world)
    expect((await bylines(world.olga, world)).claim).toEqual(SECRET)
    await world.sam.delete(`${world.path}/members/${world.sam.id}`)
    expect((await bylines(world.olga, world)).claim).toBeUndefined()
  })
})

test("linking the same list again changes nothing", async () => {
  const world = await drawn()
  await doEverything(world)
  await world.anna.put(`${world.exchange.path}/linked-list`, {
    listId: world.list.id,
  })
  expect(await world.sam.get("/claims")).toHaveLength(1)
})

test("closing ends access, and the giver can still change their claims", async () => {
  const world = await drawn()
  const { olga, sam, anna, exchange, item, path } = world
  const claim = await doEverything(world)
  await olga.post(`${exchange.path}/close`)

  expect(await sam.outcome("GET", path)).toBe("404 not_found")
  expect(await sam.outcome("GET", `/items/${item.id}`)).toBe("404 not_found")
  expect(await sam.get(`${exchange.path}/assignment`)).toMatchObject({
    receiver: { id: anna.id },
    listId: null,
  })
  expect(await sam.get("/claims")).toMatchObject([
    { id: claim.id, list: { canOpen: false } },
  ])
  expect(
    await sam.patch(`/claims/${claim.id}`, { status: "reserved" })
  ).toMatchObject({ giver: SECRET, isMine: true })
  expect((await olga.get(path)).items[0].claims).toMatchObject([
    { status: "reserved" },
  ])
  expect(await sam.outcome("DELETE", `/claims/${claim.id}`)).toBe("204")
})

test("the label outlives the giver's account", async () => {
  const world = await drawn()
  await doEverything(world)
  await world.sam.delete("/me")
  expect(await bylines(world.olga, world)).toEqual({
    suggestion: SECRET,
    comment: SECRET,
    chat: SECRET,
  })
})
