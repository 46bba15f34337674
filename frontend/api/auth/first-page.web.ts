import type { InvitePreview } from "@wishlist/contract"
import type { FirstPage } from "./first-page"

const page = document.getElementById("first-page")

export function previewOnPage(
  code: string | null
): InvitePreview | null | undefined {
  const invite = JSON.parse(page?.dataset.invite ?? "null")
  return invite?.code === code ? invite.preview : undefined
}

export function closeFirstPage(): FirstPage | null {
  if (!page?.isConnected) return null
  const field = page.querySelector("input")!
  const left: FirstPage = {
    email: field.value,
    wasSubmitted: !!page.querySelector("[aria-busy=true]"),
  }
  const hadFocus = document.activeElement === field
  page.remove()
  // In this very task: the form's own setFocus waits for a timer, and keys pressed meanwhile are lost.
  if (hadFocus) document.querySelector("input")?.focus()
  return left
}
