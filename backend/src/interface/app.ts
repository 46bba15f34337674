import { randomUUID } from "node:crypto"
import formbody from "@fastify/formbody"
import helmet from "@fastify/helmet"
import rateLimit, { normalizeIP } from "@fastify/rate-limit"
import { LIMITS } from "@wishlist/contract"
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from "fastify"
import type { Services } from "../application/ports"
import { Refusal } from "../domain/refusal"
import type { Settings } from "../settings"
import { sendFailure } from "./failures"
import { logRequests, serveHealth, serveMetrics } from "./observability"
import { servePages } from "./pages"
import { registerRoute, tokenOf } from "./register-route"
import type { Route } from "./route"
import { ROUTES } from "./routes"
import { serveSocket } from "./socket/endpoint"
import type { Hub } from "./socket/hub"

const PER_SESSION_PER_MINUTE = 1200
// Pages and sign-in, for a whole party behind one address.
const PER_CLIENT_PER_MINUTE = 6000

export type AppParts = {
  services: Services
  hub: Hub
  log: FastifyBaseLogger
  settings: Settings
  webDir: string
}

async function protect(
  app: FastifyInstance,
  settings: Settings
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut a social login's pop-up off from the page that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: settings.publicUrl?.startsWith("https:")
      ? { includeSubDomains: false }
      : false,
  })

  const silent = {
    "x-ratelimit-limit": false,
    "x-ratelimit-remaining": false,
    "x-ratelimit-reset": false,
  }
  await app.register(rateLimit, {
    // By session, so that a giver on the owner's network uses up nothing of the owner's.
    keyGenerator: (request) =>
      `${tokenOf(request) ?? ` ${normalizeIP(request.ip)}`}`,
    max: (_request, key) =>
      Math.ceil(
        (key.startsWith(" ") ? PER_CLIENT_PER_MINUTE : PER_SESSION_PER_MINUTE) *
          settings.rateLimitScale
      ),
    addHeaders: silent,
    addHeadersOnExceeding: silent,
    errorResponseBuilder: () => new Refusal("too_often"),
  })
}

const BODY_READERS: Record<
  NonNullable<Route["consumes"]> | "json",
  (app: FastifyInstance) => unknown
> = {
  json(app) {
    // Many clients send a JSON content type with no body.
    const parseJson = app.getDefaultJsonParser("error", "error")
    app.addContentTypeParser<string>(
      "application/json",
      { parseAs: "string" },
      (request, text, done) =>
        text ? parseJson(request, text, done) : done(null)
    )
    app.addContentTypeParser<string>(
      "*",
      { parseAs: "string" },
      (_request, text, done) =>
        done(
          text
            ? new Refusal(
                "invalid_input",
                "Send JSON, with Content-Type: application/json."
              )
            : null
        )
    )
  },
  image: (app) =>
    app.addContentTypeParser(
      "*",
      { parseAs: "buffer" },
      (_request, bytes, done) => done(null, bytes)
    ),
  form: (app) => app.register(formbody),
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
  await servePages(app, webDir)
  return app
}
