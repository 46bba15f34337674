import { beforeAll, expect, test } from "vitest"
import { shareList, signUp, signUpAll, startExchange } from "../support/client"
import { useServer } from "../support/server"

// PGlite has one connection, so only a PostgreSQL server can show a race.
const server = useServer()
let owner, givers, list

const count = (outcomes, outcome) =>
  outcomes.filter((other) => other === outcome).length
const newItem = (quantity) =>
  owner.post("/items", { listId: list.id, title: "Prize", quantity })
const claimed = async (item) =>
  (await givers[0].get(`/items/${item.id}`)).claims.reduce(
    (sum, { qty }) => sum + qty,
    0
  )

beforeAll(async () => {
  owner = await signUp(server, "Anna")
  givers = await signUpAll(
    server,
    ...Array.from({ length: 20 }, (_, n) => `Giver ${n}`)
  )
  list = (await shareList(owner, givers)).list
})

test("20 givers racing for one item have exactly one winner, 200 times", async () => {
  for (let round = 0; round < 200; round++) {
    const item = await newItem(1)
    const outcomes = await Promise.all(
      givers.map((giver) => giver.outcome("POST", `/items/${item.id}/claims`))
    )
    expect([
      count(outcomes, "201"),
      count(outcomes, "409 already_reserved"),
      await claimed(item),
    ]).toEqual([1, 19, 1])
  }
})

test("claims raised at once never exceed the quantity", async () => {
  for (let round = 0; round < 50; round++) {
    const item = await newItem(14)
    const claims = await Promise.all(
      givers.slice(0, 10).map((giver) => giver.post(`/items/${item.id}/claims`))
    )
    await Promise.all(
      claims.map(({ id }, n) =>
        n % 2
          ? givers[n].send("PATCH", `/claims/${id}`, { qty: 3 })
          : givers[n].send("POST", `/items/${item.id}/claims`, { qty: 3 })
      )
    )
    expect(await claimed(item)).toBe(14)
  }
})

test("a double tap takes one unit", async () => {
  for (let round = 0; round < 20; round++) {
    const item = await newItem(5)
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => givers[0].outcome("POST", `/items/${item.id}/claims`))
    )
    expect([outcomes.sort(), await claimed(item)]).toEqual([
      ["200", "200", "201"],
      1,
    ])
  }
})

test("a giver who is removed while reserving keeps no claim", async () => {
  for (let round = 0; round < 40; round++) {
    const shared = await shareList(owner, givers.slice(0, 2))
    await Promise.all([
      owner.delete(`/lists/${shared.list.id}/members/${givers[1].id}`),
      givers[1].send("POST", `/items/${shared.item.id}/claims`),
    ])
    expect(await claimed(shared.item)).toBe(0)
  }
})

test("a list deleted under its givers' writes fails none of them with a 5xx", async () => {
  for (let round = 0; round < 20; round++) {
    const { list, item } = await shareList(owner, givers.slice(0, 4))
    const replies = await Promise.all([
      givers[0].send("POST", `/items/${item.id}/claims`),
      givers[1].send("POST", "/items", { listId: list.id, title: "Scarf" }),
      owner.send("DELETE", `/lists/${list.id}`),
      givers[2].send("POST", `/items/${item.id}/comments`, { body: "Hello" }),
      givers[3].send("POST", `/lists/${list.id}/messages`, { body: "Hello" }),
    ])
    expect(replies[2].status).toBe(204)
    for (const { status } of replies) expect([201, 204, 404]).toContain(status)
  }
})

test("two draws at once leave one set of assignments", async () => {
  const { id, path } = await startExchange(owner, givers)
  for (let round = 0; round < 20; round++) {
    const outcomes = await Promise.all(
      [1, 2].map(() => owner.outcome("POST", `${path}/draw`))
    )
    expect(outcomes.sort()).toEqual(["200", "409 exchange_drawn"])
    expect(
      await server.sql("select from assignments where exchange_id = $1", [id])
    ).toHaveLength(21)
    await owner.post(`${path}/reset`)
  }
})
