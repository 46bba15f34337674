import { Share } from "react-native"

export const CAN_SHARE = "share" in navigator

export async function openShareMenu(message: string): Promise<void> {
  // A browser rejects when the person closes the menu.
  await Share.share({ message }).catch(() => {})
}
