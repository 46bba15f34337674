import {
  claimChangeSchema,
  claimSchema,
  ownClaimSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireItem } from "../../application/access"
import {
  changeClaim,
  claimItem,
  clearClaim,
  dismissLapse,
  listOwnClaims,
  releaseClaim,
} from "../../application/claims"
import { byId, route, type Route } from "../route"

export const claimRoutes: Route[] = [
  route({
    method: "POST",
    url: "/items/:id/claims",
    summary: "Reserve or buy an item; 200 if you already have a claim on it",
    params: byId,
    body: claimChangeSchema,
    reply: claimSchema,
    statuses: [201, 200],
    takesKey: true,
    earlyRefusal: (tables, { id }) => requireItem(tables, id, "give"),
    async handle({ caller, params, body, intent, reply }) {
      const { isNew, claim } = await claimItem(caller, params.id, body, intent)
      reply.code(isNew ? 201 : 200)
      return claim
    },
  }),
  route({
    method: "GET",
    url: "/claims",
    summary: "List your claims on all lists, but for received and cleared ones",
    reply: z.array(ownClaimSchema),
    handle: ({ caller }) => listOwnClaims(caller),
  }),
  route({
    method: "PATCH",
    url: "/claims/:id",
    summary: "Change your claim's status or quantity",
    params: byId,
    body: claimChangeSchema,
    reply: claimSchema,
    handle: ({ caller, params, body }) => changeClaim(caller, params.id, body),
  }),
  route({
    method: "DELETE",
    url: "/claims/:id",
    summary: "Release your reservation",
    params: byId,
    handle: ({ caller, params }) => releaseClaim(caller, params.id),
  }),
  route({
    method: "POST",
    url: "/claims/:id/clear",
    summary: "Take a removed wish or a past purchase off your To buy",
    params: byId,
    handle: ({ caller, params }) => clearClaim(caller, params.id),
  }),
  route({
    method: "DELETE",
    url: "/items/:id/lapse",
    summary: "Say that you have not bought an item whose claim lapsed",
    params: byId,
    handle: ({ caller, params }) => dismissLapse(caller, params.id),
  }),
]
