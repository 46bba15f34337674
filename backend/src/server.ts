import type { AddressInfo } from "node:net"
import type { FastifyInstance } from "fastify"
import type { Logger } from "pino"
import type { Announcement } from "./application/live"
import type { IdentityProvider, SendMail, Services } from "./application/ports"
import { SetupError } from "./domain/setup-error"
import { createDatabase } from "./infrastructure/database/database"
import type { Engine } from "./infrastructure/database/engine"
import { migrate } from "./infrastructure/database/migrate"
import { openEngine } from "./infrastructure/database/open"
import { jsonLogger } from "./infrastructure/logger"
import { printMail, smtpMailer } from "./infrastructure/mail"
import { buildApp } from "./interface/app"
import { SOCIAL_CALLBACK_PATH } from "./interface/routes/sign-in"
import { Hub } from "./interface/socket/hub"
import { WEB_DIR } from "./paths"
import type { Settings } from "./settings"

const SWEEP_EVERY_MS = 10 * 60 * 1000

export type Server = {
  /** Where it listens. `services.publicUrl` is where people open it. */
  url: string
  app: FastifyInstance
  engine: Engine
  hub: Hub
  services: Services
  close(): Promise<void>
}

export type Overrides = { sendMail?: SendMail; log?: Logger; webDir?: string }

async function identityProviders(
  settings: Settings,
  redirectUri: () => string
): Promise<IdentityProvider[]> {
  if (settings.providers.length === 0) return []
  const { openIdProvider } = await import("./infrastructure/openid")
  return settings.providers.map((provider) =>
    openIdProvider(provider, redirectUri)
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
  const { smtp } = settings
  const services: Services = {
    database,
    sendMail:
      overrides.sendMail ??
      (smtp ? await smtpMailer(smtp.url, smtp.from, log) : printMail),
    // Loaded with the first upload, to keep its libraries out of an idle server's memory.
    prepareImage: async (upload) =>
      (await import("./infrastructure/images")).prepareImage(upload),
    providers: await identityProviders(
      settings,
      () => services.publicUrl + SOCIAL_CALLBACK_PATH
    ),
    publicUrl: "",
    rateLimitScale: settings.rateLimitScale,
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

  const sweeper = setInterval(() => {
    database
      .call("sweep_expired")
      .catch((err) => log.warn({ err }, "sweep failed"))
  }, SWEEP_EVERY_MS)

  async function close(): Promise<void> {
    clearInterval(sweeper)
    hub.restartAll()
    await app.close()
    await engine.close()
  }
  return { url, app, engine, hub, services, close }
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
