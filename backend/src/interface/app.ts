import { randomUUID } from "node:crypto"
import compress, { type FastifyCompressOptions } from "@fastify/compress"
import { LIMITS } from "@wishlist/contract"
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from "fastify"
import type { Services } from "../application/ports"
import { Refusal } from "../domain/refusal"
import type { Settings } from "../settings"
import { BODY_READERS } from "./body-readers"
import { sendFailure } from "./failures"
import { logRequests, serveHealth, serveMetrics } from "./observability"
import { servePages } from "./pages"
import { protect } from "./protection"
import { registerRoute } from "./register-route"
import { ROUTES } from "./routes"
import { serveSocket } from "./socket/endpoint"
import type { Hub } from "./socket/hub"

const COMPRESSION: FastifyCompressOptions = {
  encodings: ["gzip"],
  zlibOptions: { level: 3 },
  // Streamed, a reply has no Content-Length, which would vary with its random ids.
  syncThreshold: 0,
  // A packed body would be larger than the room that is reserved for it.
  globalDecompression: false,
}

export type AppParts = {
  services: Services
  hub: Hub
  log: FastifyBaseLogger
  settings: Settings
  webDir: string
}

export async function buildApp({
  services,
  hub,
  log,
  settings,
  webDir,
}: AppParts): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    exposeHeadRoutes: false,
    // A whole share message may stand in for an invite code.
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: sendFailure,
  })
  app.setErrorHandler(sendFailure)
  app.setNotFoundHandler((request, reply) =>
    sendFailure(new Refusal("not_found"), request, reply)
  )
  logRequests(app)
  await protect(app, settings)
  if (settings.metricsToken) await serveMetrics(app, hub, settings.metricsToken)
  serveHealth(app, services.database)
  await serveSocket(app, services, hub)

  for (const [kind, addReader] of Object.entries(BODY_READERS)) {
    await app.register(async (api) => {
      api.removeAllContentTypeParsers()
      await addReader(api)
      await api.register(compress, COMPRESSION)
      api.addHook("onRequest", (request, reply, done) => {
        reply
          .header("cache-control", "no-store")
          .header("x-request-id", request.id)
        done()
      })
      for (const route of ROUTES) {
        if ((route.consumes ?? "json") === kind)
          registerRoute(api, services, route)
      }
    })
  }
  await servePages(app, webDir, services)
  return app
}
