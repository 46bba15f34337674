/** First path segments that belong to the web app. None is an API route's. */
export const PAGE_ROOTS = [
  "join",
  "list",
  "item",
  "exchange",
  "my",
  "signed-in",
] as const
