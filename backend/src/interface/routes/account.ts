import {
  notificationSchema,
  profileChangeSchema,
  profileSchema,
  readNotificationsSchema,
} from "@wishlist/contract"
import type { FastifyReply } from "fastify"
import { z } from "zod"
import {
  changeProfile,
  deleteAccount,
  getProfile,
  signOut,
} from "../../application/accounts"
import { markRead, readInbox } from "../../application/notifications"
import { mailRoutes } from "./mail"
import { route, type Route } from "../route"

// A browser's cache may hold the photos of suggestions.
function clearBrowserCache(reply: FastifyReply): void {
  reply.header("clear-site-data", '"cache"')
}

export const accountRoutes: Route[] = [
  route({
    method: "GET",
    url: "/me",
    summary: "Get your profile",
    reply: profileSchema,
    handle: ({ caller }) => getProfile(caller),
  }),
  route({
    method: "PATCH",
    url: "/me",
    summary: "Change your name or notification settings",
    body: profileChangeSchema,
    reply: profileSchema,
    handle: ({ caller, body }) => changeProfile(caller, body),
  }),
  route({
    method: "DELETE",
    url: "/me",
    summary: "Delete your account",
    async handle({ caller, reply }) {
      await deleteAccount(caller)
      clearBrowserCache(reply)
    },
  }),
  route({
    method: "DELETE",
    url: "/auth/session",
    summary: "Sign out",
    async handle({ caller, token, reply }) {
      await signOut(caller, token!)
      clearBrowserCache(reply)
    },
  }),
  ...mailRoutes,
  route({
    method: "GET",
    url: "/notifications",
    summary: "Get your inbox, newest first",
    reply: z.array(notificationSchema),
    handle: ({ caller }) => readInbox(caller),
  }),
  route({
    method: "POST",
    url: "/notifications/read",
    summary: "Mark inbox entries as read",
    body: readNotificationsSchema,
    handle: ({ caller, body }) => markRead(caller, body.ids),
  }),
]
