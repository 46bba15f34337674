import { z } from "zod"
import { idSchema } from "./fields"
import { LIMITS } from "./limits"
import { FORMER_MEMBER, SECRET_GIVER } from "./people"
import { lineSchema } from "./text"

const NOT_AN_ADDRESS = "Enter an e-mail address, such as name@example.org"

export const emailSchema = z
  .string({ error: NOT_AN_ADDRESS })
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(z.regexes.html5Email, { error: NOT_AN_ADDRESS, abort: true })
  .regex(/@.+\./, NOT_AN_ADDRESS)

const NOT_A_CODE = "Enter the six digits from the e-mail"

export const codeRequestSchema = z.object({ email: emailSchema })
export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string({ error: NOT_A_CODE })
    .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
    .regex(/^\d{6}$/, NOT_A_CODE),
})

const LABELS = [FORMER_MEMBER, SECRET_GIVER].map((name) => name.toLowerCase())

export const displayNameSchema = lineSchema(
  LIMITS.displayName,
  "Enter your name"
).refine((name) => !LABELS.includes(name.toLowerCase()), "Choose another name")

export const notificationSettingsSchema = z.object({
  /** A gift that you reserved was changed or removed, or its list deleted. */
  gifts: z.boolean(),
  /** New comments and chat messages. */
  conversations: z.boolean(),
  /** Draws, resets and nudges. */
  exchanges: z.boolean(),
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
