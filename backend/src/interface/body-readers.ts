import formbody from "@fastify/formbody"
import { LIMITS } from "@wishlist/contract"
import type { FastifyInstance } from "fastify"
import { Refusal } from "../domain/refusal"
import { isOutOfBounds } from "../infrastructure/json-bounds"
import type { Route } from "./route"

// An unreadable body is passed on as its refusal, so that 401, 404 and 403 still come first.
function unreadable(): Refusal {
  return new Refusal(
    "invalid_input",
    "Send valid JSON, with Content-Type: application/json."
  )
}

function outOfBounds(): Refusal {
  return new Refusal(
    "invalid_input",
    "That JSON has too many values, too deep a nesting or too long a text."
  )
}

export const BODY_READERS: Record<
  NonNullable<Route["consumes"]> | "json",
  (app: FastifyInstance) => unknown
> = {
  json(app) {
    const parseJson = app.getDefaultJsonParser("error", "error")
    app.addContentTypeParser<Buffer>(
      "application/json",
      { parseAs: "buffer" },
      (request, bytes, done) => {
        // Many clients send a JSON content type with no body.
        if (bytes.length === 0) return done(null)
        if (
          bytes.length > LIMITS.bodyBytes &&
          isOutOfBounds(bytes, request.routeOptions.bodyLimit)
        )
          return done(null, outOfBounds())
        void parseJson(request, bytes.toString(), (error, body) =>
          done(null, error ? unreadable() : body)
        )
      }
    )
    app.addContentTypeParser<Buffer>(
      "*",
      { parseAs: "buffer" },
      (_request, bytes, done) =>
        done(null, bytes.length > 0 ? unreadable() : undefined)
    )
  },
  image: (app) =>
    app.addContentTypeParser(
      "*",
      { parseAs: "buffer" },
      (_request, bytes, done) => done(null, bytes)
    ),
  form: (app) => app.register(formbody),
}
