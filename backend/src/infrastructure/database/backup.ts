import fs from "node:fs"
import readline from "node:readline"
import { pipeline } from "node:stream/promises"
import { createGunzip, createGzip } from "node:zlib"
import type pg from "pg"
import { SetupError } from "../../domain/setup-error"
import { asOwner, inTransaction } from "./engine"
import { latestSchema, migrateTo, upgrade } from "./migrate"

// A backup is gzipped lines: a header, then a table's name, a tab and a JSON
// array of its rows. Unlike a SQL dump, it restores on either engine.
const FORMAT = "group-gift-wishlist backup 1"
const ROWS_PER_LINE = 500
const IMAGES_PER_LINE = 5

type Table = { name: string; columns: string }

/** Tables are made after those they refer to, so this order restores. */
async function storedTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select c.relname as name, string_agg(quote_ident(a.attname), ',') as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relpersistence = 'p'
      and c.relname <> 'schemaversion' and pg_get_userbyid(c.relowner) = current_user
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.oid, c.relname order by c.oid`)
  return rows
}

async function* backupLines(client: pg.ClientBase): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: FORMAT, schema: latestSchema() })}\n`
  for (const { name, columns } of await storedTables(client)) {
    const size = name === "item_images" ? IMAGES_PER_LINE : ROWS_PER_LINE
    await client.query(
      `declare backup cursor for select row_to_json(t)::text as json from (select ${columns} from ${name}) t`
    )
    for (;;) {
      const { rows } = await client.query<{ json: string }>(
        `fetch ${size} from backup`
      )
      if (rows.length === 0) break
      yield `${name}\t[${rows.map((row) => row.json).join()}]\n`
    }
    await client.query("close backup")
  }
}

export async function writeBackup(pool: pg.Pool, file: string): Promise<void> {
  const fd = fs.openSync(file, "wx", 0o600)
  try {
    await asOwner(pool, (client) =>
      inTransaction(
        client,
        () =>
          pipeline(
            backupLines(client),
            createGzip(),
            fs.createWriteStream(file, { fd, flush: true })
          ),
        "begin isolation level repeatable read"
      )
    )
  } catch (error) {
    fs.rmSync(file)
    throw error
  }
}

function schemaOf(header: string | undefined): number {
  if (!header?.startsWith(`{"format":"${FORMAT}"`)) {
    throw new SetupError("That file is not a group-gift-wishlist backup.")
  }
  const { schema } = JSON.parse(header) as { schema: number }
  if (schema <= latestSchema()) return schema
  throw new SetupError(
    "That backup was written by a newer release. Upgrade group-gift-wishlist first."
  )
}

async function loadLines(
  client: pg.ClientBase,
  lines: AsyncIterableIterator<string>
): Promise<void> {
  await migrateTo(client, schemaOf((await lines.next()).value))
  if ((await client.query("select from profiles limit 1")).rowCount) {
    throw new SetupError(
      "The database already holds accounts. Restore into an empty one."
    )
  }
  const tables = new Map(
    (await storedTables(client)).map((table) => [table.name, table.columns])
  )
  // The rows already hold all that the triggers would add.
  for (const name of tables.keys())
    await client.query(`alter table ${name} disable trigger user`)
  for await (const line of lines) {
    const [name = "", rows] = line.split("\t")
    const columns = tables.get(name)
    if (!columns) throw new SetupError("That backup is damaged.")
    await client.query(
      `insert into ${name} (${columns}) select ${columns} from json_populate_recordset(null::${name}, $1)`,
      [rows]
    )
  }
  for (const [name, columns] of tables) {
    await client.query(`alter table ${name} enable trigger user`)
    if (!columns.includes("position")) continue
    await client.query(
      `select setval(pg_get_serial_sequence('${name}', 'position'), max(position)) from ${name}`
    )
  }
  await upgrade(client)
  await client.query("analyze")
}

/** All or nothing, into an empty database. */
export async function restoreBackup(
  pool: pg.Pool,
  file: string
): Promise<void> {
  const input = createGunzip()
  fs.createReadStream(file)
    .on("error", (error) => input.destroy(error))
    .pipe(input)
  const lines = readline.createInterface({ input })[Symbol.asyncIterator]()
  await asOwner(pool, (client) =>
    inTransaction(client, () => loadLines(client, lines))
  )
}
