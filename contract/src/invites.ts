import { z } from "zod"
import { idSchema, timestampSchema } from "./fields"
import { INVITE_DAYS } from "./invite-codes"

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
