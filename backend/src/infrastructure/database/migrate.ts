import fs from "node:fs"
import path from "node:path"
import type pg from "pg"
import Postgrator from "postgrator"
import { SetupError } from "../../domain/setup-error"
import { MIGRATIONS_DIR } from "../../paths"
import { asOwner, inTransaction } from "./engine"

const INSUFFICIENT_PRIVILEGE = "42501"
const ALREADY_THERE = ["23505", "42710"]

export function latestSchema(): number {
  return Math.max(
    ...fs.readdirSync(MIGRATIONS_DIR).map((name) => parseInt(name))
  )
}

/** Brings the schema to `version`, inside a transaction that the caller holds. */
export async function migrateTo(
  client: pg.ClientBase,
  version: number
): Promise<void> {
  // Several processes may start at once.
  await client.query(
    "set local statement_timeout = 0; select pg_advisory_xact_lock(0)"
  )
  const postgrator = new Postgrator({
    driver: "pg",
    migrationPattern: path
      .join(MIGRATIONS_DIR, "*.sql")
      .replaceAll(path.sep, "/"),
    newline: "LF",
    execQuery: (query) => client.query(query),
  })
  if ((await postgrator.getDatabaseVersion()) > version) {
    throw new SetupError(
      "The database was written by a newer release. Upgrade group-gift-wishlist to open it."
    )
  }
  try {
    await postgrator.migrate(String(version))
  } catch (error) {
    const { code, message } = error as pg.DatabaseError
    if (code !== INSUFFICIENT_PRIVILEGE) throw error
    throw new SetupError(
      `The user in DATABASE_URL must own the database and have CREATEROLE: ${message}`
    )
  }
}

export async function migrate(pool: pg.Pool): Promise<void> {
  const apply = (): Promise<void> =>
    asOwner(pool, (client) =>
      inTransaction(client, () => migrateTo(client, latestSchema()))
    )
  // Another database of the cluster may be making the shared roles at this moment.
  await apply().catch((error: pg.DatabaseError) =>
    ALREADY_THERE.includes(error.code ?? "") ? apply() : Promise.reject(error)
  )
}
