/** No 0, 1, I, L or O, which are easily mistaken in print. */
export const INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
export const INVITE_LENGTH = 8
export const INVITE_DAYS = [1, 14, 30, 180] as const
export const DEFAULT_INVITE_DAYS = 14

const HALF = `[${INVITE_ALPHABET}]{${INVITE_LENGTH / 2}}`
const BARE_CODE = new RegExp(`^${HALF}${HALF}$`)
// A link comes first, since a list's title could look like a code.
const CODE_IN_TEXT = [
  new RegExp(`/join/(${HALF}-?${HALF})\\b`, "i"),
  new RegExp(`\\bcode:? (${HALF}[ -]?${HALF})\\b`, "i"),
  new RegExp(`\\b(${HALF}-${HALF})\\b`),
]

/** Finds the code in what was typed or pasted: a code, link or whole message. */
export function readInviteCode(text: string): string | null {
  const candidates = [text, ...CODE_IN_TEXT.map((form) => form.exec(text)?.[1])]
  return (
    candidates
      .map((found = "") =>
        found.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase()
      )
      .find((code) => BARE_CODE.test(code)) ?? null
  )
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_LENGTH / 2)}-${code.slice(INVITE_LENGTH / 2)}`
}
