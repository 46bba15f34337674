import { formatInviteCode, type Invite } from "@wishlist/contract"

export function shareText(title: string, { code, url }: Invite): string {
  return `Join “${title}” on Gift Wishlist: ${url}\nOr enter the code ${formatInviteCode(code)} in the app.`
}
