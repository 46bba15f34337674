import fs from "node:fs"
import path from "node:path"
import { gzipSync } from "node:zlib"
import { afterAll, beforeAll, expect, inject, test } from "vitest"
import {
  clientFor,
  family,
  onlyInOrder,
  startExchange,
} from "../../__tests__/support/client"
import { createDatabase, runSql } from "../../__tests__/support/cluster"
import { picture } from "../../__tests__/support/photos"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../__tests__/support/process"

// The backup comes from an embedded database, and goes to the engine under test.
const file = path.join(scratchFolder(), "family.backup")
let people, paths, seenBefore

async function emptyTarget() {
  const clusterUrl = inject("clusterUrl")
  return clusterUrl
    ? { DATABASE_URL: await createDatabase(clusterUrl) }
    : { DATA_DIR: scratchFolder() }
}

async function everythingSeen(server) {
  const replies = people.flatMap(({ token }) =>
    paths.map((url) => clientFor(server.url, token).send("GET", url))
  )
  return (await Promise.all(replies)).map(({ status, body }) => ({
    status,
    body,
  }))
}

beforeAll(async () => {
  const env = { DATA_DIR: scratchFolder() }
  const server = await spawnServer(env)
  const { anna, ben, clara, list, item, code } = await family(server, [
    {
      title: "Mug 🎁",
      price: "12.30",
      note: 'Line\n\t"two" \\ \u2028 three',
      quantity: 2,
    },
  ])
  people = [anna, ben, clara]
  const exchange = await startExchange(anna, [ben, clara])
  await anna.put(`${exchange.path}/linked-list`, { listId: list.id })
  await anna.put(`${exchange.path}/exclusions`, onlyInOrder(people))
  await anna.post(`${exchange.path}/draw`)
  const { imageUrl } = await anna.put(
    `/items/${item.id}/image`,
    await picture().png().toBuffer()
  )
  for (const giver of [ben, clara]) {
    await giver.post(`/items/${item.id}/claims`)
    await giver.post(`/items/${item.id}/comments`, { body: "Mine" })
    await giver.post(`/lists/${list.id}/messages`, { body: "Hello" })
    await giver.post("/items", { listId: list.id, title: "Scarf" })
  }
  paths = [
    `/lists/${list.id}/messages`,
    "/me",
    "/lists",
    "/claims",
    "/notifications",
    `/lists/${list.id}`,
    `/lists/${list.id}/members`,
    `/items/${item.id}`,
    `/items/${item.id}/comments`,
    imageUrl,
    `/invites/${code}`,
    exchange.path,
    `${exchange.path}/assignment`,
  ]
  seenBefore = await everythingSeen(server)
  await server.stop()
  expect(await runCommand(["backup", file], env)).toMatchObject({ exitCode: 0 })
})
afterAll(cleanUp)

test("a restored server shows everyone what they saw, and carries on", async () => {
  const env = await emptyTarget()
  expect(await runCommand(["restore", file], env)).toMatchObject({
    exitCode: 0,
    stderr: "",
  })
  const server = await spawnServer(env)
  expect(await everythingSeen(server)).toEqual(seenBefore)

  const ben = clientFor(server.url, people[1].token)
  await ben.post(paths[0], { body: "Newest" })
  expect((await ben.get(paths[0])).at(-1).body).toBe("Newest")
  await server.stop()

  expect((await runCommand(["restore", file], env)).stderr).toMatch(
    /already holds accounts/
  )
  expect((await runCommand(["backup", file], env)).stderr).toMatch(
    /already exists/
  )
  expect(await runCommand(["backup", `${file}.again`], env)).toMatchObject({
    exitCode: 0,
  })
})

test("a file that is cut short, foreign, missing or newer restores nothing", async () => {
  const env = await emptyTarget()
  const bad = `${file}.bad`
  const newer = gzipSync(
    '{"format":"group-gift-wishlist backup 1","schema":9999}\n'
  )
  for (const content of [
    null,
    fs.readFileSync(file).subarray(0, -200),
    "Dear Santa",
    newer,
  ]) {
    if (content) fs.writeFileSync(bad, content)
    expect(await runCommand(["restore", bad], env)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.+\n$/),
    })
  }
  expect(await runCommand(["restore", file], env)).toMatchObject({
    exitCode: 0,
  })
})

test.runIf(inject("clusterUrl"))(
  "a PostgreSQL database of a newer release is refused",
  async () => {
    const env = await emptyTarget()
    await runCommand(["restore", file], env)
    await runSql(
      env.DATABASE_URL,
      "insert into schemaversion (version) values (9999)"
    )
    expect(await runCommand([], env)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/newer release/),
    })
  }
)
