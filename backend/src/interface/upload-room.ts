import { LIMITS } from "@wishlist/contract"
import type { FastifyReply, FastifyRequest } from "fastify"
import { Refusal } from "../domain/refusal"

const BYTES_PER_SESSION = 3 * LIMITS.imageBytes
const BYTES_IN_ALL = 4 * LIMITS.imageBytes
/** Such as a photo that the app has shrunk. These never wait for the large ones. */
const SMALL_BYTES = 1024 * 1024

const bytesBySession = new Map<string, number>()
const waiting = new Set<() => void>()
const handlers = new WeakMap<FastifyRequest, Promise<unknown>>()
let bytesInAll = 0

/** A body stays in memory while its handler runs, also after its sender has hung up. */
export function keepUploadRoom<T>(
  request: FastifyRequest,
  handler: Promise<T>
): Promise<T> {
  handlers.set(request, handler)
  return handler
}

function whenDone(reply: FastifyReply, free: () => void): void {
  reply.raw.once("close", () => {
    Promise.resolve(handlers.get(reply.request)).then(free, free)
  })
}

function sizeOf(request: FastifyRequest): number {
  return Math.min(
    Number(request.headers["content-length"] ?? Infinity),
    request.routeOptions.bodyLimit
  )
}

/** Bounds the memory that one session's uploads can fill at a time. */
export function reserveUploadRoom(
  token: string,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const bytes = sizeOf(request)
  const total = (bytesBySession.get(token) ?? 0) + bytes
  if (total > BYTES_PER_SESSION) throw new Refusal("too_often")
  bytesBySession.set(token, total)
  whenDone(reply, () => {
    const left = (bytesBySession.get(token) ?? 0) - bytes
    if (left > 0) bytesBySession.set(token, left)
    else bytesBySession.delete(token)
  })
}

/**
 * Bounds the memory of everyone's uploads, by leaving a body unread until there is room.
 * It waits and never refuses, since an owner's answer must not depend on what givers send.
 */
export async function waitForUploadRoom(
  request: FastifyRequest,
  reply: FastifyReply
): Promise<void> {
  const bytes = sizeOf(request)
  if (bytes <= SMALL_BYTES) return
  while (bytesInAll + bytes > BYTES_IN_ALL)
    await new Promise<void>((wake) => waiting.add(wake))
  if (reply.raw.closed) return
  bytesInAll += bytes
  whenDone(reply, () => {
    bytesInAll -= bytes
    for (const wake of waiting) wake()
    waiting.clear()
  })
}
