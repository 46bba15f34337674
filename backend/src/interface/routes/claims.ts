import {
  claimChangeSchema,
  claimSchema,
  ownClaimSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireItemGiver } from "../../application/access"
import {
  changeClaim,
  claimItem,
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
    earlyRefusal: (tables, { id }) => requireItemGiver(tables, id),
    async handle({ caller, params, body, reply }) {
      const { isNew, claim } = await claimItem(caller, params.id, body)
      reply.code(isNew ? 201 : 200)
      return claim
    },
  }),
  route({
    method: "GET",
    url: "/claims",
    summary: "List your claims on all lists",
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
]
