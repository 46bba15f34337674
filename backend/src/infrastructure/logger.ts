import { pino, type Logger } from "pino"

/** A database error's message and detail can quote what a person wrote. */
function describeError(error: Error & Record<string, unknown>): object {
  const { name, code, routine, constraint, stack } = error
  return routine ? { name, code, routine, constraint } : { name, code, stack }
}

export function jsonLogger(level: string): Logger {
  return pino(
    { level, base: undefined, serializers: { err: describeError } },
    // Buffered, since a write per request would cost more than some requests do.
    pino.destination({ dest: 1, sync: false })
  )
}
