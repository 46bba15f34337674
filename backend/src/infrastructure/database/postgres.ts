import { setTimeout as sleep } from "node:timers/promises"
import pg from "pg"
import type { Logger } from "pino"
import { SetupError } from "../../domain/setup-error"
import {
  CHANNEL,
  createPool,
  withClient,
  type Engine,
  type Listener,
} from "./engine"

const RECONNECT_MS = 500

export async function connectPostgres(
  connectionString: string,
  log: Logger
): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  }
  const pool = createPool(
    {
      ...config,
      max: 10,
      idleTimeoutMillis: 600_000,
      statement_timeout: 30_000,
    },
    log
  )

  try {
    await withClient(pool, async (client) => {
      const { rowCount } = await client.query(
        `select where current_setting('server_encoding') = 'UTF8'
           and current_setting('server_version_num')::int >= 150000`
      )
      if (!rowCount)
        throw new Error("it needs PostgreSQL 15 or newer, with UTF8 encoding")
    })
  } catch (error) {
    await pool.end()
    const { message, code } = error as NodeJS.ErrnoException
    throw new SetupError(`DATABASE_URL cannot be used: ${message || code}`)
  }

  let listening: pg.Client | undefined
  let isClosed = false

  async function listen(listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(config))
    client.on("error", (err) => log.warn({ err }, "live events interrupted"))
    client.on("notification", ({ payload }) =>
      listener.onAnnouncement(payload!)
    )
    try {
      await client.connect()
      await client.query(`listen ${CHANNEL}`)
    } catch (error) {
      await client.end()
      throw error
    }
    client.once("end", () => void listenAgain(listener))
  }

  async function listenAgain(listener: Listener): Promise<void> {
    if (!isClosed) listener.onGap()
    while (!isClosed) {
      try {
        await listen(listener)
        return listener.onGap()
      } catch {
        await sleep(RECONNECT_MS)
      }
    }
  }

  return {
    pool,
    listen,
    hasRoom: () => true,
    async close() {
      isClosed = true
      await Promise.all([listening?.end(), pool.end()])
    },
  }
}
