import { Share } from "react-native"

export const CAN_SHARE = true

export async function openShareMenu(message: string): Promise<void> {
  await Share.share({ message })
}
