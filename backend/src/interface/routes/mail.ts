import { idSchema } from "@wishlist/contract"
import type { FastifyReply } from "fastify"
import { z } from "zod"
import { STOP_MAIL_PATH, stopMail } from "../../application/notice-mail"
import { route, type Route } from "../route"

const TO_SETTINGS = `<a href="/my/settings">Settings</a>`

/** Plain HTML, so that it needs neither a sign-in nor the app. It holds no input. */
function page(reply: FastifyReply, title: string, content: string): string {
  reply.type("text/html; charset=utf-8")
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  :root { color-scheme: light dark; font: 1.125rem/1.5 system-ui, sans-serif }
  main { max-width: 28rem; margin: 15vh auto 0; padding: 0 0.5rem }
  h1 { font-size: 1.5rem }
  button { width: 100%; min-height: 3rem; border: 0; border-radius: 1.5rem; font: inherit; font-weight: 600; color: #fff; background: #0a62c7; cursor: pointer }
  button:active { opacity: 0.8 }
</style>
<main><h1>${title}</h1>${content}</main>`
}

const stopRoute = {
  url: `${STOP_MAIL_PATH}/:token`,
  isOpen: true,
  params: z.object({ token: idSchema }),
  produces: "text/html",
  reply: z.string(),
} as const

export const mailRoutes: Route[] = [
  // Mail scanners open links, so opening this one changes nothing.
  route({
    ...stopRoute,
    method: "GET",
    summary: "Show the button that stops e-mail about unread notices",
    handle: async ({ reply }) =>
      page(
        reply,
        "Stop these e-mails?",
        `<p>Gift Wishlist will no longer write to you about unread notices. Sign-in codes will still arrive.</p>
<form method="post"><button>Stop these e-mails</button></form>`
      ),
  }),
  // A mail app's one click (RFC 8058) posts either kind of form, so the body is not read.
  route({
    ...stopRoute,
    method: "POST",
    summary: "Stop e-mail about unread notices",
    async handle({ services, params, reply }) {
      if (await stopMail(services, params.token)) {
        return page(
          reply,
          "E-mails stopped",
          `<p>You can turn them on again in ${TO_SETTINGS}.</p>`
        )
      }
      return page(
        reply.code(404),
        "This link no longer works",
        `<p>If you still have an account, turn the e-mails off in ${TO_SETTINGS}.</p>`
      )
    },
  }),
]
