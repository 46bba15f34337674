import { useArrival } from "./arrival"
import { dropFromMemory } from "./session"
import { STORED } from "./stored"

function follow({ key, oldValue, newValue }: StorageEvent): void {
  if (key !== STORED.session) return
  // The storage is the other tab's by now, and may hold the next person's session.
  if (oldValue) dropFromMemory()
  if (newValue) window.location.reload()
  else
    useArrival.setState({
      path: "/",
      reason: "You were signed out in another tab. Sign in again to go on.",
    })
}

/** When another tab signs in or out, this one must not go on showing the last person's lists. */
export function watchOtherTabs(): () => void {
  const watch = new AbortController()
  window.addEventListener("storage", follow, watch)
  // Nor may a page that the Back button thaws.
  window.addEventListener(
    "pageshow",
    ({ persisted }) => persisted && window.location.reload(),
    watch
  )
  return () => watch.abort()
}
