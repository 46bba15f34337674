import {
  listAccessSchema,
  listChangeSchema,
  listDetailSchema,
  listSummarySchema,
  memberSchema,
  newListSchema,
  nextOccasionSchema,
  orderSchema,
  promotionSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireList } from "../../application/access"
import {
  addWishList,
  changeList,
  discardList,
  listAccess,
  openList,
  reorderList,
  startNextOccasion,
  summarizeLists,
} from "../../application/lists"
import {
  listMembers,
  promoteMember,
  removeMember,
} from "../../application/members"
import { byId, byMember, route, type Route } from "../route"

export const listRoutes: Route[] = [
  route({
    method: "GET",
    url: "/lists",
    summary: "List your own lists and those shared with you",
    reply: z.array(listSummarySchema),
    handle: ({ caller }) => summarizeLists(caller),
  }),
  route({
    method: "GET",
    url: "/access",
    summary: "List every list that you can open, also through a draw",
    reply: z.array(listAccessSchema),
    handle: ({ caller }) => listAccess(caller),
  }),
  route({
    method: "POST",
    url: "/lists",
    summary: "Create a list, for yourself or for someone else",
    body: newListSchema,
    reply: listDetailSchema,
    statuses: [201],
    takesKey: true,
    handle: ({ caller, body, intent }) => addWishList(caller, body, intent),
  }),
  route({
    method: "GET",
    url: "/lists/:id",
    summary: "Open a list with its items",
    params: byId,
    reply: listDetailSchema,
    handle: ({ caller, params }) => openList(caller, params.id),
  }),
  route({
    method: "PATCH",
    url: "/lists/:id",
    summary: "Change a list",
    params: byId,
    body: listChangeSchema,
    reply: listDetailSchema,
    earlyRefusal: (tables, { id }) => requireList(tables, id, "edit"),
    handle: ({ caller, params, body }) => changeList(caller, params.id, body),
  }),
  route({
    method: "DELETE",
    url: "/lists/:id",
    summary: "Delete a list",
    params: byId,
    handle: ({ caller, params }) => discardList(caller, params.id),
  }),
  route({
    method: "PUT",
    url: "/lists/:id/order",
    summary: "Put a list's wishes in a new order",
    params: byId,
    body: orderSchema,
    earlyRefusal: (tables, { id }) => requireList(tables, id, "edit"),
    handle: ({ caller, params, body }) =>
      reorderList(caller, params.id, body.itemIds),
  }),
  route({
    method: "POST",
    url: "/lists/:id/next",
    summary: "Move a list on to its next occasion",
    params: byId,
    body: nextOccasionSchema,
    reply: listDetailSchema,
    takesKey: true,
    earlyRefusal: (tables, { id }) => requireList(tables, id, "edit"),
    handle: ({ caller, params, body, intent }) =>
      startNextOccasion(caller, params.id, body, intent),
  }),
  route({
    method: "GET",
    url: "/lists/:id/members",
    summary: "Get a list's roster",
    params: byId,
    reply: z.array(memberSchema),
    handle: ({ caller, params }) => listMembers(caller, params.id),
  }),
  route({
    method: "PATCH",
    url: "/lists/:id/members/:profileId",
    summary: "Make a participant a co-owner or co-keeper",
    params: byMember,
    body: promotionSchema,
    reply: memberSchema,
    earlyRefusal: (tables, { id }) => requireList(tables, id, "make"),
    handle: ({ caller, params, body }) =>
      promoteMember(caller, params.id, params.profileId, body),
  }),
  route({
    method: "DELETE",
    url: "/lists/:id/members/:profileId",
    summary: "Remove a member, or leave",
    params: byMember,
    handle: ({ caller, params }) =>
      removeMember(caller, params.id, params.profileId),
  }),
]
