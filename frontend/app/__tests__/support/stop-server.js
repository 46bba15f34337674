const fs = require("node:fs")
const path = require("node:path")

module.exports = function stopServer() {
  globalThis.server.kill()
  fs.rmSync(path.dirname(process.env.MAILBOX), { recursive: true })
}
