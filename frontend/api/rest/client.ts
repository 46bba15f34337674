import { onlineManager } from "@tanstack/react-query"
import type { ErrorReply } from "@wishlist/contract"
import { create, isAxiosError, type AxiosRequestConfig } from "axios"
import { loseSession } from "@/api/auth/session"
import { currentToken } from "@/api/auth/session-store"
import { SERVER_URL } from "@/api/device/server-url"
import { ApiError, hasCode } from "./api-error"
import { probeServer, reportReachable } from "./connectivity"
import type { Arguments, Method, Reply, RouteOf } from "./operations"

const TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 120_000
/** After this long without an answer, the server is asked whether it is there at all. */
const PATIENCE_MS = 1500

export const http = create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

/** Deletions that got no answer. If a second try finds nothing, the first one worked. */
const unconfirmedDeletions = new Set<string | undefined>()

export function authorization(
  token: string | undefined
): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorReply> & { id?: string }>(error)) throw error
  const { code, message, fields, id } = error.response?.data ?? {}
  if (code && message) return new ApiError(code, message, fields, id)
  // Any other answer is a proxy's.
  if (error.response?.status === 413) return ApiError.of("too_large")
  return ApiError.of(error.code === "ETIMEDOUT" ? "timeout" : "unreachable")
}

async function send<T>(config: AxiosRequestConfig): Promise<T> {
  const token = currentToken()
  // Signing in is always worth a try.
  const isWrite = !!token && config.method !== "get"
  if (isWrite && !onlineManager.isOnline()) throw ApiError.of("offline")

  // A photo is slow, and may leave a probe no room on the line.
  const doubt =
    config.timeout === UPLOAD_TIMEOUT_MS
      ? undefined
      : setTimeout(probeServer, PATIENCE_MS)
  const outcome = await http
    .request<T>({
      ...config,
      headers: { ...config.headers, ...authorization(token) },
    })
    .catch(toApiError)
    .finally(() => clearTimeout(doubt))
  // A late reply must not reach the next person's cache.
  if (token !== currentToken()) throw ApiError.of("signed_out")

  if (hasCode(outcome, "timeout")) probeServer()
  else reportReachable(!hasCode(outcome, "unreachable", "unavailable"))
  if (token && hasCode(outcome, "signed_out")) await loseSession()

  const isDeletion = config.method === "delete"
  if (isWrite && hasCode(outcome, "timeout", "unreachable")) {
    if (isDeletion) unconfirmedDeletions.add(config.url)
    throw ApiError.of("unconfirmed")
  }
  const isSecondTry = isDeletion && unconfirmedDeletions.delete(config.url)
  if (isSecondTry && hasCode(outcome, "not_found")) return undefined as T
  if (outcome instanceof ApiError) throw outcome
  return outcome.data
}

type Input = {
  path?: Record<string, string>
  query?: object
  body?: unknown
  key?: string | null
}

type Call<M extends Method> = <R extends RouteOf<M>>(
  route: R,
  ...input: Arguments<M, R>
) => Promise<Reply<M, R>>

function callWith<M extends Method>(method: M): Call<M> {
  function call(route: string, input: Input = {}): Promise<unknown> {
    const { path = {}, query, body, key } = input
    const isUpload = body instanceof ArrayBuffer
    return send({
      method,
      url: route.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name]!)
      ),
      params: query,
      data: body ?? (method === "post" || method === "put" ? {} : undefined),
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        "Idempotency-Key": key,
        ...(isUpload && { "Content-Type": "application/octet-stream" }),
      },
    })
  }
  return call as unknown as Call<M>
}

/** The server's routes, typed from its OpenAPI document. Offline, a write is refused, not queued. */
export const api = {
  get: callWith("get"),
  post: callWith("post"),
  put: callWith("put"),
  patch: callWith("patch"),
  delete: callWith("delete"),
}
