import { ERRORS, type ErrorCode, type ErrorReply } from "@wishlist/contract"

/** A request that the product turns down, as opposed to one that it fails at. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERRORS[code][1],
    readonly fields?: Record<string, string>
  ) {
    super(message)
  }

  get status(): number {
    return ERRORS[this.code][0]
  }

  toReply(): ErrorReply {
    const { code, message } = this
    if (this.status !== 400) return { code, message }
    return { code, message, fields: this.fields ?? { body: message } }
  }
}

/** Names what the key's first request made, so that the difference can go as an edit. */
export class KeyReused extends Refusal {
  constructor(private readonly id: string) {
    super("key_reused")
  }

  override toReply(): ErrorReply {
    return { ...super.toReply(), id: this.id }
  }
}

/** Hidden and unknown rows both arrive here as nothing, and get the same answer. */
export function found<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw new Refusal("not_found")
  return row
}
