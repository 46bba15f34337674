import formbody from "@fastify/formbody"
import type { FastifyInstance } from "fastify"
import { Refusal } from "../domain/refusal"
import type { Route } from "./route"

// An unreadable body is passed on as its refusal, so that 401, 404 and 403 still come first.
function unreadable(): Refusal {
  return new Refusal(
    "invalid_input",
    "Send valid JSON, with Content-Type: application/json."
  )
}

export const BODY_READERS: Record<
  NonNullable<Route["consumes"]> | "json",
  (app: FastifyInstance) => unknown
> = {
  json(app) {
    const parseJson = app.getDefaultJsonParser("error", "error")
    app.addContentTypeParser<string>(
      "application/json",
      { parseAs: "string" },
      (request, text, done) => {
        // Many clients send a JSON content type with no body.
        if (!text) return done(null)
        void parseJson(request, text, (error, body) =>
          done(null, error ? unreadable() : body)
        )
      }
    )
    app.addContentTypeParser<string>(
      "*",
      { parseAs: "string" },
      (_request, text, done) => done(null, text ? unreadable() : undefined)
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
