import { normalizeIP } from "@fastify/rate-limit"
import { messagesByField } from "@wishlist/contract"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import type { z } from "zod"
import { JsonText } from "../application/json-text"
import type { Caller, Services } from "../application/ports"
import { Refusal } from "../domain/refusal"
import { statusesOf, type Route } from "./route"
import { reserveUploadRoom } from "./upload-room"

const LARGE_BODIES_PER_MINUTE = 60

export function tokenOf(request: FastifyRequest): string | undefined {
  return /^Bearer (\S{1,200})$/i.exec(request.headers.authorization ?? "")?.[1]
}

function parse<T>(
  schema: z.ZodType<T> | undefined,
  input: unknown
): T | undefined {
  if (schema && input instanceof Refusal) throw input
  const result = schema?.safeParse(input ?? {})
  if (!result?.error) return result?.data
  const fields = messagesByField(result.error)
  throw new Refusal("invalid_input", Object.values(fields)[0], fields)
}

export function registerRoute(
  app: FastifyInstance,
  services: Services,
  route: Route
): void {
  const status = statusesOf(route)[0]!

  function callerOf(request: FastifyRequest): Caller {
    const token = tokenOf(request)
    if (!token) throw new Refusal("signed_out")
    return services.database.as(token)
  }

  function paramsOf(request: FastifyRequest): unknown {
    const result = route.params?.safeParse(request.params)
    if (result?.error) throw new Refusal("not_found")
    return result?.data
  }

  /** Refuses in the API's order: 401, then 404, then 403. */
  async function checkAccess(request: FastifyRequest): Promise<void> {
    if (route.isOpen) return
    await callerOf(request).transaction(async (tables) => {
      const params = paramsOf(request)
      await route.earlyRefusal?.(tables, params)
    })
  }

  async function admitLargeBody(
    request: FastifyRequest,
    reply: FastifyReply
  ): Promise<void> {
    reserveUploadRoom(tokenOf(request) ?? "", request, reply)
    await checkAccess(request)
  }

  // Valid input goes straight to the use case, which checks access in the same round trip.
  async function readInput(
    request: FastifyRequest
  ): Promise<Record<"params" | "query" | "body", unknown>> {
    try {
      return {
        params: paramsOf(request),
        query: parse(route.query, request.query),
        body:
          route.consumes === "image"
            ? request.body
            : parse(route.body, request.body),
      }
    } catch (error) {
      await checkAccess(request)
      throw error
    }
  }

  app.route({
    method: route.method,
    url: route.url,
    bodyLimit: route.bodyLimit,
    preParsing: route.bodyLimit ? admitLargeBody : undefined,
    config: {
      needsToken: !route.isOpen,
      rateLimit: route.bodyLimit
        ? { max: Math.ceil(LARGE_BODIES_PER_MINUTE * services.rateLimitScale) }
        : undefined,
    },
    async handler(request, reply) {
      const { params, query, body } = await readInput(request)
      const result = await route.handle({
        services,
        get caller() {
          return callerOf(request)
        },
        token: tokenOf(request),
        get client() {
          return normalizeIP(request.ip)
        },
        params,
        query,
        body,
        reply: reply.code(status),
      })
      if (result instanceof JsonText)
        return reply.type("application/json; charset=utf-8").send(result.text)
      return reply.send(route.reply && result)
    },
  })
}
