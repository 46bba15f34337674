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
