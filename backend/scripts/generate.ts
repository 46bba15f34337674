import { execFileSync } from "node:child_process"
import fs from "node:fs"
import { jsonLogger } from "../src/infrastructure/logger"
import { migrate } from "../src/infrastructure/database/migrate"
import { openEngine } from "../src/infrastructure/database/open"
import { openApiDocument, routeTable } from "./openapi"

// Rewrites the files that follow from the routes and the migrations.

const docs = new URL("../../docs/", import.meta.url)
fs.writeFileSync(
  new URL("openapi.json", docs),
  `${JSON.stringify(await openApiDocument(), null, 1)}\n`
)

const apiPage = new URL("api.md", docs)
fs.writeFileSync(
  apiPage,
  fs
    .readFileSync(apiPage, "utf8")
    .replace(/^\| Route .*\n(\|.*\n)+/m, () => `${routeTable()}\n`)
)

const url = process.env.DATABASE_URL
if (url) {
  const engine = await openEngine({ kind: "postgres", url }, jsonLogger("warn"))
  await migrate(engine.pool)
  await engine.close()
  execFileSync("kysely-codegen", {
    cwd: new URL("..", import.meta.url),
    stdio: "inherit",
  })
} else {
  console.log(
    "Table types were left as they are. Set DATABASE_URL to a scratch database to rewrite them."
  )
}
