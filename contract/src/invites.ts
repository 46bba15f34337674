import { z } from "zod"
import { idSchema, timestampSchema } from "./fields"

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

export const targetTypeSchema = z.enum(["list", "exchange"], {
  error: "Choose list or exchange",
})
export type TargetType = z.infer<typeof targetTypeSchema>

export const inviteTargetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
})
export type InviteTarget = z.infer<typeof inviteTargetSchema>

export const newInviteSchema = inviteTargetSchema.extend({
  days: z
    .literal(INVITE_DAYS, { error: "Choose 1, 14, 30 or 180 days" })
    .optional(),
})
export type NewInvite = z.infer<typeof newInviteSchema>

export const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  expiresAt: timestampSchema,
})
export type Invite = z.infer<typeof inviteSchema>

export const invitePreviewSchema = z.object({
  targetType: targetTypeSchema,
  title: z.string(),
  ownerName: z.string(),
})
export type InvitePreview = z.infer<typeof invitePreviewSchema>
