import { hash } from "node:crypto"
import fs from "node:fs"
import path from "node:path"
import { FORMER_MEMBER, LIMITS, SECRET_GIVER } from "@wishlist/contract"
import type pg from "pg"
import { SQL_DIR } from "../../paths"

// Today's functions, views, triggers, policies and grants. They hold no data,
// so a change drops them all and applies the files again.

/** Editions count up, so that an older release can tell that it is older. */
export type Edition = { edition: number; checksum: string }
export type Definitions = Edition & { sql: string }

export const EDITION_PATH = path.join(SQL_DIR, "edition.json")

/** What the files take from the contract, as `{{NAME}}`. */
const CONSTANTS = new Map<string, string | number>([
  ...Object.entries({ FORMER_MEMBER, SECRET_GIVER }),
  ...Object.entries(LIMITS).map(
    ([name, limit]) => [`LIMITS.${name}`, limit] as const
  ),
])

function forEachTable(statements: string): string {
  return `do $$
    declare
      name regclass;
      policy name;
      grantee regrole;
    begin
      for name in select oid from pg_class where relnamespace = 'public'::regnamespace
        and relkind = 'r' and pg_get_userbyid(relowner) = current_user
      loop ${statements} end loop;
    end $$;`
}

// Triggers, and defaults that call a function, go with the schema.
const DROP = `drop schema if exists rules cascade; ${forEachTable(`
  for policy in select polname from pg_policy where polrelid = name loop
    execute format('drop policy %I on %s', policy, name);
  end loop;
  for grantee in select oid from pg_roles where rolname in ('wishlist_session', 'wishlist_caller') loop
    execute format('revoke all on %s from %s', name, grantee);
  end loop;`)}`

// Whatever the files do not open stays closed, also a table that they never name.
const CLOSE = `revoke execute on all functions in schema rules from public;
  ${forEachTable("execute format('alter table %s enable row level security', name);")}`

export function readDefinitions(): Definitions {
  const sql = fs
    .readdirSync(SQL_DIR)
    .filter((name) => /^\d+-.+\.sql$/.test(name))
    .sort()
    .map((name) => fs.readFileSync(path.join(SQL_DIR, name), "utf8"))
    .join("\n")
    .replaceAll("\r\n", "\n")
    .replace(
      /{{([\w.]+)}}/g,
      (text, name: string) => `${CONSTANTS.get(name) ?? text}`
    )
  const { edition } = JSON.parse(
    fs.readFileSync(EDITION_PATH, "utf8")
  ) as Edition
  return { edition, checksum: hash("sha256", sql), sql }
}

export async function appliedEdition(
  client: pg.ClientBase
): Promise<Edition | null> {
  const { rows } = await client.query<{ applied: Edition | null }>(
    "select obj_description(to_regnamespace('rules'), 'pg_namespace')::json as applied"
  )
  return rows[0]!.applied
}

export async function dropDefinitions(client: pg.ClientBase): Promise<void> {
  await client.query(DROP)
}

export async function applyDefinitions(
  client: pg.ClientBase,
  { sql, ...edition }: Definitions
): Promise<void> {
  // Definer functions keep this path, which ends in pg_temp so that nothing can be slipped in.
  await client.query(
    "create schema rules; set local search_path = rules, public, pg_temp"
  )
  await client.query(sql)
  await client.query(`${CLOSE}
    comment on schema rules is '${JSON.stringify(edition)}';
    set local search_path = public, rules`)
}
