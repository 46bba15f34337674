import {
  messagePageSchema,
  messageSchema,
  newMessageSchema,
} from "@wishlist/contract"
import { z } from "zod"
import {
  postMessage,
  readMessages,
  requireThread,
  type Thread,
} from "../../application/messages"
import { byId, route, type Route } from "../route"

function threadRoutes(
  url: string,
  kind: Thread["kind"],
  name: string
): Route[] {
  return [
    route({
      method: "GET",
      url,
      summary: `Get the newest 50 of ${name}, oldest first`,
      params: byId,
      query: messagePageSchema,
      reply: z.array(messageSchema),
      earlyRefusal: (tables, { id }) => requireThread(tables, { kind, id }),
      handle: ({ caller, params, query }) =>
        readMessages(caller, { kind, id: params.id }, query.before),
    }),
    route({
      method: "POST",
      url,
      summary: `Add to ${name}`,
      params: byId,
      body: newMessageSchema,
      reply: messageSchema,
      statuses: [201],
      takesKey: true,
      earlyRefusal: (tables, { id }) => requireThread(tables, { kind, id }),
      handle: ({ caller, params, body, intent }) =>
        postMessage(caller, { kind, id: params.id }, body.body, intent),
    }),
  ]
}

export const messageRoutes: Route[] = [
  ...threadRoutes("/items/:id/comments", "item", "an item's comments"),
  ...threadRoutes("/lists/:id/messages", "list", "a list's chat messages"),
]
