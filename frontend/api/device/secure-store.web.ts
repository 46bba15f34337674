// A browser has no secure store. The content policy keeps other scripts off the page.
const KEY = "session"

// When another tab signs in or out, this one must not go on showing the last person's lists.
window.addEventListener("storage", ({ key, oldValue, newValue }) => {
  if (key !== KEY) return
  if (oldValue) window.location.replace("/")
  else if (newValue) window.location.reload()
})

// Nor may a page that the Back button thaws.
window.addEventListener(
  "pageshow",
  ({ persisted }) => persisted && window.location.reload()
)

export async function readSecret(): Promise<string | null> {
  return localStorage.getItem(KEY)
}

export async function writeSecret(secret: string | null): Promise<void> {
  if (secret === null) localStorage.removeItem(KEY)
  else localStorage.setItem(KEY, secret)
}
