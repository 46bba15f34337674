import { normalizeIP } from "@fastify/rate-limit"
import { messagesByField } from "@wishlist/contract"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import type { z } from "zod"
import { JsonText } from "../application/json-text"
import type { Intent } from "../application/once"
import type { Caller, Services } from "../application/ports"
import { Refusal } from "../domain/refusal"
import { hashSecret } from "../domain/secrets"
import { keyHeaderSchema, statusesOf, type Route } from "./route"
import {
  keepUploadRoom,
  reserveUploadRoom,
  waitForUploadRoom,
} from "./upload-room"

type Input = Record<"params" | "query" | "body", unknown> & {
  intent: Intent | undefined
}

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

  /** Parsed input is compared, so that the order of keys and stray spaces make no other request. */
  function intentOf(
    request: FastifyRequest,
    input: unknown[]
  ): Intent | undefined {
    if (!route.takesKey) return undefined
    const key = parse(keyHeaderSchema, request.headers)?.["idempotency-key"]
    if (key === undefined) return undefined
    return {
      keyHash: hashSecret(key),
      requestHash: hashSecret(JSON.stringify([route.url, ...input])),
    }
  }

  async function admitLargeBody(
    request: FastifyRequest,
    reply: FastifyReply
  ): Promise<void> {
    reserveUploadRoom(tokenOf(request) ?? "", request, reply)
    await checkAccess(request)
    await waitForUploadRoom(request, reply)
  }

  // Valid input goes straight to the use case, which checks access in the same round trip.
  async function readInput(request: FastifyRequest): Promise<Input> {
    try {
      const params = paramsOf(request)
      const query = parse(route.query, request.query)
      const body =
        route.consumes === "image"
          ? request.body
          : parse(route.body, request.body)
      return { params, query, body, intent: intentOf(request, [params, body]) }
    } catch (error) {
      await checkAccess(request)
      throw error
    }
  }

  async function answer(
    request: FastifyRequest,
    reply: FastifyReply
  ): Promise<unknown> {
    const input = await readInput(request)
    const result = await route.handle({
      services,
      get caller() {
        return callerOf(request)
      },
      token: tokenOf(request),
      get client() {
        return normalizeIP(request.ip)
      },
      ...input,
      reply: reply.code(status),
    })
    if (result instanceof JsonText)
      return reply.type("application/json; charset=utf-8").send(result.text)
    return reply.send(route.reply && result)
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
    handler: route.bodyLimit
      ? (request, reply) => keepUploadRoom(request, answer(request, reply))
      : answer,
  })
}
