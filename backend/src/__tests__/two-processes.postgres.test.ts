import { afterAll, beforeAll, expect, test } from "vitest"
import { clientFor, family, listen, until } from "./support/client"
import { createDatabase, startCluster } from "./support/cluster"
import { cleanUp, spawnServer } from "./support/process"

let cluster, env, first, second
const onSecond = (person) => ({
  ...person,
  ...clientFor(second.url, person.token),
})

beforeAll(async () => {
  cluster = await startCluster()
  env = { DATABASE_URL: await createDatabase(cluster.url) }
  const neighbour = { DATABASE_URL: await createDatabase(cluster.url) }
  // At once, so that all try to migrate, and to make the cluster's roles.
  ;[first, second] = await Promise.all(
    [env, env, neighbour].map((each) => spawnServer(each))
  )
})
afterAll(() => cleanUp().then(cluster.remove))

test("events cross between processes, and a race across them has one winner", async () => {
  const { ben, clara, list, items } = await family(
    first,
    Array(20).fill({ title: "Prize" })
  )
  const line = await listen(onSecond(clara), `list:${list.id}`)
  for (const { id } of items) {
    const outcomes = await Promise.all(
      [ben, onSecond(clara)].map((giver) =>
        giver.outcome("POST", `/items/${id}/claims`)
      )
    )
    expect(outcomes.sort()).toEqual(["201", "409 already_reserved"])
    expect(await line.take("claim.changed")).toMatchObject({
      itemId: id,
      item: { claims: [{ qty: 1 }] },
    })
  }
})

test("a removed member's socket on the other process goes silent", async () => {
  const { anna, ben, clara, list, item } = await family(first)
  const [removed, witness] = await Promise.all(
    [ben, clara].map((giver) => listen(onSecond(giver), `list:${list.id}`))
  )
  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  await clara.post(`/items/${item.id}/claims`)
  await witness.take("claim.changed")
  expect(await removed.drain()).toEqual([
    { type: "denied", topic: `list:${list.id}` },
  ])
})

test("sign-in limits hold across processes", async () => {
  const strict = await Promise.all(
    [1, 2].map(() => spawnServer({ ...env, RATE_LIMIT_SCALE: "1" }))
  )
  const outcomes = []
  for (let n = 0; n < 6; n++) {
    outcomes.push(
      await clientFor(strict[n % 2].url).outcome(
        "POST",
        "/auth/email/request",
        { email: "a@example.org" }
      )
    )
  }
  expect(outcomes).toEqual([...Array(5).fill("204"), "429 too_often"])
})

test("when PostgreSQL restarts, requests fail cleanly and then everything recovers", async () => {
  const { ben, clara, list, item } = await family(first)
  const line = await listen(onSecond(clara), `list:${list.id}`)

  cluster.stop()
  expect(await line.closed).toBe(1012)
  for (const path of ["/healthz", "/lists", `/lists/${list.id}`]) {
    expect(await ben.outcome("GET", path)).toBe("503 unavailable")
  }
  cluster.start()

  // A socket opened before the server listens again is closed once more, so that it refetches.
  await until(async () => {
    const again = await listen(onSecond(clara), `list:${list.id}`)
    await ben.post(`/lists/${list.id}/messages`, { body: "Back" })
    return Promise.race([
      again.take("chat.message").catch(() => null),
      again.closed.then(() => null),
    ])
  })
  expect(await ben.outcome("POST", `/items/${item.id}/claims`)).toBe("201")
  expect(
    (await onSecond(clara).get(`/lists/${list.id}`)).items[0].claims
  ).toHaveLength(1)
})
