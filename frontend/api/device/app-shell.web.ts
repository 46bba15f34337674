// Browsers offer it on https and localhost only, and some chat apps' browsers not at all.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined

/** True once a newer release has taken the worker's place, and this page's files are gone. */
let isOutdated = false
let hasWorker = !!workers?.controller

workers?.addEventListener("controllerchange", () => {
  isOutdated = hasWorker
  hasWorker = true
})

// An app on a home screen is seldom loaded anew, so it catches up when the person comes back.
document.addEventListener("visibilitychange", () => {
  if (document.hidden) return
  const isEditing = document.querySelector("input, textarea")
  if (isOutdated && !isEditing) window.location.reload()
  else if (hasWorker)
    workers?.ready.then((worker) => worker.update()).catch(() => {})
})

/** Lets the web app start with no connection. */
export function keepAppShell(): void {
  workers?.register("/sw.js").catch(() => {})
}

/** A part of the app did not download. If a newer release is why, that one starts. */
export function recoverFromDownload(): void {
  if (isOutdated) window.location.reload()
}
