import type { InvitePreview } from "@wishlist/contract"

/** What a person did on the web's first page, which is plain HTML until the app arrives. */
export type FirstPage = {
  email: string
  wasSubmitted: boolean
}

/** What the server wrote into that page: null for an ended invite, undefined for nothing. */
export function previewOnPage(
  _code: string | null
): InvitePreview | null | undefined {
  return undefined
}

/** Makes way for the app. A phone has no such page. */
export function closeFirstPage(): FirstPage | null {
  return null
}
