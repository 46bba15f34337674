import { afterAll, expect, test } from "vitest"
import { signIn } from "../../__tests__/support/client"
import { freePort } from "../../__tests__/support/port"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../__tests__/support/process"
import { readSettings } from "../../settings"

afterAll(cleanUp)

test("--help names the commands and settings", async () => {
  const { exitCode, stdout } = await runCommand(["--help"], { PORT: "wrong" })
  expect(exitCode).toBe(0)
  expect(stdout).toMatch(/restore <file>[^]*RATE_LIMIT_SCALE/)
})

test.each([
  [{ PORT: "eighty" }, "PORT"],
  [{ PUBLIC_URL: "gifts.example" }, "PUBLIC_URL"],
  [{ PUBLIC_URL: "https://example.org/gifts" }, "PUBLIC_URL"],
  [{ DATABASE_URL: "mysql://x" }, "DATABASE_URL"],
  [{ SMTP_URL: "smtp://mail.example" }, "MAIL_FROM"],
  [{ OIDC_PROVIDERS: "[{" }, "OIDC_PROVIDERS"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY"],
  [{ RATE_LIMIT_SCALE: "0" }, "RATE_LIMIT_SCALE"],
])("%j is refused by name", (env, name) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name} must be .+$`))
})

test("the defaults keep the server to this machine", () => {
  expect(readSettings({ PORT: " " })).toMatchObject({
    host: "127.0.0.1",
    port: 8080,
    trustProxy: false,
  })
})

test("a bad setting, command or database address gets one line", async () => {
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`
  for (const [args, env] of [
    [[], { PORT: "eighty" }],
    [["dance"], {}],
    [["backup"], {}],
    [["backup", "file"], { DATA_DIR: `${scratchFolder()}/mistyped` }],
    [[], { DATABASE_URL }],
  ]) {
    const { exitCode, stderr } = await runCommand(args, env)
    expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^.+\n$/)])
    expect(stderr).not.toContain("hunter2")
  }
})

test("the demo has both sides to try", async () => {
  const server = await spawnServer({}, { args: ["demo"] })
  const views = []
  for (const email of ["anna@example.org", "ben@example.org"]) {
    const lists = await (await signIn(server, email)).get("/lists")
    views.push(lists.find(({ title }) => title === "Anna's birthday"))
  }
  expect(views).toMatchObject([
    { role: "owner", itemCount: 7 },
    { role: "participant", itemCount: 8 },
  ])
})
