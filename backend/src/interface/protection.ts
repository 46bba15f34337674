import rateLimit, { normalizeIP } from "@fastify/rate-limit"
import type { FastifyInstance, FastifyRequest } from "fastify"
import helmet from "helmet"
import { LRUCache } from "lru-cache"
import { Refusal } from "../domain/refusal"
import type { Settings } from "../settings"
import { tokenOf } from "./register-route"

declare module "fastify" {
  interface FastifyContextConfig {
    needsToken?: boolean
  }
}

const PER_SESSION_PER_MINUTE = 1200
// Pages and sign-in, for a whole party behind one address.
const PER_CLIENT_PER_MINUTE = 6000
// No token holds a space.
const SIGNED_OUT = "signed out "

export async function protect(
  app: FastifyInstance,
  settings: Settings
): Promise<void> {
  // Built once. Fastify's plugin for it parses these options on every request.
  const addHeaders = helmet({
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
    strictTransportSecurity: settings.publicUrl?.startsWith("https:")
      ? { includeSubDomains: false }
      : false,
  })
  app.addHook("onRequest", (request, reply, done) =>
    addHeaders(request.raw, reply.raw, () => done())
  )

  // A token earns its own allowance by working once, or made-up ones would get round the limit.
  const working = new LRUCache<string, true>({ max: 20_000 })
  app.addHook("onResponse", (request, reply, done) => {
    const token = tokenOf(request)
    if (
      token &&
      request.routeOptions.config.needsToken &&
      reply.statusCode < 400
    )
      working.set(token, true)
    done()
  })
  function actorOf(request: FastifyRequest): string {
    const token = tokenOf(request)
    return token && working.has(token)
      ? token
      : SIGNED_OUT + normalizeIP(request.ip)
  }

  const silent = {
    "x-ratelimit-limit": false,
    "x-ratelimit-remaining": false,
    "x-ratelimit-reset": false,
  }
  await app.register(rateLimit, {
    // By session, so that a giver on the owner's network uses up nothing of the owner's.
    keyGenerator: actorOf,
    max: (_request, key) =>
      Math.ceil(
        (key.startsWith(SIGNED_OUT)
          ? PER_CLIENT_PER_MINUTE
          : PER_SESSION_PER_MINUTE) * settings.rateLimitScale
      ),
    addHeaders: silent,
    addHeadersOnExceeding: silent,
    errorResponseBuilder: () => new Refusal("too_often"),
  })
}
