import { Platform, Share } from "react-native"

export const CAN_SHARE = true

const SHEET_FADE_MS = 500

export async function openShareMenu(message: string): Promise<void> {
  // iOS opens the menu on top of a sheet that is just closing, and takes it away with that.
  if (Platform.OS === "ios")
    await new Promise((resolve) => setTimeout(resolve, SHEET_FADE_MS))
  await Share.share({ message })
}
