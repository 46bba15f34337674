import { Image } from "expo-image"
import { dismissAllNotificationsAsync } from "expo-notifications"

/** Clears what the system keeps for the app, outside its own storage. */
export async function wipeTraces(): Promise<void> {
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    dismissAllNotificationsAsync(),
  ])
}
