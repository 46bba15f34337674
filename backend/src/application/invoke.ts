import { sql } from "kysely"
import type { Tables } from "./ports"
import type { Routines } from "./routines"

/** Calls a function of backend/sql/ inside a transaction. */
export async function invoke<Name extends keyof Routines>(
  tables: Tables,
  name: Name,
  ...args: Parameters<Routines[Name]>
): Promise<ReturnType<Routines[Name]>> {
  const { rows } = await sql<{
    result: ReturnType<Routines[Name]>
  }>`select ${sql.id(name)}(${sql.join(args)}) as result`.execute(tables)
  return rows[0]!.result
}
