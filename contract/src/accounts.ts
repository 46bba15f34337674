import { z } from "zod"
import { emailSchema } from "./email"
import { idSchema } from "./fields"
import { readInviteCode } from "./invite-codes"
import { LIMITS } from "./limits"
import { FORMER_MEMBER, SECRET_GIVER } from "./people"
import { lineSchema } from "./text"

export * from "./email"

/** The invite that a person came by. An invite-only server needs it for a new account. */
const pendingInviteSchema = z
  .string()
  .max(LIMITS.url)
  .overwrite((text) => readInviteCode(text) ?? "")
  .optional()

const NOT_A_CODE = "Enter the six digits from the e-mail"

export const codeRequestSchema = z.object({
  email: emailSchema,
  invite: pendingInviteSchema,
})

export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string({ error: NOT_A_CODE })
    .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, NOT_A_CODE),
})
export type CodeAnswer = z.infer<typeof codeAnswerSchema>

/** The mailed link opens this page. Its fragment, which reaches no log, holds a `SignInLink` as a query string. */
export const SIGN_IN_LINK_PATH = "/sign-in"

export const signInLinkSchema = codeRequestSchema.extend({
  secret: z.string().min(1).max(200),
})
export type SignInLink = z.infer<typeof signInLinkSchema>

const LABELS = [FORMER_MEMBER, SECRET_GIVER].map((name) => name.toLowerCase())

export const displayNameSchema = lineSchema(
  LIMITS.displayName,
  "Enter your name"
).refine((name) => !LABELS.includes(name.toLowerCase()), "Choose another name")

export const notificationSettingsSchema = z.object({
  /** New lists and wishes, reminders, and changes to a gift that you reserved. */
  gifts: z.boolean(),
  /** New comments and chat messages. */
  conversations: z.boolean(),
  /** Draws, resets and nudges. */
  exchanges: z.boolean(),
  /** An e-mail, at most one a day, about entries that stay unread. */
  mail: z.boolean(),
})
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>

export const profileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** True until the person has chosen a name. */
  needsName: z.boolean(),
  email: z.string(),
  notifications: notificationSettingsSchema,
})
export type Profile = z.infer<typeof profileSchema>

export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    notifications: notificationSettingsSchema.partial(),
  })
  .partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>

export const sessionSchema = z.object({
  token: z.string(),
  profile: profileSchema,
})
export type Session = z.infer<typeof sessionSchema>

export const providerSchema = z.object({ id: z.string(), name: z.string() })
export type Provider = z.infer<typeof providerSchema>

/** What the app needs to send a person to an OpenID Connect provider. */
export const socialStartSchema = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  /** Holds the hash of `nonce`, so an intercepted ID token signs nobody in. */
  extraParams: z.record(z.string(), z.string()),
  /** Stays in the app until it is sent with the ID token. Works once. */
  nonce: z.string(),
})
export type SocialStart = z.infer<typeof socialStartSchema>

const opaqueSchema = z.string().min(1).max(8192)

export const socialCodeSchema = z.object({
  code: opaqueSchema,
  codeVerifier: opaqueSchema,
})
export type SocialCode = z.infer<typeof socialCodeSchema>

export const socialTokenSchema = z.object({ idToken: opaqueSchema })
export const socialProofSchema = socialTokenSchema.extend({
  nonce: opaqueSchema,
  invite: pendingInviteSchema,
})
export type SocialProof = z.infer<typeof socialProofSchema>

/**
 * Where the server sends a person after the provider, by the part of `state`
 * before its first dot. A fixed set, so the callback is no open redirect.
 */
export const SOCIAL_RETURN_URLS = {
  web: "/signed-in",
  app: "giftwishlist://signed-in",
  dev: "giftwishlist-dev://signed-in",
} as const
