/** The server's reply to a sign-out clears the browser's cache. */
export async function wipeTraces(): Promise<void> {
  window.history.replaceState(null, "", "/")
  const worker = await navigator.serviceWorker?.getRegistration()
  for (const shown of (await worker?.getNotifications()) ?? []) shown.close()
}
