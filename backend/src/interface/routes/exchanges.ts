import {
  assignmentSchema,
  exchangeChangeSchema,
  exchangeSchema,
  exchangeSummarySchema,
  exclusionSchema,
  exclusionsSchema,
  LIMITS,
  linkedListSchema,
  newExchangeSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireOrganizer } from "../../application/access"
import {
  endDraw,
  listExclusions,
  nudgeReceiver,
  readAssignment,
  runDraw,
  setExclusions,
} from "../../application/draws"
import {
  changeExchange,
  createExchange,
  discardExchange,
  linkList,
  openExchange,
  removeExchangeMember,
  summarizeExchanges,
} from "../../application/exchanges"
import { byId, byMember, route, type Route } from "../route"

export const exchangeRoutes: Route[] = [
  route({
    method: "GET",
    url: "/exchanges",
    summary: "List your exchanges",
    reply: z.array(exchangeSummarySchema),
    handle: ({ caller }) => summarizeExchanges(caller),
  }),
  route({
    method: "POST",
    url: "/exchanges",
    summary: "Start an exchange",
    body: newExchangeSchema,
    reply: exchangeSchema,
    statuses: [201],
    takesKey: true,
    handle: ({ caller, body, intent }) => createExchange(caller, body, intent),
  }),
  route({
    method: "GET",
    url: "/exchanges/:id",
    summary: "Open an exchange",
    params: byId,
    reply: exchangeSchema,
    handle: ({ caller, params }) => openExchange(caller, params.id),
  }),
  route({
    method: "PATCH",
    url: "/exchanges/:id",
    summary: "Change an exchange",
    params: byId,
    body: exchangeChangeSchema,
    reply: exchangeSchema,
    earlyRefusal: (tables, { id }) => requireOrganizer(tables, id),
    handle: ({ caller, params, body }) =>
      changeExchange(caller, params.id, body),
  }),
  route({
    method: "DELETE",
    url: "/exchanges/:id",
    summary: "Delete an open or closed exchange",
    params: byId,
    handle: ({ caller, params }) => discardExchange(caller, params.id),
  }),
  route({
    method: "DELETE",
    url: "/exchanges/:id/members/:profileId",
    summary: "Remove a member, or leave",
    params: byMember,
    handle: ({ caller, params }) =>
      removeExchangeMember(caller, params.id, params.profileId),
  }),
  route({
    method: "GET",
    url: "/exchanges/:id/exclusions",
    summary: "Get the exclusions",
    params: byId,
    reply: z.array(exclusionSchema),
    handle: ({ caller, params }) => listExclusions(caller, params.id),
  }),
  route({
    method: "PUT",
    url: "/exchanges/:id/exclusions",
    summary: "Replace the exclusions",
    params: byId,
    body: exclusionsSchema,
    bodyLimit: LIMITS.exclusionBytes,
    earlyRefusal: (tables, { id }) => requireOrganizer(tables, id),
    handle: ({ caller, params, body }) =>
      setExclusions(caller, params.id, body),
  }),
  route({
    method: "PUT",
    url: "/exchanges/:id/linked-list",
    summary: "Link one of your lists, for your giver",
    params: byId,
    body: linkedListSchema,
    handle: ({ caller, params, body }) =>
      linkList(caller, params.id, body.listId),
  }),
  route({
    method: "POST",
    url: "/exchanges/:id/draw",
    summary: "Draw names",
    params: byId,
    reply: exchangeSchema,
    handle: ({ caller, params }) => runDraw(caller, params.id),
  }),
  route({
    method: "POST",
    url: "/exchanges/:id/reset",
    summary: "Undo the draw",
    params: byId,
    reply: exchangeSchema,
    handle: ({ caller, params }) => endDraw(caller, params.id, "reset_draw"),
  }),
  route({
    method: "POST",
    url: "/exchanges/:id/close",
    summary: "Close a drawn exchange for good",
    params: byId,
    reply: exchangeSchema,
    handle: ({ caller, params }) =>
      endDraw(caller, params.id, "close_exchange"),
  }),
  route({
    method: "GET",
    url: "/exchanges/:id/assignment",
    summary: "Get whom you give to",
    params: byId,
    reply: assignmentSchema,
    handle: ({ caller, params }) => readAssignment(caller, params.id),
  }),
  route({
    method: "POST",
    url: "/exchanges/:id/nudge",
    summary: "Ask your receiver, namelessly, to link a list",
    params: byId,
    handle: ({ caller, params }) => nudgeReceiver(caller, params.id),
  }),
]
