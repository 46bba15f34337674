import type { ErrorCode } from "@wishlist/contract"
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from "kysely"
import type pg from "pg"
import type { Database } from "../../application/ports"
import type { DB } from "../../application/tables"
import { Refusal } from "../../domain/refusal"
import { hashSecret } from "../../domain/secrets"
import { statementSender } from "./statements"

const REFUSED = "WL000"
const DEADLOCK = "40P01"
// The row that a write needs, or the right to it, went away while the request ran.
const LOST_A_RACE = /^23503 |^42501 new row violates row-level security/
// Connection faults by SQLSTATE, system error code or the driver's message.
const UNREACHABLE =
  /^(08|53|57P0|E[A-Z_]+ )|Connection terminated|not queryable|timeout exceeded/
const DEADLOCK_RETRIES = 2

function translate(error: unknown): unknown {
  if (error instanceof Refusal) return error
  const { code, message, detail } = error as pg.DatabaseError
  if (code === REFUSED)
    return new Refusal(message as ErrorCode, detail || undefined)
  if (LOST_A_RACE.test(`${code} ${message}`)) return new Refusal("not_found")
  if (UNREACHABLE.test(`${code} ${message}`)) return new Refusal("unavailable")
  return error
}

async function attempt<T>(work: () => Promise<T>): Promise<T> {
  for (let retries = DEADLOCK_RETRIES; ; retries--) {
    try {
      return await work()
    } catch (error) {
      const isDeadlock = (error as pg.DatabaseError).code === DEADLOCK
      if (!isDeadlock || retries === 0) throw translate(error)
    }
  }
}

export function createDatabase(pool: pg.Pool): Database {
  const kysely = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
  const send = statementSender(pool)

  // FROM runs before the select list, so act_as() names the caller in the same round trip.
  function call<T>(
    name: string,
    args: unknown[],
    tokenHash?: string
  ): Promise<T> {
    const places = args.map((_, index) => `$${index + 1}`).join()
    const from = tokenHash ? ` from act_as($${args.length + 1})` : ""
    const query: pg.QueryArrayConfig = {
      name: tokenHash ? `caller ${name}` : name,
      text: `select ${name}(${places})${from}`,
      values: tokenHash ? [...args, tokenHash] : args,
      rowMode: "array",
    }
    return attempt(async () => {
      const { rows } = await send<[T]>(query)
      return rows[0]![0]
    })
  }

  return {
    call: (name, ...args) => call(name, args),
    as(token) {
      const tokenHash = hashSecret(token)
      return {
        call: (name, ...args) => call(name, args, tokenHash),
        transaction: (work) =>
          attempt(() =>
            kysely.transaction().execute(async (tables) => {
              const { rows } = await sql<{
                me: string
              }>`select act_as(${tokenHash}) as me`.execute(tables)
              return work(tables, rows[0]!.me)
            })
          ),
      }
    },
  }
}
