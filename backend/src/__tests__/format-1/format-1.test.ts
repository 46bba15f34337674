import fs from "node:fs"
import { gunzipSync } from "node:zlib"
import { afterAll, beforeAll, describe, expect, inject, test } from "vitest"
import { readSettings } from "../../settings"
import { clientFor } from "../support/client"
import { createDatabase } from "../support/cluster"
import { cleanUp, runCommand, scratchFolder } from "../support/process"
import { startTestServer, useServer } from "../support/server"
import { fillAsReleased, readAll, stored } from "./reading"
import { DESCRIBE_SCHEMA } from "./schema"

// What release 0.1.0 stored has to open in every later one.

const clusterUrl = inject("clusterUrl")
const { tokens, barredCode, replies } = JSON.parse(
  gunzipSync(fs.readFileSync(stored("replies.json.gz")))
)
const fresh = useServer()
afterAll(cleanUp)

const emptyTarget = async () =>
  clusterUrl
    ? { DATABASE_URL: await createDatabase(clusterUrl) }
    : { DATA_DIR: scratchFolder() }

async function restore(env) {
  const args = ["restore", stored("family.backup")]
  expect(await runCommand(args, env)).toMatchObject({ exitCode: 0, stderr: "" })
}

function withIntendedChanges(then) {
  const expected = structuredClone(then)
  if (!Array.isArray(then["/claims"])) return expected
  // A flag that is false is left out.
  for (const { item } of expected["/claims"])
    if (!item.isRemoved) delete item.isRemoved
  // An entry has no link to what its reader cannot open.
  for (const entry of expected["/notifications"]) {
    for (const [id, resource] of [
      ["listId", "lists"],
      ["itemId", "items"],
      ["exchangeId", "exchanges"],
    ])
      if (then[`/${resource}/${entry[id]}`] === "404 not_found")
        entry[id] = null
  }
  return expected
}

describe.each([
  [clusterUrl ? "database" : "data folder", fillAsReleased],
  ["backup", restore],
])("a %s of release 0.1.0", (_name, fill) => {
  let server
  beforeAll(async () => {
    const env = await emptyTarget()
    await fill(env)
    server = await startTestServer({ storage: readSettings(env).storage })
  })
  afterAll(() => server?.close())
  const as = (name) => clientFor(server.url, tokens[name])

  test.each(Object.keys(tokens))(
    "shows %s what it showed then",
    async (name) => {
      const then = replies[name]
      const now = await readAll(server, tokens[name], Object.keys(then))
      // Replies may gain fields.
      expect(now).toMatchObject(withIntendedChanges(then))
    }
  )

  test("has the schema of a new one", async () => {
    const lines = async ({ sql }) =>
      (await sql(DESCRIBE_SCHEMA)).map(({ line }) => line)
    expect(await lines(server)).toEqual(await lines(fresh))
  })

  test("keeps what no reply shows", async () => {
    expect(
      await as("Finn").outcome("POST", `/invites/${barredCode}/join`)
    ).toBe("410 invite_invalid")
    expect(await server.sql("select subject from identities")).toEqual([
      { subject: "anna" },
    ])
    // Anna's second photo and Dora's are a secret giver's. Greta's account is gone.
    const uploaders = await server.sql(
      "select display_name as name from item_images left join profiles p on p.id = uploaded_by order by 1"
    )
    expect(uploaders.map(({ name }) => name)).toEqual([
      "Anna",
      "Anna",
      "Ben",
      "Dora",
      null,
    ])
  })

  test("mails none of the entries that were unread then", async () => {
    const unread = await server.sql(
      "update notifications set created_at = now() - interval '2 hours' where not is_read returning id"
    )
    expect(unread).not.toEqual([])
    expect(await server.mailNotices()).toBe(0)
  })

  test("carries on", async () => {
    const { id } = (await as("Anna").get("/lists")).find(
      ({ role }) => role === "owner"
    )
    const { items } = await as("Ben").get(`/lists/${id}`)
    const pen = items.find(({ title }) => title === "Pen")
    const ownersView = await as("Anna").get(`/lists/${id}`)
    await as("Ben").post(`/items/${pen.id}/claims`)
    await as("Ben").post(`/lists/${id}/messages`, { body: "Newest" })
    const chat = await as("Clara").get(`/lists/${id}/messages`)
    expect(chat.at(-1).body).toBe("Newest")
    expect(await as("Clara").outcome("POST", `/items/${pen.id}/claims`)).toBe(
      "409 already_reserved"
    )
    expect(await as("Anna").get(`/lists/${id}`)).toEqual(ownersView)
    for (const name of ["Anna", "Ben", "Clara", "Dora"])
      expect(await as(name).outcome("DELETE", "/me")).toBe("204")
  })
})
