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
    hadFocus: document.activeElement === field,
    wasSubmitted: !!page.querySelector("[aria-busy=true]"),
  }
  page.remove()
  return left
}
