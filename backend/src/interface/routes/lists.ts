import {
  listChangeSchema,
  listDetailSchema,
  listSummarySchema,
  memberSchema,
  newListSchema,
  orderSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireListOwner } from "../../application/access"
import {
  changeList,
  addWishList,
  discardList,
  openList,
  reorderList,
  summarizeLists,
} from "../../application/lists"
import { listMembers, removeMember } from "../../application/members"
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
    method: "POST",
    url: "/lists",
    summary: "Create a list",
    body: newListSchema,
    reply: listDetailSchema,
    statuses: [201],
    handle: ({ caller, body }) => addWishList(caller, body),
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
    earlyRefusal: (tables, { id }) => requireListOwner(tables, id),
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
    earlyRefusal: (tables, { id }) => requireListOwner(tables, id),
    handle: ({ caller, params, body }) =>
      reorderList(caller, params.id, body.itemIds),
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
    method: "DELETE",
    url: "/lists/:id/members/:profileId",
    summary: "Remove a member, or leave",
    params: byMember,
    handle: ({ caller, params }) =>
      removeMember(caller, params.id, params.profileId),
  }),
]
