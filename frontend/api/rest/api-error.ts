import type { ErrorCode } from "@wishlist/contract"
import { ERRORS } from "@wishlist/contract/plain"
import { logFault } from "@/api/logger"

/** Failures that the app finds out for itself. */
const LOCAL = {
  offline: "You’re offline. Connect to make changes.",
  unreachable:
    "The server could not be reached. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  unconfirmed:
    "No answer came, so this may or may not have gone through. Try again: nothing is done twice.",
}

type Code = ErrorCode | keyof typeof LOCAL

export class ApiError extends Error {
  constructor(
    readonly code: Code,
    message: string,
    readonly fields: Record<string, string> = {},
    /** What a reused Idempotency-Key created. */
    readonly id?: string
  ) {
    super(message)
  }

  static of(code: Code): ApiError {
    return new ApiError(
      code,
      code in LOCAL
        ? LOCAL[code as keyof typeof LOCAL]
        : ERRORS[code as ErrorCode][1]
    )
  }
}

export function hasCode(error: unknown, ...codes: Code[]): boolean {
  return error instanceof ApiError && codes.includes(error.code)
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : "Something went wrong in the app. Check what was saved before you try again."
}

/** Whatever is no refusal and no lost connection is a mistake in the app. */
export function logIfUnexpected(error: unknown): void {
  if (!(error instanceof ApiError)) logFault(error)
}
