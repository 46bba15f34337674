import fs from "node:fs"
import http from "node:http"
import path from "node:path"
import { gunzipSync, gzipSync } from "node:zlib"
import { pino } from "pino"
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  inject,
  onTestFinished,
  test,
} from "vitest"
import { DESCRIBE_SCHEMA } from "../../__tests__/format-1/schema"
import { fillAsReleased, stored } from "../../__tests__/format-1/reading"
import { family } from "../../__tests__/support/client"
import { createDatabase, runSql } from "../../__tests__/support/cluster"
import { picture } from "../../__tests__/support/photos"
import {
  cleanUp,
  runCommand,
  scratchFolder,
} from "../../__tests__/support/process"
import {
  startTestServer,
  withEmptyDatabase,
} from "../../__tests__/support/server"
import { readSettings } from "../../settings"
import { restoreBackup } from "../backup/restore"
import { writeBackup } from "../backup/write"

const clusterUrl = inject("clusterUrl")
const log = pino({ level: "silent" })
const newFile = () => path.join(scratchFolder(), "family.backup")
const linesIn = (file) =>
  String(gunzipSync(fs.readFileSync(file)))
    .trimEnd()
    .split("\n")
const oneLine = (words) => ({
  exitCode: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)),
})

function fileOf(content) {
  const file = newFile()
  fs.writeFileSync(file, content)
  return file
}

async function emptyPlace() {
  const env = clusterUrl
    ? { DATABASE_URL: await createDatabase(clusterUrl) }
    : // Longer than a socket's address may be.
      { DATA_DIR: path.join(scratchFolder(), "deep".repeat(25)) }
  return { env, storage: readSettings(env).storage }
}

/** Asks the catalogue itself, so that a table that backups overlook shows. */
async function allRows(server) {
  const tables = await server.sql(`
    select relname from pg_class where relnamespace = 'public'::regnamespace
      and relkind = 'r' and relpersistence = 'p' and relname <> 'schemaversion' order by 1`)
  const rows = {}
  for (const { relname } of tables)
    rows[relname] = await server.sql(
      `select t::text from ${relname} t order by 1`
    )
  return rows
}

let source, server, people, file, printed, rows

beforeAll(async () => {
  source = await emptyPlace()
  if (!clusterUrl) withEmptyDatabase(source.storage.path)
  server = await startTestServer({ storage: source.storage })
  people = await family(server, [
    { title: "Mug 🎁", note: 'Line\n\t"two" \\ \u2028 three \u2029 four' },
  ])
  const { anna, ben, list, item } = people
  await anna.put(`/items/${item.id}/image`, await picture().png().toBuffer())
  await anna.post("/groups", { name: "Family" })
  await ben.post(`/items/${item.id}/claims`)
  await ben.post(`/lists/${list.id}/messages`, { body: "Hello" })
  rows = await allRows(server)
  file = newFile()
  printed = await runCommand(["backup", file], source.env)
})
afterAll(() => server.close().then(cleanUp))

test("a running server is backed up, to a private file, and the command says what that holds", async () => {
  expect(printed).toEqual({
    exitCode: 0,
    stdout: `Wrote ${file}: 3 accounts, 1 list and 1 photo\n`,
    stderr: "",
  })
  expect(fs.statSync(file).mode & 0o077).toBe(0)
  expect(fs.readdirSync(path.dirname(file))).toEqual(["family.backup"])
  expect(await allRows(server)).toEqual(rows)
  await expect(writeBackup(source.storage, file, log)).rejects.toThrow(
    /already exists/
  )
})

test("a backup made during writes is of one moment", async () => {
  const { anna, ben, list } = people
  let isDone = false
  const writing = (async () => {
    while (!isDone) {
      const { id } = await anna.post("/items", {
        listId: list.id,
        title: "Kite",
      })
      await ben.post(`/items/${id}/claims`)
    }
  })()
  const busy = newFile()
  await writeBackup(source.storage, busy, log).finally(() => (isDone = true))
  await writing
  const rowsOf = (table) =>
    linesIn(busy)
      .filter((line) => line.startsWith(`${table}\t`))
      .flatMap((line) => JSON.parse(line.split("\t")[1]))
  expect([0, 1]).toContain(rowsOf("items").length - rowsOf("claims").length)
})

test("what is not a whole backup restores nothing, and a whole one every row, in any order of tables", async () => {
  const target = await startTestServer()
  onTestFinished(target.close)
  const restore = (content) =>
    restoreBackup(target.engine.pool, fileOf(content))
  const [header, ...lines] = linesIn(file)
  const packed = (rest) => gzipSync([header, ...rest].join("\n"))
  const schema = await target.sql(DESCRIBE_SCHEMA)

  for (const [content, cause] of [
    [fs.readFileSync(file).subarray(0, -200), /unexpected end/],
    ["Dear Santa", /header/],
    [gzipSync("Dear Santa"), /not a group-gift-wishlist backup/],
    [
      gzipSync(header.replace(/"schema":\d+/, '"schema":9999')),
      /newer release/,
    ],
    [
      packed(lines.filter((line) => !line.startsWith("items\t"))),
      /foreign key/,
    ],
  ])
    await expect(restore(content)).rejects.toThrow(cause)
  await expect(restoreBackup(target.engine.pool, newFile())).rejects.toThrow(
    /no such file/
  )
  expect(Object.values(await allRows(target)).flat()).toEqual([])

  await restore(packed(lines.reverse()))
  expect(await allRows(target)).toEqual(rows)
  expect(await target.sql(DESCRIBE_SCHEMA)).toEqual(schema)
  await expect(restore(packed(lines))).rejects.toThrow(/already holds accounts/)
})

test("an older backup restores where a newer server has already started", async () => {
  const target = await startTestServer()
  onTestFinished(target.close)
  expect(
    await restoreBackup(target.engine.pool, stored("family.backup"))
  ).toEqual({
    accounts: 7,
    lists: 4,
    photos: 5,
  })
})

test("a place without data is refused, and stays empty", async () => {
  const { env, storage } = await emptyPlace()
  if (!clusterUrl) fs.mkdirSync(storage.path)
  const wanted = newFile()
  expect(await runCommand(["backup", wanted], env)).toEqual(oneLine("no data"))
  expect(fs.readdirSync(path.dirname(wanted))).toEqual([])
  expect(
    clusterUrl
      ? await runSql(
          storage.url,
          "select from pg_tables where schemaname = 'public'"
        )
      : fs.readdirSync(storage.path)
  ).toEqual([])
})

test("data of an older release is backed up as it is, and not upgraded", async () => {
  const { env, storage } = await emptyPlace()
  fillAsReleased(env)
  const old = newFile()
  await writeBackup(storage, old, log)
  expect(linesIn(old)[0]).toContain('"schema":14')
  const sorted = (file) =>
    linesIn(file)
      .slice(1)
      .map((line) => [...line].sort().join(""))
      .sort()
  expect(sorted(old)).toEqual(sorted(stored("family.backup")))
  if (clusterUrl) return
  expect(
    fs.readFileSync(path.join(storage.path, "format.json"), "utf8")
  ).toContain('"schema":14')
})

describe.runIf(clusterUrl)("on PostgreSQL", () => {
  const as = (user) => ({
    kind: "postgres",
    url: source.storage.url.replace("app@", `${user}@`),
  })

  test("the superuser gets what the database's owner gets, and nobody else's tables", async () => {
    await runSql(source.storage.url, "create table stray as select 1")
    onTestFinished(() => runSql(source.storage.url, "drop table stray"))
    const [owners, superusers] = [newFile(), newFile()]
    await writeBackup(as("app"), owners, log)
    await writeBackup(as("postgres"), superusers, log)
    expect(linesIn(superusers)).toEqual(linesIn(owners))
    expect(linesIn(owners).join()).not.toContain("stray")
  })

  test("a user whom the policies bind is refused", async () => {
    await runSql(
      clusterUrl,
      "create role reader login in role pg_read_all_data, wishlist_session"
    )
    await expect(writeBackup(as("reader"), newFile(), log)).rejects.toThrow(
      /row-level security/
    )
  })

  test("a database of a newer release is refused", async () => {
    const { url } = source.storage
    await runSql(url, "insert into schemaversion (version) values (9999)")
    onTestFinished(() =>
      runSql(url, "delete from schemaversion where version = 9999")
    )
    for (const args of [[], ["backup", newFile()]])
      expect(await runCommand(args, source.env)).toEqual(
        oneLine("newer release")
      )
  })
})

describe.skipIf(clusterUrl)("the embedded server's socket", () => {
  test("is open to its own user alone", () => {
    for (const name of ["private", "private/backup.sock"])
      expect(
        fs.statSync(path.join(source.storage.path, name)).mode & 0o077
      ).toBe(0)
  })

  test("leaves no file when the server breaks off", async () => {
    const storage = { kind: "folder", path: scratchFolder() }
    fs.mkdirSync(path.join(storage.path, "private"))
    const dying = http
      .createServer((_request, response) =>
        response.write(`${linesIn(file)[0]}\n`, () => response.destroy())
      )
      .listen(path.join(storage.path, "private/backup.sock"))
    onTestFinished(() => void dying.close())
    const wanted = newFile()
    await expect(writeBackup(storage, wanted, log)).rejects.toThrow(
      /server broke off/
    )
    expect(fs.readdirSync(path.dirname(wanted))).toEqual([])
  })
})
