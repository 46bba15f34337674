import { LIMITS } from "@wishlist/contract"

const DEEPEST = 8
// An exclusion, the densest of real input, takes 33 bytes for each value.
const BYTES_PER_VALUE = 32
const LONGEST_STRING = LIMITS.bodyBytes
const [
  QUOTE,
  BACKSLASH,
  COMMA,
  OPEN_LIST,
  CLOSE_LIST,
  OPEN_OBJECT,
  CLOSE_OBJECT,
] = Buffer.from('"\\,[]{}')

/**
 * Parsed, 16 MB of brackets take seconds and a gigabyte. This finds, without
 * parsing, whether a body is too deep, too dense or holds a string that no field takes.
 */
export function isOutOfBounds(json: Buffer, bodyLimit: number): boolean {
  let valuesLeft = bodyLimit / BYTES_PER_VALUE
  let depth = 0
  for (let at = 0; at < json.length; at++) {
    const byte = json[at]
    if (byte === QUOTE) {
      const end = Math.min(at + LONGEST_STRING, json.length)
      while (++at < end && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++
      if (at >= end) return at < json.length
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > DEEPEST || --valuesLeft < 0) return true
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--
    else if (byte === COMMA && --valuesLeft < 0) return true
  }
  return false
}
