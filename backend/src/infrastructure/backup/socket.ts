import { once } from "node:events"
import fs from "node:fs"
import http from "node:http"
import os from "node:os"
import path from "node:path"
import type { Writable } from "node:stream"
import { pipeline } from "node:stream/promises"
import type pg from "pg"
import type { Logger } from "pino"
import { dump } from "./dump"

// A running server holds its folder's lock, so it makes the backup for the command.
// They speak HTTP, whose reader can tell a whole reply from one that broke off.

// Node's sockets on Windows are named pipes, which other users can open.
const HAS_SOCKETS = process.platform !== "win32"
const SOCKET = "backup.sock"
const LONGEST_ADDRESS = 100
const STALLED_MS = 15_000

const privateFolder = (dataDir: string): string => path.join(dataDir, "private")

/** The system caps a socket's address, so one in a deep folder goes through a link. */
async function atAddress<T>(
  dataDir: string,
  use: (address: string) => Promise<T>
): Promise<T> {
  const address = path.join(privateFolder(dataDir), SOCKET)
  if (Buffer.byteLength(address) <= LONGEST_ADDRESS) return use(address)
  const shortcut = fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-"))
  try {
    fs.symlinkSync(privateFolder(dataDir), path.join(shortcut, "to"))
    return await use(path.join(shortcut, "to", SOCKET))
  } finally {
    fs.rmSync(shortcut, { recursive: true })
  }
}

/** For the holder of the folder's lock. Returns what stops it. */
export async function serveBackups(
  dataDir: string,
  pool: pg.Pool,
  log: Logger
): Promise<() => Promise<void>> {
  const server = http.createServer((_request, response) => {
    dump(pool, response).catch((err) => {
      log.error({ err }, "backup failed")
      response.destroy()
    })
  })
  // Requests wait for the backup, so a reader that stalls is dropped.
  server.setTimeout(STALLED_MS)
  const remove = (): void =>
    fs.rmSync(privateFolder(dataDir), { recursive: true, force: true })

  if (HAS_SOCKETS) {
    try {
      remove()
      fs.mkdirSync(privateFolder(dataDir), { mode: 0o700 })
      await atAddress(dataDir, async (address) => {
        await once(server.listen(address), "listening")
        fs.chmodSync(address, 0o600)
      })
    } catch (err) {
      log.warn({ err }, "a backup will need this server stopped")
    }
  }
  return async () => {
    server.close().closeAllConnections()
    remove()
  }
}

/** Writes the lines of a backup to `output`. False if no server listens in that folder. */
export async function copyFromRunningServer(
  dataDir: string,
  output: Writable
): Promise<boolean> {
  if (!HAS_SOCKETS) return false
  try {
    const [response] = await atAddress(dataDir, (socketPath) =>
      once(http.get({ socketPath, agent: false }), "response")
    )
    await pipeline(response as http.IncomingMessage, output)
    return true
  } catch (error) {
    const { code = "" } = error as NodeJS.ErrnoException
    if (["ENOENT", "ENOTDIR", "ECONNREFUSED"].includes(code)) return false
    if (code !== "ECONNRESET") throw error
    throw new Error("the running server broke off. Its log says why.")
  }
}
