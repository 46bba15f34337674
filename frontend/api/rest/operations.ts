import type { paths } from "./schema"

// What each route takes and gives, read from the types that `npm run generate` writes.

export type Method = "get" | "post" | "put" | "patch" | "delete"

export type RouteOf<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends object ? R : never
}[keyof paths]

type Operation<M extends Method, R extends keyof paths> = paths[R][M]

type ParametersOf<Op> = Op extends { parameters: infer All }
  ? Pick<All, keyof All & ("path" | "query")>
  : never

type BodyOf<Op> = Op extends { requestBody: { content: infer Content } }
  ? {
      body: Content extends { "application/json": infer Json }
        ? Json
        : ArrayBuffer
    }
  : { body?: never }

/** A route that creates needs its Idempotency-Key, or a null that says it is safe without. */
type KeyOf<Op> = Op extends { parameters: { header?: infer Headers } }
  ? "idempotency-key" extends Lowercase<keyof NonNullable<Headers> & string>
    ? [NonNullable<Headers>] extends [never]
      ? { key?: string }
      : { key: string | null }
    : { key?: string }
  : never

type InputOf<Op> = ParametersOf<Op> & BodyOf<Op> & KeyOf<Op>

/** The input can be left out where all of it is optional. */
export type Arguments<M extends Method, R extends keyof paths> =
  object extends InputOf<Operation<M, R>>
    ? [input?: InputOf<Operation<M, R>>]
    : [input: InputOf<Operation<M, R>>]

type JsonOf<Response> = Response extends {
  content: { "application/json": infer Json }
}
  ? Json
  : void

export type Reply<M extends Method, R extends keyof paths> =
  Operation<M, R> extends { responses: infer All }
    ? JsonOf<All[keyof All & (200 | 201 | 204)]>
    : never
