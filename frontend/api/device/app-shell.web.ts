/** Lets the web app start with no connection. Browsers allow it on https and localhost only. */
export function keepAppShell(): void {
  navigator.serviceWorker?.register("/sw.js").catch(() => {})
}
