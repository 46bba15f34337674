import type { ClientFrame, ServerFrame, Topic } from "@wishlist/contract"
import { CLOSE_CODES } from "@wishlist/contract/plain"
import { backoff } from "@/api/rest/connectivity"

const HEARTBEAT_MS = 25_000
/** A read waits no longer than this for its subscription. */
const SUBSCRIBE_WAIT_MS = 1500

export type LiveSession = {
  url: string
  token: string
  /** `wasAwaited` says that a read was waiting for this answer to a subscription. */
  onFrame(frame: ServerFrame, wasAwaited: boolean): void
  onDrop(wasRefused: boolean): void
}

/** One socket for the whole app, which comes back by itself and subscribes again. */
export class LiveConnection {
  private session: LiveSession | undefined
  private socket: WebSocket | undefined
  private isOpen = false
  private hasHeard = false
  private failures = 0
  private timer: ReturnType<typeof setTimeout> | undefined
  /** Each topic, with the screens that want it. */
  private readonly wanted = new Map<Topic, Set<{ onEvent?(): void }>>()
  /** Subscriptions that the server has yet to answer, with the reads that wait for them. */
  private readonly unanswered = new Map<Topic, Set<() => void>>()
  private readonly denied = new Set<Topic>()

  start(session: LiveSession): void {
    this.session = session
    this.failures = 0
    this.open()
  }

  stop(): void {
    this.session = undefined
    this.close()
  }

  /** Does nothing while connected, and otherwise cuts the wait short. */
  open(): void {
    const { session } = this
    if (this.socket || !session) return
    const socket = (this.socket = new WebSocket(session.url))
    for (const topic of this.wanted.keys()) this.request(topic)
    // The server answers in order, so subscribing need not wait for "ready".
    socket.onopen = () => {
      this.isOpen = true
      this.send({ type: "auth", token: session.token })
      for (const topic of this.wanted.keys())
        this.send({ type: "subscribe", topic })
    }
    socket.onmessage = ({ data }) =>
      this.receive(JSON.parse(data) as ServerFrame)
    socket.onclose = ({ code }) => this.drop(code === CLOSE_CODES.signedOut)
    this.awaitSignOfLife()
  }

  close(): void {
    clearTimeout(this.timer)
    for (const topic of this.unanswered.keys()) this.release(topic)
    const { socket } = this
    this.socket = undefined
    this.isOpen = false
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
  }

  /** Returns a function that ends this subscription. */
  subscribe(topic: Topic, onEvent?: () => void): () => void {
    const subscriber = { onEvent }
    const subscribers = this.wanted.get(topic) ?? new Set()
    this.wanted.set(topic, subscribers.add(subscriber))
    if (subscribers.size === 1 || this.denied.delete(topic)) this.request(topic)
    return () => {
      subscribers.delete(subscriber)
      if (subscribers.size > 0) return
      this.wanted.delete(topic)
      this.denied.delete(topic)
      this.send({ type: "unsubscribe", topic })
    }
  }

  /** A read that starts after this misses no event, so it need not be repeated. */
  async subscribed(topic: Topic): Promise<void> {
    const reads = this.unanswered.get(topic)
    if (!reads) return
    await new Promise<void>((resolve) => {
      const timer = setTimeout(proceed, SUBSCRIBE_WAIT_MS)
      function proceed(): void {
        clearTimeout(timer)
        reads?.delete(proceed)
        resolve()
      }
      reads.add(proceed)
    })
  }

  /** Asks again for the topics that were refused, after access has changed. */
  retryDenied(): void {
    for (const topic of this.denied) this.request(topic)
    this.denied.clear()
  }

  private request(topic: Topic): void {
    if (this.socket && !this.unanswered.has(topic))
      this.unanswered.set(topic, new Set())
    this.send({ type: "subscribe", topic })
  }

  /** Lets the reads of a topic go ahead, and says whether there were any. */
  private release(topic: Topic): boolean {
    const reads = [...(this.unanswered.get(topic) ?? [])]
    this.unanswered.delete(topic)
    for (const proceed of reads) proceed()
    return reads.length > 0
  }

  private send(frame: ClientFrame): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(frame))
  }

  private receive(frame: ServerFrame): void {
    this.hasHeard = true
    if (frame.type === "ready") this.failures = 0
    if (!("topic" in frame)) return
    const { type, topic } = frame
    const isAnswer = type === "subscribed" || type === "denied"
    if (type === "denied" && this.wanted.has(topic)) this.denied.add(topic)
    this.session?.onFrame(frame, isAnswer && this.release(topic))
    if (type === "subscribed") return
    for (const { onEvent } of this.wanted.get(topic) ?? []) onEvent?.()
  }

  // A connection that dies in a tunnel never reports a close.
  private awaitSignOfLife(): void {
    clearTimeout(this.timer)
    this.hasHeard = false
    this.send({ type: "ping" })
    this.timer = setTimeout(
      () => (this.hasHeard ? this.awaitSignOfLife() : this.drop(false)),
      HEARTBEAT_MS
    )
  }

  private drop(wasRefused: boolean): void {
    this.close()
    this.timer = setTimeout(() => this.open(), backoff(this.failures++))
    this.session?.onDrop(wasRefused)
  }
}

export const live = new LiveConnection()
