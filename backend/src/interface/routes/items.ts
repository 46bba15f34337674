import {
  itemChangeSchema,
  itemDetailSchema,
  LIMITS,
  listItemSchema,
  manyItemsSchema,
  newItemSchema,
} from "@wishlist/contract"
import { z } from "zod"
import { requireItem, requireList } from "../../application/access"
import {
  addItem,
  addItems,
  changeItem,
  openItem,
  removeItem,
} from "../../application/items"
import { byId, route, type Route } from "../route"

export const itemRoutes: Route[] = [
  route({
    method: "POST",
    url: "/items",
    summary: "Add a wish or, as a participant, a suggestion",
    body: newItemSchema,
    reply: itemDetailSchema,
    statuses: [201],
    takesKey: true,
    handle: ({ caller, body, intent }) => addItem(caller, body, intent),
  }),
  route({
    method: "POST",
    url: "/lists/:id/items",
    summary: "Add many items, all or none",
    params: byId,
    body: manyItemsSchema,
    bodyLimit: LIMITS.manyItemsBytes,
    reply: z.array(listItemSchema),
    statuses: [201],
    takesKey: true,
    earlyRefusal: (tables, { id }) => requireList(tables, id, "see"),
    handle: ({ caller, params, body, intent }) =>
      addItems(caller, params.id, body, intent),
  }),
  route({
    method: "GET",
    url: "/items/:id",
    summary: "Get an item",
    params: byId,
    reply: itemDetailSchema,
    handle: ({ caller, params }) => openItem(caller, params.id),
  }),
  route({
    method: "PATCH",
    url: "/items/:id",
    summary: "Change a wish of your list, or your own suggestion",
    params: byId,
    body: itemChangeSchema,
    reply: itemDetailSchema,
    earlyRefusal: (tables, { id }) => requireItem(tables, id, "edit"),
    handle: ({ caller, params, body }) => changeItem(caller, params.id, body),
  }),
  route({
    method: "DELETE",
    url: "/items/:id",
    summary: "Remove a wish of your list, or your own suggestion",
    params: byId,
    handle: ({ caller, params }) => removeItem(caller, params.id),
  }),
]
