/** Where the device keeps what it knows of signing in. */
export const STORED = {
  session: "session",
  /** Tokens that the server has yet to be told to end. */
  endedTokens: "ended-tokens",
  arrival: "arrival",
} as const
