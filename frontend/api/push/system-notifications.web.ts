/** Asks only if the person has never answered. */
export async function askToNotify(): Promise<void> {
  if (window.Notification?.permission === "default")
    await Notification.requestPermission()
}

export async function showSystemNotification(
  id: string,
  { title, body }: { title: string; body: string }
): Promise<void> {
  if (window.Notification?.permission !== "granted") return
  // Chrome on Android shows only a service worker's notifications.
  const worker = await navigator.serviceWorker.ready
  await worker.showNotification(title, { body, tag: "inbox", data: id })
}

/** The service worker passes taps on, in public/notification-taps.js. */
export function onSystemNotificationTap(handler: (id: string) => void): void {
  navigator.serviceWorker?.addEventListener("message", ({ data }) =>
    handler(data)
  )
}
