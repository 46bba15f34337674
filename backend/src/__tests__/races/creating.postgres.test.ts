import { LIMITS } from "@wishlist/contract"
import { afterAll, beforeAll, expect, inject, test } from "vitest"
import { clientFor, family, signUp } from "../support/client"
import { createDatabase } from "../support/cluster"
import { startOpenServer } from "../support/open-server"
import { cleanUp, spawnServer } from "../support/process"

const NEW_LIST = { title: "Birthday", occasion: "birthday" }
let server, otherProcess

beforeAll(async () => {
  const url = await createDatabase(inject("clusterUrl"))
  server = await startOpenServer({ storage: { kind: "postgres", url } })
  otherProcess = await spawnServer({
    DATABASE_URL: url,
    PUBLIC_URL: server.url,
  })
})
afterAll(() => cleanUp().then(server.close))

/** Sends the person's requests at once, to each of the two processes in turn. */
function atOnce(person, count, requestOf) {
  const clients = [person, clientFor(otherProcess.url, person.token)]
  return Promise.all(
    Array.from({ length: count }, (_, n) =>
      clients[n % 2].send("POST", ...requestOf(n))
    )
  )
}

const statuses = (replies) => replies.map(({ status }) => status).sort()
const countOf = async (table) =>
  (await server.sql(`select from ${table}`)).length

test("parallel creates stop at the cap of lists", async () => {
  const anna = await signUp(server, "Anna")
  await server.sqlAs(
    anna,
    "select create_list('Earlier', 'other', null, null, null) from generate_series(1, $1)",
    [LIMITS.listsPerOwner - 5]
  )
  const replies = await atOnce(anna, 20, () => ["/lists", NEW_LIST])
  expect(statuses(replies)).toEqual([
    ...Array(5).fill(201),
    ...Array(15).fill(409),
  ])
  expect(await anna.get("/lists")).toHaveLength(LIMITS.listsPerOwner)
})

test("one Idempotency-Key at the same moment, on two processes, makes one thing", async () => {
  for (let round = 0; round < 5; round++) {
    const { anna, ben, list, item } = await family(server)
    const creations = [
      [anna, "lists", "/lists", NEW_LIST],
      [anna, "items", "/items", { listId: list.id, title: "Scarf" }],
      [anna, "items", `/lists/${list.id}/items`, [{ title: "Hat" }]],
      [anna, "groups", "/groups", { name: "Family" }],
      [anna, "invites", "/invites", { targetType: "list", targetId: list.id }],
      [
        anna,
        "exchanges",
        "/exchanges",
        { name: "Winter", budget: "5", currency: "EUR" },
      ],
      [ben, "claims", `/items/${item.id}/claims`, {}],
      [ben, "comments", `/items/${item.id}/comments`, { body: "Halves?" }],
      [ben, "chat_messages", `/lists/${list.id}/messages`, { body: "Hello" }],
    ]
    for (const [n, [person, table, path, body]] of creations.entries()) {
      const before = await countOf(table)
      const replies = await atOnce(person, 6, () => [
        path,
        body,
        { "idempotency-key": `key-${n}` },
      ])
      for (const { status, body } of replies)
        expect([status, body], path).toEqual([201, replies[0].body])
      expect(await countOf(table), path).toBe(before + 1)
    }
  }
})

test("of several bodies under one key, one is saved and the others get its id", async () => {
  const anna = await signUp(server, "Anna")
  const replies = await atOnce(anna, 6, (n) => [
    "/lists",
    { ...NEW_LIST, title: `List ${n}` },
    { "idempotency-key": "key" },
  ])
  const lists = await anna.get("/lists")
  expect(statuses(replies)).toEqual([201, ...Array(5).fill(409)])
  expect([...new Set(replies.map(({ body }) => body.id))]).toEqual(
    lists.map(({ id }) => id)
  )
})
