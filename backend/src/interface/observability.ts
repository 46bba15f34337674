import { setTimeout as sleep } from "node:timers/promises"
import type { FastifyInstance } from "fastify"
import type { Database } from "../application/ports"
import { Refusal } from "../domain/refusal"
import { hashSecret } from "../domain/secrets"
import { tokenOf } from "./register-route"
import type { Hub } from "./socket/hub"

const HEALTHY_WITHIN_MS = 3000

/** Logs the route's pattern, since an address can hold an invite code or an id. */
export function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      "request"
    )
    done()
  })
}

export function serveHealth(app: FastifyInstance, database: Database): void {
  let check: Promise<unknown> | undefined
  app.get(
    "/healthz",
    { exposeHeadRoute: true, config: { rateLimit: false } },
    async (_request, reply) => {
      // Requests share one check, so that they do not pile up behind a long statement.
      check ??= database.call("me").finally(() => (check = undefined))
      const isLate = sleep(HEALTHY_WITHIN_MS, true, { ref: false })
      if (await Promise.race([check.then(() => false), isLate]))
        throw new Refusal("unavailable")
      return reply.header("cache-control", "no-store").send({ status: "ok" })
    }
  )
}

/** Not by route: on a family's server, a count of reservations would be a spoiler. */
export async function serveMetrics(
  app: FastifyInstance,
  hub: Hub,
  token: string
): Promise<void> {
  const { collectDefaultMetrics, Gauge, Histogram, Registry } =
    await import("prom-client")
  const register = new Registry()
  collectDefaultMetrics({ register })
  const durations = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time to answer a request",
    labelNames: ["outcome"],
    registers: [register],
  })
  const sockets = new Gauge({
    name: "open_sockets",
    help: "Signed-in sockets",
    registers: [register],
  })

  app.addHook("onResponse", (_request, reply, done) => {
    durations.observe(
      { outcome: reply.statusCode < 500 ? "answered" : "failed" },
      reply.elapsedTime / 1000
    )
    done()
  })
  app.get("/metrics", async (request, reply) => {
    if (hashSecret(tokenOf(request) ?? "") !== hashSecret(token))
      throw new Refusal("not_found")
    sockets.set(hub.size)
    return reply
      .header("cache-control", "no-store")
      .type(register.contentType)
      .send(await register.metrics())
  })
}
