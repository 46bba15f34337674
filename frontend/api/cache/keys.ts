import type { QueryKey } from "@tanstack/react-query"

// A key starts with its subject's, so that all about a list or item can be dropped at once.
export const keys = {
  me: ["me"],
  lists: ["lists"],
  claims: ["claims"],
  inbox: ["inbox"],
  exchanges: ["exchanges"],
  groups: ["groups"],
  access: ["access"],
  currency: ["currency"],
  list: (id: string): QueryKey => ["list", id],
  members: (id: string): QueryKey => ["list", id, "members"],
  listGroups: (id: string): QueryKey => ["list", id, "groups"],
  group: (id: string): QueryKey => ["group", id],
  item: (id: string): QueryKey => ["item", id],
  thread: (kind: "list" | "item", id: string): QueryKey => [kind, id, "thread"],
  draft: (kind: "list" | "item", id: string): QueryKey => [kind, id, "draft"],
  exchange: (id: string): QueryKey => ["exchange", id],
  assignment: (id: string): QueryKey => ["exchange", id, "assignment"],
  exclusions: (id: string): QueryKey => ["exchange", id, "exclusions"],
  invites: (targetId: string): QueryKey => ["invites", targetId],
} as const

/** What the tabs show across lists and exchanges. */
export const OVERVIEWS = [keys.lists, keys.claims, keys.exchanges, keys.groups]
