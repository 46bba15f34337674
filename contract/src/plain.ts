// What the app may load at start: nothing here imports Zod.
export * from "./close-codes"
export * from "./errors"
export * from "./invite-codes"
export * from "./labels"
export * from "./limits"
export * from "./pages"
export * from "./progress"
