import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { pino } from "pino"
import { migrate } from "../../infrastructure/database/migrate"
import { openEngine } from "../../infrastructure/database/open"

/** A new embedded database takes seconds, so tests copy this one, beside it. */
export default async function setup(project) {
  const parent = fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-folders-"))
  const folder = path.join(parent, "empty")
  const engine = await openEngine({ kind: "folder", path: folder }, pino())
  await migrate(engine.pool).finally(engine.close)
  project.provide("emptyFolder", folder)
  return () => fs.rmSync(parent, { recursive: true })
}
