// Part of the service worker. A tap brings the app forward, and tells it which entry to open.
self.addEventListener("notificationclick", (event) => {
  event.notification.close()
  event.waitUntil(
    self.clients.matchAll({ type: "window" }).then(([page]) => {
      if (!page) return self.clients.openWindow("/my/inbox")
      page.postMessage(event.notification.data)
      return page.focus()
    })
  )
})
