import AsyncStorage from "@react-native-async-storage/async-storage"
import * as Notifications from "expo-notifications"

const CHANNEL = "inbox"
const ASKED = "asked-to-notify"

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

/** Asks only if the person has never answered. */
export async function askToNotify(): Promise<void> {
  // Android shows its question only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Inbox",
    importance: Notifications.AndroidImportance.DEFAULT,
  })
  // Android 13 and later answer alike before the question and after one "no", so it is noted here.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted || !canAskAgain || (await AsyncStorage.getItem(ASKED))) return
  await Notifications.requestPermissionsAsync()
  await AsyncStorage.setItem(ASKED, "yes")
}

export async function showSystemNotification(
  id: string,
  content: { title: string; body: string }
): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: { channelId: CHANNEL },
  })
}

export function onSystemNotificationTap(handler: (id: string) => void): void {
  Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    handler(notification.request.identifier)
  )
}
