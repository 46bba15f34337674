import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { expect, test, vi } from "vitest"
import { family } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"
import { MIGRATIONS_DIR, SQL_DIR } from "../../paths"
import { readDefinitions } from "../database/definitions"
import { asOwner, inTransaction } from "../database/engine"
import { latestSchema, upgrade } from "../database/migrate"

const server = useServer()
const today = readDefinitions()

function apply(definitions) {
  return asOwner(server.engine.pool, (client) =>
    inTransaction(client, () => upgrade(client, definitions))
  )
}

test("changed files replace all that the last ones made, and keep the data", async () => {
  const { anna, ben, list, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  const before = await ben.get(`/lists/${list.id}`)
  await apply({
    ...today,
    checksum: "other",
    sql: `${today.sql.replace('as "isReceived"', 'as "hasArrived"')}
      create function gone() returns int return 1;
      create policy leak on claims using (true);
      grant select on identities to wishlist_caller;`,
  })
  expect(await anna.get(`/items/${item.id}`)).toHaveProperty("hasArrived")
  expect(await server.sqlAs(anna, "select from claims")).toHaveLength(1)

  await apply(today)
  expect(await ben.get(`/lists/${list.id}`)).toEqual(before)
  expect(await server.sqlAs(anna, "select from claims")).toEqual([])
  await expect(server.sqlAs(anna, "select from identities")).rejects.toThrow(
    /denied/
  )
  await expect(server.sql("select gone()")).rejects.toThrow(/does not exist/)
  expect(await ben.get("/notifications")).toEqual([])
})

test("a table that no file names gets row security, and the operator's own function stays", async () => {
  await server.sql(`
    create table later (id int);
    create function public.report() returns int return 7`)
  await apply({ ...today, checksum: "other" })
  expect(
    await server.sql(
      "select relrowsecurity, report() from pg_class where relname = 'later'"
    )
  ).toEqual([{ relrowsecurity: true, report: 7 }])
})

test("an older release leaves newer definitions alone", async () => {
  await expect(
    apply({ ...today, edition: today.edition - 1, checksum: "older" })
  ).rejects.toThrow(/written by a newer release/)
})

test("no migration defines a function, view, trigger, policy or grant to a caller", () => {
  for (const name of fs.readdirSync(MIGRATIONS_DIR)) {
    expect(
      fs.readFileSync(path.join(MIGRATIONS_DIR, name), "utf8")
    ).not.toMatch(
      /create (or replace )?(function|view|trigger|policy)|to wishlist_/
    )
  }
})

test("stray files among the migrations and definitions change nothing", async () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-stray-"))
  const copies = { MIGRATIONS_DIR, SQL_DIR }
  for (const [name, folder] of Object.entries(copies)) {
    copies[name] = path.join(root, name)
    fs.cpSync(folder, copies[name], { recursive: true })
    for (const stray of [".DS_Store", "._10-access.sql", "999 notes.txt"])
      fs.writeFileSync(path.join(copies[name], stray), "\0")
  }
  vi.resetModules()
  vi.doMock("../../paths", () => copies)
  try {
    expect((await import("../database/migrate")).latestSchema()).toBe(
      latestSchema()
    )
    expect((await import("../database/definitions")).readDefinitions()).toEqual(
      today
    )
  } finally {
    fs.rmSync(root, { recursive: true })
  }
})
