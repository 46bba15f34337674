import { once } from "node:events"
import fs from "node:fs"
import http from "node:http"
import path from "node:path"
import { afterAll, expect, inject, onTestFinished, test, vi } from "vitest"
import { createDatabase, runSql } from "../../../../__tests__/support/cluster"
import { startMailServer } from "../../../../__tests__/support/mail"
import { freePort } from "../../../../__tests__/support/port"
import {
  cleanUp,
  runCommand,
  scratchFolder,
} from "../../../../__tests__/support/process"
import {
  startTestServer,
  useServer,
} from "../../../../__tests__/support/server"
import { readSettings } from "../../../../settings"
import { check } from ".."

const clusterUrl = inject("clusterUrl")
const running = useServer()
afterAll(cleanUp)

const portOf = ({ url }) => new URL(url).port

/** Each part's line, and whether the command failed. */
async function findings(env, recipient = "") {
  const print = vi.spyOn(console, "log").mockImplementation(() => {})
  const settings = readSettings({
    PORT: "0",
    DATA_DIR: scratchFolder(),
    ...env,
  })
  const hasFailed = await check(settings, recipient).then(
    () => false,
    () => true
  )
  const lines = print.mock.calls.map(([line]) => [/(\w+):/.exec(line)[1], line])
  print.mockRestore()
  return { ...Object.fromEntries(lines), hasFailed }
}

async function mailServer(options) {
  const smtp = await startMailServer(options)
  onTestFinished(smtp.close)
  return smtp
}

async function otherProgram(body) {
  const server = http.createServer((_request, response) => response.end(body))
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => server.close().closeAllConnections())
  return { url: `http://127.0.0.1:${server.address().port}` }
}

test("a working setup passes, beside its server and without it", async () => {
  const smtp = await mailServer()
  const env = clusterUrl
    ? { DATABASE_URL: await createDatabase(clusterUrl) }
    : { DATA_DIR: scratchFolder() }
  const server = await startTestServer({ storage: readSettings(env).storage })
  const { exitCode, stdout } = await runCommand(["check", "anna@example.org"], {
    ...env,
    ...smtp.env,
    PUBLIC_URL: server.url,
  }).finally(server.close)
  expect(stdout).toMatch(/^(ok .+\n){4}$/)
  expect(exitCode).toBe(0)

  expect(await findings({ ...env, ...smtp.env })).toMatchObject({
    Database: expect.stringMatching(/opens|answers/),
    hasFailed: false,
  })
  expect(smtp.mails.map(({ to }) => to)).toEqual([
    "anna@example.org",
    "gifts@example.org",
  ])
})

test.skipIf(clusterUrl)(
  "a data folder is not made, and one that cannot be is named",
  async () => {
    const DATA_DIR = path.join(scratchFolder(), "a", "b")
    expect((await findings({ DATA_DIR })).hasFailed).toBe(false)
    expect(fs.existsSync(path.dirname(DATA_DIR))).toBe(false)
    fs.writeFileSync(path.dirname(DATA_DIR), "")
    expect((await findings({ DATA_DIR })).Database).toMatch(/^MEND.*DATA_DIR/)
  }
)

test.runIf(clusterUrl)(
  "a database is not changed, and one of another user is named",
  async () => {
    const DATABASE_URL = await createDatabase(clusterUrl)
    expect((await findings({ DATABASE_URL })).hasFailed).toBe(false)
    expect(
      await runSql(
        DATABASE_URL,
        "select from pg_tables where schemaname = 'public'"
      )
    ).toEqual([])
    const foreign = DATABASE_URL.replace(/\w+$/, "postgres")
    expect((await findings({ DATABASE_URL: foreign })).Database).toMatch(
      /^MEND.*must own the database/
    )
  }
)

test.skipIf(clusterUrl).each([
  [
    "Settings",
    "Set PUBLIC_URL",
    async () => ({ HOST: "0.0.0.0", PORT: `${await freePort()}` }),
  ],
  [
    "Address",
    "Change HOST or PORT",
    async () => ({ PORT: portOf(await otherProgram("Hello")) }),
  ],
  [
    "Address",
    "Start it",
    async () => ({ PUBLIC_URL: `http://127.0.0.1:${await freePort()}` }),
  ],
  [
    "Address",
    "another program answers",
    async () => ({
      PORT: portOf(running),
      PUBLIC_URL: (await otherProgram("Hello")).url,
    }),
  ],
  [
    "Address",
    "pass WebSockets",
    async () => ({ PUBLIC_URL: (await otherProgram('{"status":"ok"}')).url }),
  ],
  [
    "Mail",
    "Set SMTP_URL",
    async () => ({ PUBLIC_URL: `https://127.0.0.1:${await freePort()}` }),
  ],
  [
    "Mail",
    "the host and the port",
    async () => ({
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      MAIL_FROM: "a@example.org",
    }),
  ],
  [
    "Mail",
    "only sent over TLS",
    async () => {
      const { env, address } = await mailServer()
      return { ...env, SMTP_URL: `smtp://user:hunter2@${address}` }
    },
  ],
  [
    "Mail",
    "the user and the password",
    async () => {
      const { env, address } = await mailServer({
        disabledCommands: [],
        onAuth: (_login, _session, done) => done(new Error("Wrong")),
      })
      return {
        ...env,
        SMTP_URL: `smtp://user:hunter2@${address}?tls.rejectUnauthorized=false`,
      }
    },
  ],
])("%s says to mend: %s", async (part, remedy, setUp) => {
  const found = await findings(await setUp())
  expect(found[part]).toMatch(new RegExp(`^MEND.*${remedy}`))
  expect(found.hasFailed).toBe(true)
  expect(JSON.stringify(found)).not.toContain("hunter2")
})
