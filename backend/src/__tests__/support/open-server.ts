import { randomUUID } from "node:crypto"
import { hashSecret } from "../../domain/secrets"
import {
  asOwner,
  inTransaction,
  withClient,
} from "../../infrastructure/database/engine"
import { startServer } from "../../server"
import { readSettings } from "../../settings"
import { until } from "./client"

/** The real server, by default on an in-memory database, with ways to look inside. */
export async function startOpenServer({
  env = {},
  storage = { kind: "memory" },
  ...overrides
} = {}) {
  const mails = []
  const settings = readSettings({
    PORT: "0",
    LOG_LEVEL: "error",
    RATE_LIMIT_SCALE: "1000",
    ...env,
  })
  const server = await startServer(
    { ...settings, storage },
    {
      sendMail: env.SMTP_URL
        ? undefined
        : async (mail) => void mails.push(mail),
      ...overrides,
    }
  )
  const { pool } = server.engine

  /** Past the policies, as the server's operator. */
  const sql = (text, values) =>
    asOwner(pool, async (client) => (await client.query(text, values)).rows)

  const heard = new Set()
  const announce = server.hub.announce.bind(server.hub)
  server.hub.announce = (announcement) => {
    if (announcement.type === "marker") heard.add(announcement.scope)
    announce(announcement)
  }

  return {
    ...server,
    mails,
    codeFor: (email) =>
      /\d{6}/.exec(
        mails.findLast((mail) => mail.to === email.trim().toLowerCase()).text
      )[0],
    sql,
    /** Real SQL, with no more rights than the person's requests have. */
    sqlAs: (person, text, values) =>
      withClient(pool, (client) =>
        inTransaction(client, async () => {
          await client.query("select act_as($1)", [hashSecret(person.token)])
          return (await client.query(text, values)).rows
        })
      ),
    /** Resolves once every event so far has been sent, so that silence can be asserted. */
    async settle() {
      const marker = randomUUID()
      await sql("select announce('marker', $1)", [marker])
      await until(() => heard.has(marker) && server.hub.queues.size === 0)
    },
  }
}
