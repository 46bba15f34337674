import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"
import { afterAll, beforeAll, expect, test } from "vitest"
import {
  clientFor,
  family,
  listen,
  until,
} from "../../__tests__/support/client"
import { picture } from "../../__tests__/support/photos"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../__tests__/support/process"
import { withEmptyDatabase } from "../../__tests__/support/server"

const preload = (file) =>
  `--require ${JSON.stringify(fileURLToPath(new URL(file, import.meta.url)))}`
const flags = scratchFolder()
const env = {
  DATA_DIR: withEmptyDatabase(scratchFolder()),
  DISK_FULL: path.join(flags, "full"),
  DISK_LOW: path.join(flags, "low"),
  DISK_DIARY: path.join(flags, "diary"),
  NODE_OPTIONS: preload("watched-disk.cjs"),
}
let server, anna, ben, list, item, chat

beforeAll(async () => {
  server = await spawnServer(env)
  ;({ anna, ben, list, item } = await family(server))
  chat = `/lists/${list.id}/messages`
})
afterAll(cleanUp)

const diary = () => fs.readFileSync(env.DISK_DIARY, "utf8").trim().split("\n")

async function eventsDuring(work) {
  fs.truncateSync(env.DISK_DIARY)
  await work()
  return diary().join(" ")
}

test("every commit is flushed to disk before its reply", async () => {
  for (let writes = 0; writes < 10; writes++) {
    const events = await eventsDuring(() => ben.post(chat, { body: "Hello" }))
    expect(events).toContain("log flush reply")
  }
})

test("commits that arrive together share a flush, which no reply or other write precedes", async () => {
  const toggle = (n) =>
    ben.post(`/items/${item.id}/claims`, {
      status: n % 2 ? "reserved" : "purchased",
    })
  const events = await eventsDuring(async () => {
    await until(async () => {
      await Promise.all(Array.from({ length: 30 }, (_, n) => toggle(n)))
      return diary().join(" ").includes("log log log log flush reply")
    }, 60_000)
    // A checkpoint writes the tables' own files.
    await server.stop()
  })
  expect(events).toContain("flush data")
  expect(events).not.toMatch(/log (reply|data)/)

  server = await spawnServer(env)
  ;[anna, ben] = [anna, ben].map(({ token }) => clientFor(server.url, token))
})

test("while space is low, photos are refused and lists keep working", async () => {
  const photo = await picture().png().toBuffer()
  const upload = () => anna.outcome("PUT", `/items/${item.id}/image`, photo)
  fs.writeFileSync(env.DISK_LOW, "")
  expect(await upload()).toMatch(/^5\d\d storage_low$/)
  await anna.post("/items", { listId: list.id, title: "Kite" })
  await anna.delete(`/items/${item.id}/image`)
  fs.rmSync(env.DISK_LOW)
  expect(await upload()).toBe("200")
})

test("a full disk is logged and answered with 503, and the server recovers by itself", async () => {
  const kept = await ben.post(chat, { body: "Before" })
  const before = await listen(ben, `list:${list.id}`)
  fs.writeFileSync(env.DISK_FULL, "")
  expect(await ben.outcome("POST", chat, { body: "Lost" })).toBe(
    "503 unavailable"
  )
  expect(await ben.outcome("GET", "/healthz")).toBe("503 unavailable")
  expect(await before.closed).toBe(1012)
  await until(() => /PANIC.*No space left on device/.test(server.output.stdout))

  fs.rmSync(env.DISK_FULL)
  await until(
    async () => (await ben.outcome("GET", "/healthz")) === "200",
    60_000
  )
  expect((await ben.get(chat)).at(-1).id).toBe(kept.id)
  const after = await listen(ben, `list:${list.id}`)
  await ben.post(chat, { body: "After" })
  expect((await after.take("chat.message")).message.body).toBe("After")
})

test("a start on a full disk ends with its cause", async () => {
  await server.stop()
  fs.writeFileSync(env.DISK_FULL, "")
  expect(await runCommand([], env)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^.*No space left on device.*\n$/),
  })
})
