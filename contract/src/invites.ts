import { z } from "zod"
import { exchangeStateSchema } from "./exchanges"
import { idSchema, timestampSchema } from "./fields"
import { LIMITS } from "./limits"

export const targetTypeSchema = z.enum(["list", "group", "exchange"], {
  error: "Choose list, group or exchange",
})
export type TargetType = z.infer<typeof targetTypeSchema>

export const inviteTargetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
})
export type InviteTarget = z.infer<typeof inviteTargetSchema>

const NOT_A_DURATION = `Choose from 1 to ${LIMITS.inviteDays} days`

export const newInviteSchema = inviteTargetSchema.extend({
  days: z
    .int({ error: NOT_A_DURATION })
    .min(1, NOT_A_DURATION)
    .max(LIMITS.inviteDays, NOT_A_DURATION)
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
  /** For an exchange, which can be joined only while it is open. */
  exchangeState: exchangeStateSchema.optional(),
})
export type InvitePreview = z.infer<typeof invitePreviewSchema>

/** A kept list that joining a group would open, and that may be for the joiner. */
export const keptListSchema = z.object({ id: idSchema, forName: z.string() })
export type KeptList = z.infer<typeof keptListSchema>

export const joinSchema = z.object({
  /** Kept lists that are for the caller. They are never opened to them. */
  skipListIds: z.array(idSchema).max(LIMITS.listsPerGroup).optional(),
})
