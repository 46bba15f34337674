import fs from "node:fs"
import path from "node:path"
import type pg from "pg"
import Postgrator from "postgrator"
import { SetupError } from "../../domain/setup-error"
import { MIGRATIONS_DIR } from "../../paths"
import {
  appliedEdition,
  applyDefinitions,
  dropDefinitions,
  readDefinitions,
} from "./definitions"
import { asOwner, inTransaction } from "./engine"

const INSUFFICIENT_PRIVILEGE = "42501"
const ALREADY_THERE = ["23505", "42710"]
/** The schema of format 1, whose checksums are those of other files. */
const FIRST_SCHEMA = 14

function writtenByNewer(): SetupError {
  return new SetupError(
    "The database was written by a newer release. Upgrade group-gift-wishlist to open it."
  )
}

export function latestSchema(): number {
  return Math.max(
    ...fs
      .readdirSync(MIGRATIONS_DIR)
      .filter((name) => /^\d+\.do\..+\.sql$/.test(name))
      .map((name) => parseInt(name))
  )
}

/** Brings the tables to `version`, inside a transaction that the caller holds. */
export async function migrateTo(
  client: pg.ClientBase,
  version: number
): Promise<void> {
  // Several processes may start at once.
  await client.query(
    "set local statement_timeout = 0; select pg_advisory_xact_lock(0)"
  )
  const options: Postgrator.Options = {
    driver: "pg",
    migrationPattern: path
      .join(MIGRATIONS_DIR, "*.sql")
      .replaceAll(path.sep, "/"),
    newline: "LF",
    execQuery: (query) => client.query(query),
  }
  const stored = await new Postgrator(options).getDatabaseVersion()
  if (stored > version) throw writtenByNewer()
  // Policies and views would hold on to the columns that a migration changes.
  if (stored < version) await dropDefinitions(client)
  await new Postgrator({
    ...options,
    validateChecksums: stored > FIRST_SCHEMA,
  }).migrate(String(version))
}

/** Brings the tables and the definitions up to date, inside a transaction that the caller holds. */
export async function upgrade(
  client: pg.ClientBase,
  definitions = readDefinitions()
): Promise<void> {
  await migrateTo(client, latestSchema())
  const applied = await appliedEdition(client)
  if (applied && applied.edition > definitions.edition) throw writtenByNewer()
  if (applied?.checksum === definitions.checksum) return
  await dropDefinitions(client)
  await applyDefinitions(client, definitions)
}

export async function migrate(pool: pg.Pool): Promise<void> {
  const apply = (): Promise<void> =>
    asOwner(pool, (client) => inTransaction(client, () => upgrade(client)))
  try {
    // Another database of the cluster may be making the shared roles at this moment.
    await apply().catch((error: pg.DatabaseError) =>
      ALREADY_THERE.includes(error.code ?? "") ? apply() : Promise.reject(error)
    )
  } catch (error) {
    const { code, message } = error as pg.DatabaseError
    if (code !== INSUFFICIENT_PRIVILEGE) throw error
    throw new SetupError(
      `The user in DATABASE_URL must own the database and have CREATEROLE: ${message}`
    )
  }
}
