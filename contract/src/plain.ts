// What the app may load at start: nothing here imports Zod.
export * from "./close-codes"
export * from "./errors"
export * from "./invite-codes"
export * from "./limits"
export * from "./pages"
