import fs from "node:fs"
import path from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { afterAll, expect, onTestFinished, test } from "vitest"
import { clientFor, family, listen } from "../../__tests__/support/client"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../__tests__/support/process"
import {
  startTestServer,
  withEmptyDatabase,
} from "../../__tests__/support/server"
import { runUpkeepIfDue } from "../database/upkeep"

afterAll(cleanUp)

function filesOf(folder) {
  return fs.readdirSync(folder, { recursive: true }).map((name) => {
    const { size, mtimeMs } = fs.statSync(path.join(folder, name))
    return { name, size, mtimeMs }
  })
}

async function serverOnFolder() {
  const folder = withEmptyDatabase(scratchFolder())
  const server = await startTestServer({
    storage: { kind: "folder", path: folder },
  })
  onTestFinished(server.close)
  return { server, folder }
}

test("after kill -9 during writes, 8 times, every acknowledged write is there", async () => {
  const env = { DATA_DIR: withEmptyDatabase(scratchFolder()) }
  let server = await spawnServer(env)
  const { ben, list } = await family(server)
  const path = `/lists/${list.id}/messages`
  const acknowledged = []

  for (let round = 0; round < 8; round++) {
    const client = clientFor(server.url, ben.token)
    acknowledged.push((await client.post(path, { body: "First" })).id)
    const writers = [1, 2, 3].map(async () => {
      for (;;)
        acknowledged.push((await client.post(path, { body: "Hello" })).id)
    })
    const ended = Promise.allSettled(writers)
    await sleep(20 + 35 * round)
    await server.stop("SIGKILL")
    await ended
    server = await spawnServer(env)
  }

  const stored = new Set()
  const client = clientFor(server.url, ben.token)
  for (
    let page = await client.get(path);
    page.length > 0;
    page = await client.get(`${path}?before=${page[0].id}`)
  ) {
    for (const { id } of page) stored.add(id)
  }
  expect(acknowledged.length).toBeGreaterThan(8)
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([])
}, 300_000)

test("a second server on the folder exits with one line, and the first shuts down cleanly", async () => {
  const env = { DATA_DIR: withEmptyDatabase(scratchFolder()) }
  const server = await spawnServer(env)
  const { anna } = await family(server)
  for (const args of [[], ["restore", "family.backup"]]) {
    expect(await runCommand(args, env)).toMatchObject({
      exitCode: 1,
      stderr: `${env.DATA_DIR} is in use by a running server. Stop that server first.\n`,
    })
  }
  const line = await listen(anna)
  expect(await server.stop()).toMatchObject({ exitCode: 0, stderr: "" })
  expect(await line.closed).toBe(1012)
})

test.runIf(process.getuid?.() === 0)(
  "root does not open another user's folder",
  async () => {
    const DATA_DIR = withEmptyDatabase(scratchFolder())
    fs.chownSync(path.join(DATA_DIR, "database"), 65534, 65534)
    const before = filesOf(DATA_DIR)
    expect(
      await runCommand(["backup", path.join(scratchFolder(), "file")], {
        DATA_DIR,
      })
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/not as root/),
    })
    expect(filesOf(DATA_DIR)).toEqual(before)
  }
)

test.each([
  { storage: 2, schema: 1 },
  { storage: 1, schema: 9999 },
])("a folder of format %j is refused untouched", async (format) => {
  const DATA_DIR = scratchFolder()
  fs.writeFileSync(path.join(DATA_DIR, "format.json"), JSON.stringify(format))
  const before = filesOf(DATA_DIR)
  expect(await runCommand([], { DATA_DIR })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/newer release/),
  })
  expect(filesOf(DATA_DIR)).toEqual(before)
})

test("the folder stays bounded under long use", async () => {
  const { server, folder } = await serverOnFolder()
  await family(server)
  const megabytes = () =>
    filesOf(folder).reduce((sum, { size }) => sum + size, 0) / 1e6
  await server.sql(
    "insert into item_images (item_id, image, thumbnail) select id, '', '' from items"
  )
  const before = megabytes()

  // 400 MB of rewrites, and as much again of log.
  for (let round = 0; round < 100; round++) {
    await server.sql("update item_images set image = $1", [
      Buffer.alloc(4e6, round),
    ])
    await runUpkeepIfDue(server.engine.pool)
  }
  expect(megabytes() - before).toBeLessThan(100)
})
