import {
  codeAnswerSchema,
  codeRequestSchema,
  providerSchema,
  sessionSchema,
  signInLinkSchema,
  SOCIAL_RETURN_URLS,
  socialCodeSchema,
  socialProofSchema,
  socialStartSchema,
  socialTokenSchema,
} from "@wishlist/contract"
import type { FastifyReply } from "fastify"
import { z } from "zod"
import { redeemCode, redeemLink, requestCode } from "../../application/sign-in"
import {
  fetchIdToken,
  redeemIdToken,
  startSocialSignIn,
} from "../../application/social-sign-in"
import { oauthReason } from "../../domain/reason"
import { route, type Route } from "../route"

export const SOCIAL_CALLBACK_PATH = "/auth/social/callback"

const byProvider = z.object({ providerId: z.string() })

const callbackSchema = z.object({
  state: z
    .string()
    .regex(new RegExp(`^(${Object.keys(SOCIAL_RETURN_URLS).join("|")})\\.`)),
  code: z.string().optional(),
  error: z.string().optional(),
  error_description: z.string().optional(),
})

// Google and Apple only return to an https address, so it passes the answer on to the app.
async function returnToApp(
  reply: FastifyReply,
  { error_description, ...answer }: z.infer<typeof callbackSchema>
): Promise<void> {
  if (answer.error) {
    const reason = oauthReason(answer.error, error_description)
    reply.log.warn({ reason }, "social login failed")
  }
  const platform = answer.state.split(".")[0] as keyof typeof SOCIAL_RETURN_URLS
  reply.header(
    "location",
    `${SOCIAL_RETURN_URLS[platform]}?${new URLSearchParams(answer)}`
  )
}

export const signInRoutes: Route[] = [
  route({
    method: "POST",
    url: "/auth/email/request",
    summary: "Mail a six-digit sign-in code and a sign-in link",
    isOpen: true,
    body: codeRequestSchema,
    handle: ({ services, client, body }) =>
      requestCode(services, client, body.email, body.invite),
  }),
  route({
    method: "POST",
    url: "/auth/email/verify",
    summary: "Trade a sign-in code for a session",
    isOpen: true,
    body: codeAnswerSchema,
    reply: sessionSchema,
    handle: ({ services, client, body }) => redeemCode(services, client, body),
  }),
  route({
    method: "POST",
    url: "/auth/email/link",
    summary: "Trade what a sign-in link holds for a session",
    isOpen: true,
    body: signInLinkSchema,
    reply: sessionSchema,
    handle: ({ services, client, body }) => redeemLink(services, client, body),
  }),
  route({
    method: "GET",
    url: "/auth/providers",
    summary: "List the configured social login providers",
    isOpen: true,
    reply: z.array(providerSchema),
    handle: async ({ services }) =>
      services.providers.map(({ id, name }) => ({ id, name })),
  }),
  route({
    method: "POST",
    url: "/auth/social/:providerId/start",
    summary: "Begin a social login",
    isOpen: true,
    params: byProvider,
    reply: socialStartSchema,
    handle: ({ services, client, params }) =>
      startSocialSignIn(services, { client, ...params }),
  }),
  route({
    method: "GET",
    url: SOCIAL_CALLBACK_PATH,
    summary: "Pass a provider's answer on to the app",
    isOpen: true,
    query: callbackSchema,
    statuses: [303],
    handle: ({ reply, query }) => returnToApp(reply, query),
  }),
  route({
    method: "POST",
    url: SOCIAL_CALLBACK_PATH,
    summary: "Pass a provider's posted answer on to the app",
    isOpen: true,
    consumes: "form",
    body: callbackSchema,
    statuses: [303],
    handle: ({ reply, body }) => returnToApp(reply, body),
  }),
  route({
    method: "POST",
    url: "/auth/social/:providerId/token",
    summary: "Trade a provider's code for its ID token",
    isOpen: true,
    params: byProvider,
    body: socialCodeSchema,
    reply: socialTokenSchema,
    handle: ({ services, client, params, body }) =>
      fetchIdToken(services, { client, ...params }, body),
  }),
  route({
    method: "POST",
    url: "/auth/social/:providerId/verify",
    summary: "Trade a provider's ID token for a session",
    isOpen: true,
    params: byProvider,
    body: socialProofSchema,
    reply: sessionSchema,
    handle: ({ services, client, params, body }) =>
      redeemIdToken(services, { client, ...params }, body),
  }),
]
