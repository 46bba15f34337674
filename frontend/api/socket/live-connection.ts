import type { ClientFrame, ServerFrame, Topic } from "@wishlist/contract"
import { CLOSE_CODES } from "@wishlist/contract/plain"
import { backoff } from "@/api/rest/connectivity"

const HEARTBEAT_MS = 25_000

export type LiveOptions = {
  url: string
  token: string
  onFrame(frame: ServerFrame): void
  onDrop(wasRefused: boolean): void
}

/** One socket for the whole app, which comes back by itself and subscribes again. */
export class LiveConnection {
  private socket: WebSocket | undefined
  private isReady = false
  private hasHeard = false
  private failures = 0
  private timer: ReturnType<typeof setTimeout> | undefined
  /** Each topic, with the screens that want it. */
  private readonly wanted = new Map<Topic, Set<{ onEvent?(): void }>>()

  constructor(private readonly options: LiveOptions) {}

  /** Does nothing while connected, and otherwise cuts the wait short. */
  open(): void {
    if (this.socket) return
    const socket = (this.socket = new WebSocket(this.options.url))
    socket.onopen = () => this.send({ type: "auth", token: this.options.token })
    socket.onmessage = ({ data }) =>
      this.receive(JSON.parse(data) as ServerFrame)
    socket.onclose = ({ code }) => this.drop(code === CLOSE_CODES.signedOut)
    this.awaitSignOfLife()
  }

  close(): void {
    clearTimeout(this.timer)
    const { socket } = this
    this.socket = undefined
    this.isReady = false
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  /** Returns a function that ends this subscription. */
  subscribe(topic: Topic, onEvent?: () => void): () => void {
    const subscriber = { onEvent }
    const subscribers = this.wanted.get(topic) ?? new Set()
    this.wanted.set(topic, subscribers.add(subscriber))
    if (this.isReady) this.send({ type: "subscribe", topic })
    return () => {
      subscribers.delete(subscriber)
      if (subscribers.size > 0) return
      this.wanted.delete(topic)
      if (this.isReady) this.send({ type: "unsubscribe", topic })
    }
  }

  private send(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame))
  }

  private receive(frame: ServerFrame): void {
    this.hasHeard = true
    if (frame.type === "ready") {
      this.isReady = true
      this.failures = 0
      for (const topic of this.wanted.keys())
        this.send({ type: "subscribe", topic })
    }
    this.options.onFrame(frame)
    if (!("topic" in frame) || frame.type === "subscribed") return
    for (const { onEvent } of this.wanted.get(frame.topic) ?? []) onEvent?.()
  }

  // A connection that dies in a tunnel never reports a close.
  private awaitSignOfLife(): void {
    clearTimeout(this.timer)
    this.hasHeard = false
    if (this.isReady) this.send({ type: "ping" })
    this.timer = setTimeout(
      () => (this.hasHeard ? this.awaitSignOfLife() : this.drop(false)),
      HEARTBEAT_MS
    )
  }

  private drop(wasRefused: boolean): void {
    this.close()
    this.timer = setTimeout(() => this.open(), backoff(this.failures++))
    this.options.onDrop(wasRefused)
  }
}
