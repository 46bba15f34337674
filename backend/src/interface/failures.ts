import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { Refusal } from "../domain/refusal"

function asRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest
): Refusal {
  if (error instanceof Refusal) return error
  const { statusCode = 500 } = error
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1024 / 1024
    const limit = megabytes >= 1 ? `${megabytes} MB` : `${megabytes * 1024} kB`
    return new Refusal("too_large", `That is too large. The limit is ${limit}.`)
  }
  if (statusCode === 403 || statusCode === 404 || statusCode === 414)
    return new Refusal("not_found")
  if (statusCode < 500)
    return new Refusal("invalid_input", "The request could not be read.")
  request.log.error({ err: error }, "request failed")
  return new Refusal("server_fault")
}

/** Every failure leaves as one of the contract's errors, so no library's or database's text does. */
export function sendFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = asRefusal(error, request)
  void reply
    .code(refusal.status)
    .header("cache-control", "no-store")
    .send(refusal.toReply())
}
