import fs from "node:fs"
import path from "node:path"
import type pg from "pg"
import { reasonOf } from "../../../domain/reason"
import { SetupError } from "../../../domain/setup-error"
import { openExistingFolder } from "../../../infrastructure/database/data-folder"
import { asOwner, type Engine } from "../../../infrastructure/database/engine"
import { FolderInUse } from "../../../infrastructure/database/folder-lock"
import { upgrade } from "../../../infrastructure/database/migrate"
import { openEngine } from "../../../infrastructure/database/open"
import { jsonLogger } from "../../../infrastructure/logger"
import type { Settings } from "../../../settings"

/** Does what a start would do, and takes it back. */
async function rehearseStart(client: pg.ClientBase): Promise<void> {
  await client.query("begin")
  try {
    await upgrade(client)
  } finally {
    await client.query("rollback")
  }
}

async function tryEngine({ pool, hasRoom, close }: Engine): Promise<void> {
  try {
    await asOwner(pool, rehearseStart)
    if (!hasRoom())
      throw new SetupError("The disk is too full for photos. Free some space.")
  } catch (error) {
    if (error instanceof SetupError) throw error
    throw new SetupError(
      `The server could not start (${reasonOf(error)}). A user in DATABASE_URL must own the database and have CREATEROLE.`
    )
  } finally {
    await close()
  }
}

function requireWritable(folder: string): void {
  try {
    fs.accessSync(folder, fs.constants.W_OK)
    fs.readdirSync(folder)
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT")
      return requireWritable(path.dirname(folder))
    throw new SetupError(`DATA_DIR cannot be used: ${reasonOf(error)}`)
  }
}

export async function checkDatabase({ storage }: Settings): Promise<string> {
  const log = jsonLogger("warn")
  if (storage.kind !== "folder") {
    await tryEngine(await openEngine(storage, log))
    return "PostgreSQL answers, and this release can use the database."
  }
  requireWritable(storage.path)
  if (!fs.existsSync(path.join(storage.path, "database")))
    return `${storage.path} holds no data yet. The first start makes it.`
  try {
    await tryEngine(await openExistingFolder(storage.path, log))
    return `The data in ${storage.path} opens.`
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error
    return `A running server has the data in ${storage.path} open.`
  }
}
