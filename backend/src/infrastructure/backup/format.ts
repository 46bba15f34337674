import fs from "node:fs"
import path from "node:path"
import { pipeline } from "node:stream"
import { createGunzip } from "node:zlib"
import type pg from "pg"
import { SetupError } from "../../domain/setup-error"
import { MIGRATIONS_DIR } from "../../paths"
import { latestSchema } from "../database/migrate"

// A backup is gzipped lines: a header, then a table's name, a tab and a JSON
// array of its rows. Unlike a SQL dump, it restores on either engine.
export const FORMAT = "group-gift-wishlist backup 1"

export type Contents = { accounts: number; lists: number; photos: number }
export type Header = { format: string; schema: number; holds: Contents }
export type Table = { name: string; columns: string; counters: string[] }

/** Whatever else is in the database is somebody else's. */
export function madeByMigrations(kind: "table" | "type"): string[] {
  const pattern = new RegExp(`^create (?:unlogged )?${kind} (\\w+)`, "gm")
  return fs
    .readdirSync(MIGRATIONS_DIR)
    .filter((name) => name.endsWith(".sql"))
    .map((name) => fs.readFileSync(path.join(MIGRATIONS_DIR, name), "utf8"))
    .flatMap((sql) => [...sql.matchAll(pattern)].map((match) => match[1]!))
}

/** Unlogged tables hold nothing that has to last. */
export async function storedTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select c.relname as name, string_agg(quote_ident(a.attname), ',') as columns,
       coalesce(array_agg(a.attname::text) filter (where a.attidentity <> ''), '{}') as counters
     from pg_class c join pg_attribute a on a.attrelid = c.oid
     where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relpersistence = 'p'
       and c.relname = any ($1) and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
     group by c.relname order by c.relname`,
    [madeByMigrations("table")]
  )
  return rows
}

/** Null where no release has made its tables. */
export async function storedSchema(
  client: pg.ClientBase
): Promise<number | null> {
  const { rowCount } = await client.query(
    "select where (to_regclass('public.schemaversion'), to_regclass('public.claim_history')) is not null"
  )
  if (!rowCount) return null
  const { rows } = await client.query<{ version: number }>(
    "select max(version)::int as version from schemaversion"
  )
  return knownSchema(rows[0]!.version, "The database")
}

export function knownSchema(schema: number, what: string): number {
  if (schema <= latestSchema()) return schema
  throw new SetupError(
    `${what} was written by a newer release. Upgrade group-gift-wishlist first.`
  )
}

export async function countContents(client: pg.ClientBase): Promise<Contents> {
  const { rows } = await client.query<Contents>(
    `select (select count(*)::int from profiles) as accounts,
       (select count(*)::int from lists) as lists,
       (select count(*)::int from item_images) as photos`
  )
  return rows[0]!
}

/** Not by readline, which also ends a line at a U+2028 in somebody's note. */
export async function* linesOf(file: string): AsyncGenerator<string, void> {
  // An error reaches the loop, through the last stream.
  const text = pipeline(fs.createReadStream(file), createGunzip(), () => {})
  let start = ""
  for await (const chunk of text.setEncoding("utf8")) {
    const lines = (chunk as string).split("\n")
    lines[0] = start + lines[0]
    start = lines.pop()!
    yield* lines
  }
  if (start) yield start
}
