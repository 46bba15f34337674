let onTap: ((id: string) => void) | undefined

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
  new Notification(title, { body, tag: "inbox" }).onclick = () => {
    window.focus()
    onTap?.(id)
  }
}

export function onSystemNotificationTap(handler: (id: string) => void): void {
  onTap = handler
}
