// Wrote the files in stored/, which are never written again:
//   tsx record.ts <a built checkout of release 0.1.0>
import { execFileSync } from "node:child_process"
import fs from "node:fs"
import path from "node:path"
import { brotliCompressSync, constants, gzipSync } from "node:zlib"
import { PGlite } from "@electric-sql/pglite"
import { findPostgres } from "../../../../scripts/programs.mjs"
import { createDatabase, startCluster } from "../support/cluster"
import { freePort } from "../support/port"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../support/process"
import { startProvider } from "../support/provider"
import { readAll, stored } from "./reading"
import { tellStory } from "./story"

const program = [
  process.execPath,
  path.resolve(process.argv[2], "dist/server/main.mjs"),
]
const DATA_DIR = scratchFolder()
const PORT = `${await freePort()}`

async function release(args, env) {
  const { exitCode, stderr } = await runCommand(args, env, program)
  if (exitCode !== 0) throw new Error(stderr)
}

const provider = await startProvider(`http://127.0.0.1:${PORT}`)
const OIDC_PROVIDERS = JSON.stringify([provider.settings])
let server = await spawnServer({ DATA_DIR, PORT, OIDC_PROVIDERS }, { program })
const { tokens, paths, barredCode } = await tellStory(server, provider)
await server.stop()
provider.close()

// The one write that is not the release's own, so that the test passes in any year.
const database = await PGlite.create(path.join(DATA_DIR, "database"))
await database.exec(`
  update sessions set expires_at = '2999-01-01';
  update invites set expires_at = '2999-01-01'`)
await database.close()

server = await spawnServer({ DATA_DIR }, { program })
const replies = {}
for (const [name, token] of Object.entries(tokens))
  replies[name] = await readAll(server, token, paths)
await server.stop()

fs.mkdirSync(stored(""))
fs.writeFileSync(
  stored("replies.json.gz"),
  gzipSync(JSON.stringify({ tokens, barredCode, replies }))
)
await release(["backup", stored("family.backup")], { DATA_DIR })

const archive = execFileSync(
  "tar",
  ["--create", "--sort=name", "--numeric-owner", "."],
  { cwd: DATA_DIR, maxBuffer: Infinity }
)
fs.writeFileSync(
  stored("folder.tar.br"),
  brotliCompressSync(archive, {
    params: {
      [constants.BROTLI_PARAM_LGWIN]: 24,
      [constants.BROTLI_PARAM_QUALITY]: 9,
    },
  })
)

const cluster = await startCluster()
const DATABASE_URL = await createDatabase(cluster.url)
await release(["restore", stored("family.backup")], { DATABASE_URL })
const dump = execFileSync(path.join(findPostgres(), "pg_dump"), [DATABASE_URL])
fs.writeFileSync(
  stored("postgres.sql.gz"),
  // An older psql does not know these two commands.
  gzipSync(String(dump).replace(/^\\(un)?restrict .*$/gm, ""))
)
cluster.remove()
await cleanUp()
