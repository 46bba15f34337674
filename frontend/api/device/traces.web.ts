export function clearAddress(): void {
  window.history.replaceState(null, "", "/")
}

/** The server's reply to a sign-out clears the browser's cache. */
export async function wipeTraces(): Promise<void> {
  const worker = await navigator.serviceWorker?.getRegistration()
  for (const shown of (await worker?.getNotifications()) ?? []) shown.close()
}
