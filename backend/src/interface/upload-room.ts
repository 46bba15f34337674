import { LIMITS } from "@wishlist/contract"
import type { FastifyReply, FastifyRequest } from "fastify"
import { Refusal } from "../domain/refusal"

const BYTES_PER_SESSION = 3 * LIMITS.imageBytes

const bytesUnderWay = new Map<string, number>()

/** Bounds the memory that one session's uploads can fill at a time. */
export function reserveUploadRoom(
  token: string,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const bytes = Math.min(
    Number(request.headers["content-length"] ?? Infinity),
    request.routeOptions.bodyLimit
  )
  const total = (bytesUnderWay.get(token) ?? 0) + bytes
  if (total > BYTES_PER_SESSION) throw new Refusal("too_often")
  bytesUnderWay.set(token, total)
  reply.raw.once("close", () => {
    const left = (bytesUnderWay.get(token) ?? 0) - bytes
    if (left > 0) bytesUnderWay.set(token, left)
    else bytesUnderWay.delete(token)
  })
}
