/** Stands in for WebSocket. A test plays the server's side. */
export class FakeSocket {
  static all = []
  sent = []
  isClosed = false
  /** Whether it grants every subscription by itself. */
  isGranting = false

  static get latest() {
    return FakeSocket.all.at(-1)
  }

  constructor(url) {
    this.url = url
    FakeSocket.all.push(this)
  }

  send(text) {
    const frame = JSON.parse(text)
    this.sent.push(frame)
    if (this.isGranting && frame.type === "subscribe")
      setTimeout(() => this.emit({ ...frame, type: "subscribed" }))
  }

  close() {
    this.isClosed = true
  }

  emit(frame) {
    this.onmessage?.({ data: JSON.stringify(frame) })
  }

  accept() {
    this.onopen?.()
    this.emit({ type: "ready" })
  }

  drop(code = 1006) {
    this.onclose?.({ code })
  }
}
