/** What went wrong, for the operator. fetch() says only "fetch failed", and keeps the rest in `cause`. */
export function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException
  return cause instanceof Error ? reasonOf(cause) : message || `${code}`
}

/** A provider's refusal, cut short since anyone can send one. */
export function oauthReason(error: string, description?: string): string {
  return (description ? `${error}: ${description}` : error).slice(0, 300)
}
