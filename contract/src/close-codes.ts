export const CLOSE_CODES = {
  /** The token is wrong or its session has ended. Do not reconnect. */
  signedOut: 4401,
  badFrame: 4400,
  overLimit: 4429,
  /** Events may have been missed. Reconnect and refetch. */
  restart: 1012,
} as const
