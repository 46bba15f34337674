/** Stands in for WebSocket. A test plays the server's side. */
export class FakeSocket {
  static all = []
  sent = []
  isClosed = false

  static get latest() {
    return FakeSocket.all.at(-1)
  }

  constructor(url) {
    this.url = url
    FakeSocket.all.push(this)
  }

  send(text) {
    this.sent.push(JSON.parse(text))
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
