import { onlineManager } from "@tanstack/react-query"
import { errorSchema } from "@wishlist/contract"
import { create, type AxiosError, type AxiosRequestConfig } from "axios"
import { endSession } from "@/api/auth/session"
import { currentToken } from "@/api/auth/session-store"
import { SERVER_URL } from "@/api/device/server-url"
import { ApiError, hasCode } from "./api-error"
import { probeServer, reportReachable } from "./connectivity"

const TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 120_000

const http = create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

export function authorization(
  token: string | undefined
): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

function toApiError({ response, code }: AxiosError): ApiError {
  const reply = errorSchema.safeParse(response?.data).data
  if (reply) return new ApiError(reply.code, reply.message, reply.fields)
  // Any other answer is a proxy's.
  if (response?.status === 413) return ApiError.of("too_large")
  return ApiError.of(code === "ETIMEDOUT" ? "timeout" : "unreachable")
}

async function send<T>(config: AxiosRequestConfig): Promise<T> {
  const token = currentToken()
  // Writes are never queued. Signing in is always worth a try.
  if (token && config.method !== "GET" && !onlineManager.isOnline())
    throw ApiError.of("offline")

  const outcome = await http
    .request<T>({
      ...config,
      headers: { ...config.headers, ...authorization(token) },
    })
    .catch(toApiError)
  // A late reply must not reach the next person's cache.
  if (token !== currentToken()) throw ApiError.of("signed_out")

  if (hasCode(outcome, "timeout")) probeServer()
  else reportReachable(!hasCode(outcome, "unreachable", "unavailable"))
  if (token && hasCode(outcome, "signed_out")) await endSession()
  if (outcome instanceof ApiError) throw outcome
  return outcome.data
}

export const rest = {
  get: <T>(url: string, params?: object): Promise<T> =>
    send({ method: "GET", url, params }),
  post: <T = void>(url: string, data: object = {}): Promise<T> =>
    send({ method: "POST", url, data }),
  put: (url: string, data: object): Promise<void> =>
    send({ method: "PUT", url, data }),
  patch: <T>(url: string, data: object): Promise<T> =>
    send({ method: "PATCH", url, data }),
  delete: <T = void>(url: string): Promise<T> =>
    send({ method: "DELETE", url }),
  upload: <T>(url: string, data: ArrayBuffer): Promise<T> =>
    send({
      method: "PUT",
      url,
      data,
      timeout: UPLOAD_TIMEOUT_MS,
      headers: { "Content-Type": "application/octet-stream" },
    }),
}

/** Wipes the device without waiting, so that it also works with no connection. */
export async function signOut(): Promise<void> {
  http
    .delete("/auth/session", { headers: authorization(currentToken()) })
    .catch(() => {})
  await endSession()
}
