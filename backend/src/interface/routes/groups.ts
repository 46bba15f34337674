import {
  groupChangeSchema,
  groupFieldsSchema,
  groupSchema,
  groupSummarySchema,
  idSchema,
  listGroupSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireFounder } from "../../application/access"
import {
  discardGroup,
  groupsOfList,
  openGroup,
  removeGroupMember,
  renameGroup,
  shareWithGroup,
  startGroup,
  stopSharingWithGroup,
  summarizeGroups,
} from "../../application/groups"
import { byId, byMember, route, type Route } from "../route"

const byShare = z.object({ id: idSchema, groupId: idSchema })

export const groupRoutes: Route[] = [
  route({
    method: "GET",
    url: "/groups",
    summary: "List your groups",
    reply: z.array(groupSummarySchema),
    handle: ({ caller }) => summarizeGroups(caller),
  }),
  route({
    method: "POST",
    url: "/groups",
    summary: "Start a group",
    body: groupFieldsSchema,
    reply: groupSchema,
    statuses: [201],
    takesKey: true,
    handle: ({ caller, body, intent }) => startGroup(caller, body, intent),
  }),
  route({
    method: "GET",
    url: "/groups/:id",
    summary: "Open a group, with its members and the lists that you can open",
    params: byId,
    reply: groupSchema,
    handle: ({ caller, params }) => openGroup(caller, params.id),
  }),
  route({
    method: "PATCH",
    url: "/groups/:id",
    summary: "Rename a group",
    params: byId,
    body: groupChangeSchema,
    reply: groupSchema,
    earlyRefusal: (tables, { id }) => requireFounder(tables, id),
    handle: ({ caller, params, body }) => renameGroup(caller, params.id, body),
  }),
  route({
    method: "DELETE",
    url: "/groups/:id",
    summary: "Delete a group. Its members keep their lists",
    params: byId,
    handle: ({ caller, params }) => discardGroup(caller, params.id),
  }),
  route({
    method: "DELETE",
    url: "/groups/:id/members/:profileId",
    summary: "Remove a member, or leave",
    params: byMember,
    handle: ({ caller, params }) =>
      removeGroupMember(caller, params.id, params.profileId),
  }),
  route({
    method: "GET",
    url: "/lists/:id/groups",
    summary: "List the groups that a list is, or could be, shared with",
    params: byId,
    reply: z.array(listGroupSchema),
    handle: ({ caller, params }) => groupsOfList(caller, params.id),
  }),
  route({
    method: "PUT",
    url: "/lists/:id/groups/:groupId",
    summary: "Share a list with a group",
    params: byShare,
    handle: ({ caller, params }) =>
      shareWithGroup(caller, params.id, params.groupId),
  }),
  route({
    method: "DELETE",
    url: "/lists/:id/groups/:groupId",
    summary: "Stop sharing a list with a group",
    params: byShare,
    handle: ({ caller, params }) =>
      stopSharingWithGroup(caller, params.id, params.groupId),
  }),
]
