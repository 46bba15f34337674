// A browser has no secure store. The content policy keeps other scripts off the page.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key)
}

export async function writeSecret(
  key: string,
  secret: string | null
): Promise<void> {
  if (secret === null) localStorage.removeItem(key)
  else localStorage.setItem(key, secret)
}
