import { STORED } from "@/api/auth/stored"

// The one script inside the page. It runs before anything is drawn, and api/auth/first-page takes over.

declare const LATER_SCREENS_URL: string

function read(key: string): Record<string, unknown> | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? "null")
  } catch {
    return null
  }
}

const isSignedIn = !!read(STORED.session)
const isFurtherOn =
  !!read(STORED.arrival)?.codeSent || location.pathname.startsWith("/sign")
document.documentElement.classList.toggle("known", isSignedIn || isFurtherOn)

if (!isSignedIn)
  document.head.append(
    Object.assign(document.createElement("link"), {
      rel: "preload",
      as: "script",
      href: LATER_SCREENS_URL,
    })
  )

// Stored fonts are there before the first text. Others leave the line to the script first.
const loadFonts = (): void =>
  document.fonts.forEach((font) => void font.load().catch(() => {}))
if (navigator.serviceWorker?.controller) loadFonts()
else document.addEventListener("DOMContentLoaded", loadFonts)

/** The button waits for the app, which then sends the form. Typing on takes that back. */
function note(event: Event): void {
  const target = event.target as Element
  const button = target.closest("#first-page")?.querySelector("button")
  if (event.type === "input") button?.removeAttribute("aria-busy")
  else if (
    event instanceof KeyboardEvent
      ? event.key === "Enter"
      : button?.contains(target)
  )
    button?.setAttribute("aria-busy", "true")
}

// The app may take the button's place between a finger's press and its release.
for (const type of ["pointerdown", "click", "keydown", "input"])
  document.addEventListener(type, note)
