import { idSchema } from "@wishlist/contract"
import type { FastifyReply, HTTPMethods } from "fastify"
import { z } from "zod"
import type { JsonText } from "../application/json-text"
import type { Intent } from "../application/once"
import type { Caller, Services, Tables } from "../application/ports"

export type Context<Params, Query, Body> = {
  services: Services
  /** Throws when read on an open route without a token. */
  caller: Caller
  token: string | undefined
  /** The client's network address. */
  client: string
  params: Params
  query: Query
  body: Body
  /** On a route that `takesKey`, when the request has one. */
  intent: Intent | undefined
  reply: FastifyReply
}

export type Route<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown,
> = {
  method: HTTPMethods
  url: string
  summary: string
  /** Works without a token. */
  isOpen?: boolean
  /** It creates, and so takes an Idempotency-Key. */
  takesKey?: boolean
  params?: z.ZodType<Params>
  query?: z.ZodType<Query>
  body?: z.ZodType<Body>
  reply?: z.ZodType<Reply>
  /** By default 200 with a reply and 204 without. The first is the usual one. */
  statuses?: number[]
  /** Where the body or the reply is not JSON. */
  consumes?: "image" | "form"
  produces?: "image/webp" | "text/html"
  /** For a body above the usual limit, which is read only once `earlyRefusal` has passed. */
  bodyLimit?: number
  /**
   * Puts a 404 or 403 ahead of a complaint about the input. It protects nothing,
   * since valid input goes straight to `handle`.
   */
  earlyRefusal?(tables: Tables, params: Params): Promise<unknown>
  handle(
    context: Context<Params, Query, Body>
  ): Promise<NoInfer<Reply | JsonText<Reply>>>
}

/** Ties a handler's types to its schemas. */
export function route<Params, Query, Body, Reply = void>(
  definition: Route<Params, Query, Body, Reply>
): Route {
  return definition
}

export function statusesOf({ statuses, reply }: Route): number[] {
  return statuses ?? [reply ? 200 : 204]
}

export const byId = z.object({ id: idSchema })
export const byMember = z.object({ id: idSchema, profileId: idSchema })

export const keyHeaderSchema = z.object({
  "idempotency-key": z
    .string()
    .regex(/^.{1,255}$/, "Use an Idempotency-Key of 1 to 255 characters")
    .optional(),
})
