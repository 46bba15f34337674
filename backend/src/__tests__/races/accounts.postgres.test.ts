import pg from "pg"
import { expect, inject, test } from "vitest"
import {
  shareList,
  signUp,
  signUpAll,
  startExchange,
  until,
} from "../support/client"
import { createDatabase } from "../support/cluster"
import { startOpenServer } from "../support/open-server"
import { startGroup } from "../two-worlds/world"

const ROUNDS = Number(process.env.RUNS ?? 12)

/** The server tries again after a deadlock, so only PostgreSQL's own count shows one. */
async function deadlocksDuring(work) {
  const url = await createDatabase(inject("clusterUrl"))
  const server = await startOpenServer({ storage: { kind: "postgres", url } })
  await work(server).finally(server.close)

  const client = new pg.Client(url)
  await client.connect()
  const readStatistics = async () =>
    (
      await client.query(
        "select numbackends, deadlocks from pg_stat_database where datname = current_database()"
      )
    ).rows[0]
  // A connection has reported its counts by the time it ends.
  await until(async () => (await readStatistics()).numbackends === 1)
  const { deadlocks } = await readStatistics()
  await client.end()
  return Number(deadlocks)
}

/** Four people in a group and a drawn exchange, each with a list on which the others have given and talked. */
async function tangledFamily(server) {
  const people = await signUpAll(server, "Anna", "Ben", "Clara", "Dan")
  const [anna, ...others] = people
  const group = await startGroup(anna, "Family", others)
  const exchange = await startExchange(anna, others)
  const lists = await Promise.all(
    people.map(async (owner) => {
      const { list, items } = await shareList(
        owner,
        [],
        [{ title: "Glasses", quantity: 9 }, { title: "Mug" }]
      )
      const path = `/lists/${list.id}`
      await owner.put(`${path}/groups/${group.id}`)
      await owner.put(`${exchange.path}/linked-list`, { listId: list.id })
      for (const giver of people.filter((person) => person !== owner)) {
        await giver.post(`/items/${items[0].id}/claims`)
        await giver.post(`${path}/messages`, { body: "Hello" })
      }
      return { id: list.id, path, items: items.map(({ id }) => `/items/${id}`) }
    })
  )
  await anna.post(`${exchange.path}/draw`)
  return { people, group, exchange, lists }
}

function writesOf({ people, group, exchange, lists }, index) {
  const [own, next] = [lists[index], lists[(index + 1) % lists.length]]
  const neighbour = people[(index + 2) % people.length]
  return [
    ["PATCH", "/me", { displayName: `New ${index}` }],
    ["POST", `${next.items[1]}/claims`],
    ["PATCH", own.items[0], { title: "Cups" }],
    ["POST", "/notifications/read"],
    ["POST", `${next.items[0]}/comments`, { body: "Halves?" }],
    ["POST", "/lists", { title: "Another", occasion: "other" }],
    ["PATCH", "/me", { notifyGifts: false }],
    ["POST", `${own.path}/next`, { occasion: "other" }],
    ["POST", "/items", { listId: next.id, title: "Scarf", reserve: true }],
    ["PATCH", `${own.path}/members/${neighbour.id}`, { role: "owner" }],
    ["POST", "/invites", { targetType: "list", targetId: own.id }],
    ["POST", `${exchange.path}/reset`],
    ["PUT", `${exchange.path}/linked-list`, { listId: null }],
    ["DELETE", `${group.path}/members/${people[index].id}`],
    ["POST", `/invites/${group.code}/join`],
    ["POST", "/groups", { name: "Another" }],
    ["POST", "/exchanges", { name: "Another", budget: "5", currency: "EUR" }],
    ["DELETE", own.path],
  ].map((request) => [people[index], ...request])
}

async function expectNoFault(requests) {
  const outcomes = await Promise.all(
    requests.map(
      async ([person, method, path, body]) =>
        `${await person.outcome(method, path, body)}: ${method} ${path}`
    )
  )
  expect(outcomes.filter((outcome) => outcome.startsWith("5"))).toEqual([])
}

test("renames and account deletions among other writes never deadlock or fail with a 5xx", async () => {
  const deadlocks = await deadlocksDuring(async (server) => {
    for (let round = 0; round < ROUNDS; round++) {
      const family = await tangledFamily(server)
      const { people } = family
      const writes = people.flatMap((_, index) => writesOf(family, index))
      // A stride that shares no factor with their number visits each once, in another order each round.
      const stride = [5, 7, 11, 13, 17, 19, 23][round % 7]
      const requests = writes.map(
        (_, n) => writes[(n * stride + round) % writes.length]
      )
      const leavers = [round, round + 1].map((n) => people[n % people.length])
      leavers.forEach((leaver, n) =>
        requests.splice(2 + round * 2 + 20 * n, 0, [leaver, "DELETE", "/me"])
      )
      // The first request of a day also renews its session, and by then mail is due.
      await server.sql(`
        update sessions set expires_at = expires_at - interval '2 days';
        update notifications set created_at = created_at - interval '2 days'`)
      await Promise.all([expectNoFault(requests), server.mailNotices()])
      for (const leaver of leavers)
        expect(await leaver.outcome("GET", "/me")).toBe("401 signed_out")
    }
  })
  expect(deadlocks).toBe(0)
})

test("nor does a change to an account that is being deleted", async () => {
  const deadlocks = await deadlocksDuring(async (server) => {
    for (let round = 0; round < 3 * ROUNDS; round++) {
      const person = await signUp(server, "Anna")
      const requests = [
        [person, "PATCH", "/me", { displayName: "Anne" }],
        [person, "PATCH", "/me", { notifyMail: false }],
        [person, "POST", "/lists", { title: "Birthday", occasion: "other" }],
      ]
      requests.splice(round % 4, 0, [person, "DELETE", "/me"])
      await expectNoFault(requests)
      expect(await person.outcome("GET", "/me")).toBe("401 signed_out")
    }
  })
  expect(deadlocks).toBe(0)
})
