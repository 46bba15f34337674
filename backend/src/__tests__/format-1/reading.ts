import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import fs from "node:fs"
import path from "node:path"
import { fileURLToPath } from "node:url"
import { brotliDecompressSync, gunzipSync } from "node:zlib"
import { findPostgres } from "../../../../scripts/programs.mjs"
import { clientFor } from "../support/client"

export const stored = (name) =>
  fileURLToPath(new URL(`stored/${name}`, import.meta.url))

/** A dump holds no roles, so a server has to have started on the cluster before. */
export function fillAsReleased({ DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL) {
    return execFileSync(
      path.join(findPostgres(), "psql"),
      ["--no-psqlrc", "--set=ON_ERROR_STOP=1", DATABASE_URL],
      { input: gunzipSync(fs.readFileSync(stored("postgres.sql.gz"))) }
    )
  }
  fs.mkdirSync(DATA_DIR, { recursive: true })
  execFileSync("tar", ["-xf", "-"], {
    cwd: DATA_DIR,
    input: brotliDecompressSync(fs.readFileSync(stored("folder.tar.br"))),
  })
}

function comparable({ status, body }, url) {
  if (status >= 400) return `${status} ${body.code}`
  if (Buffer.isBuffer(body))
    return createHash("sha256").update(body).digest("hex")
  return JSON.parse(JSON.stringify(body ?? null).replaceAll(url, ""))
}

/** What one person gets from each of these addresses. */
export async function readAll(server, token, paths) {
  const client = clientFor(server.url, token)
  const replies = {}
  for (const path of paths)
    replies[path] = comparable(await client.send("GET", path), server.url)
  return replies
}
