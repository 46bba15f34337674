/** First path segments that belong to the web app. None is an API route's. */
export const PAGE_ROOTS = [
  "join",
  "list",
  "item",
  "exchange",
  "group",
  "my",
  "sign-in",
  "signed-in",
] as const

/** Pages of the web build with {{blanks}}, which the server fills in for an invite's link. */
export const INVITE_PAGES = {
  live: "invite.html",
  ended: "invite-ended.html",
} as const
