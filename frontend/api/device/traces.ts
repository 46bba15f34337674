import { Image } from "expo-image"
import { dismissAllNotificationsAsync } from "expo-notifications"

/** A phone has no address bar. */
export function clearAddress(): void {}

/** Clears what the system keeps for the app, outside its own storage. */
export async function wipeTraces(): Promise<void> {
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    dismissAllNotificationsAsync(),
  ])
}
