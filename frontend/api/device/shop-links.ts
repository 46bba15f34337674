import { openURL } from "expo-linking"

export async function openShopLink(url: string): Promise<void> {
  await openURL(url)
}
