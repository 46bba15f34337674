const { spawn } = require("node:child_process")
const fs = require("node:fs")
const os = require("node:os")
const path = require("node:path")
const { setTimeout: sleep } = require("node:timers/promises")

/** The real server on an in-memory database. What it prints is the tests' mailbox. */
module.exports = async function startServer() {
  const mailbox = path.join(
    fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-")),
    "printed"
  )
  const server = spawn(
    process.execPath,
    [
      "--import",
      "tsx",
      require.resolve("../../../../backend/src/main.ts"),
      "demo",
    ],
    {
      env: { PORT: "0", RATE_LIMIT_SCALE: "100" },
      stdio: ["ignore", fs.openSync(mailbox, "w"), "inherit"],
    }
  )
  let url
  while (
    !(url = /ready at (\S+)\n/.exec(fs.readFileSync(mailbox, "utf8"))?.[1])
  ) {
    if (server.exitCode !== null) throw new Error("The server did not start")
    await sleep(100)
  }
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: url,
    MAILBOX: mailbox,
    TZ: "Europe/Berlin",
  })
  globalThis.server = server
}
