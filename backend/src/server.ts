import type { AddressInfo } from "node:net"
import type { FastifyInstance } from "fastify"
import type { Logger } from "pino"
import type { Announcement } from "./application/live"
import { mailUnreadNotices } from "./application/notice-mail"
import type { IdentityProvider, SendMail, Services } from "./application/ports"
import { Refusal } from "./domain/refusal"
import { SetupError } from "./domain/setup-error"
import { createDatabase } from "./infrastructure/database/database"
import type { Engine } from "./infrastructure/database/engine"
import { migrate } from "./infrastructure/database/migrate"
import { openEngine } from "./infrastructure/database/open"
import { jsonLogger } from "./infrastructure/logger"
import { openMailer } from "./infrastructure/mail"
import { repeatChores } from "./infrastructure/chores"
import { buildApp } from "./interface/app"
import { SOCIAL_CALLBACK_PATH } from "./interface/routes/sign-in"
import { Hub } from "./interface/socket/hub"
import { WEB_DIR } from "./paths"
import type { Settings } from "./settings"

const CHORE_PAUSE_MS = 5 * 60 * 1000

export type Server = {
  /** Where it listens. `services.publicUrl` is where people open it. */
  url: string
  app: FastifyInstance
  engine: Engine
  hub: Hub
  services: Services
  /** One round of what a timer does: mails who is due, and returns how many. */
  mailNotices(): Promise<number>
  close(): Promise<void>
}

export type Overrides = {
  sendMail?: SendMail
  log?: Logger
  webDir?: string
  chorePauseMs?: number
}

async function identityProviders(
  settings: Settings,
  redirectUri: () => string,
  log: Logger
): Promise<IdentityProvider[]> {
  if (settings.providers.length === 0) return []
  const { openIdProvider } = await import("./infrastructure/openid")
  return settings.providers.map((provider) =>
    openIdProvider(provider, redirectUri, log)
  )
}

function localUrl(app: FastifyInstance): string {
  const { address, family, port } = app.server.address() as AddressInfo
  if (address === "0.0.0.0" || address === "::")
    return `http://127.0.0.1:${port}`
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`
}

async function serve(
  engine: Engine,
  settings: Settings,
  log: Logger,
  overrides: Overrides
): Promise<Server> {
  await migrate(engine.pool)
  const database = createDatabase(engine.pool)
  const mailer = await openMailer(settings.smtp, log)
  const services: Services = {
    database,
    sendMail: overrides.sendMail ?? mailer.send,
    async prepareImage(upload) {
      if (!engine.hasRoom()) throw new Refusal("storage_low")
      // Loaded with the first upload, to keep its libraries out of an idle server's memory.
      return (await import("./infrastructure/images")).prepareImage(upload)
    },
    providers: await identityProviders(
      settings,
      () => services.publicUrl + SOCIAL_CALLBACK_PATH,
      log
    ),
    publicUrl: "",
    rateLimitScale: settings.rateLimitScale,
    signUp: settings.signUp,
  }

  const hub = new Hub(database, log)
  await engine.listen({
    onAnnouncement: (payload) =>
      hub.announce(JSON.parse(payload) as Announcement),
    onGap: () => hub.restartAll(),
  })
  const app = await buildApp({
    services,
    hub,
    log,
    settings,
    webDir: overrides.webDir ?? WEB_DIR,
  })
  await app
    .listen({ host: settings.host, port: settings.port })
    .catch((error: Error) => {
      throw new SetupError(
        `Cannot listen there. Check HOST and PORT: ${error.message}`
      )
    })
  const url = localUrl(app)
  services.publicUrl = settings.publicUrl ?? url

  const { chorePauseMs = CHORE_PAUSE_MS } = overrides
  const stopChores = repeatChores(log, chorePauseMs, {
    sweep: () => database.call("sweep_expired"),
    remind: () => database.call("remind_givers"),
    // A terminal is no mailbox.
    ...(settings.smtp && { mail: (stop) => mailUnreadNotices(services, stop) }),
  })
  const mailNotices = (): Promise<number> => mailUnreadNotices(services)

  async function close(): Promise<void> {
    mailer.close()
    await stopChores()
    hub.restartAll()
    await app.close()
    await engine.close()
  }
  return { url, app, engine, hub, services, mailNotices, close }
}

export async function startServer(
  settings: Settings,
  overrides: Overrides = {}
): Promise<Server> {
  const log = overrides.log ?? jsonLogger(settings.logLevel)
  const engine = await openEngine(settings.storage, log)
  try {
    return await serve(engine, settings, log, overrides)
  } catch (error) {
    await engine.close()
    throw error
  }
}
