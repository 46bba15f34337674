import {
  invitePreviewSchema,
  inviteSchema,
  inviteTargetSchema,
  joinSchema,
  keptListSchema,
  newInviteSchema,
} from "@wishlist/contract"
import { z } from "zod"
import {
  acceptInvite,
  issueInvite,
  findJoinedTarget,
  keptListsBehind,
  listInvites,
  previewInvite,
  withdrawInvite,
} from "../../application/invites"
import { route, type Route } from "../route"

const byCode = z.object({ code: z.string() })

export const inviteRoutes: Route[] = [
  route({
    method: "GET",
    url: "/invites",
    summary: "List the live invites to your list, group or exchange",
    query: inviteTargetSchema,
    reply: z.array(inviteSchema),
    handle: ({ services, caller, query }) =>
      listInvites(services, caller, query),
  }),
  route({
    method: "POST",
    url: "/invites",
    summary: "Create an invite to your list, group or exchange",
    body: newInviteSchema,
    reply: inviteSchema,
    statuses: [201],
    takesKey: true,
    handle: ({ services, caller, body, intent }) =>
      issueInvite(services, caller, body, intent),
  }),
  route({
    method: "GET",
    url: "/invites/:code",
    summary: "Preview an invite",
    isOpen: true,
    params: byCode,
    reply: invitePreviewSchema,
    handle: ({ services, token, client, params }) =>
      previewInvite(
        services,
        { caller: token ? services.database.as(token) : null, client },
        params.code
      ),
  }),
  route({
    method: "GET",
    url: "/invites/:code/target",
    summary:
      "Get an invite's target if you are in it, also after the code has ended; or else null",
    params: byCode,
    reply: inviteTargetSchema.nullable(),
    handle: ({ services, caller, params }) =>
      findJoinedTarget(services, caller, params.code),
  }),
  route({
    method: "GET",
    url: "/invites/:code/kept-lists",
    summary: "List whom a group's kept lists are for, before you join it",
    params: byCode,
    reply: z.array(keptListSchema),
    handle: ({ services, caller, params }) =>
      keptListsBehind(services, caller, params.code),
  }),
  route({
    method: "POST",
    url: "/invites/:code/join",
    summary: "Join with an invite",
    params: byCode,
    body: joinSchema,
    reply: inviteTargetSchema,
    handle: ({ services, caller, params, body }) =>
      acceptInvite(services, caller, params.code, body.skipListIds),
  }),
  route({
    method: "DELETE",
    url: "/invites/:code",
    summary: "Revoke an invite",
    params: byCode,
    handle: ({ caller, params }) => withdrawInvite(caller, params.code),
  }),
]
