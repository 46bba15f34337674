import type { ServerFrame, Topic } from "@wishlist/contract"
import type { WebSocket } from "ws"
import type { Caller } from "../../application/ports"

const MAX_UNREAD_BYTES = 1024 * 1024

/** A signed-in socket. */
export class Listener {
  /** Each subscribed topic, with the scope whose events it carries. */
  readonly topics = new Map<Topic, string>()

  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
    readonly sessionId: string,
    readonly profileId: string
  ) {}

  topicsIn(scope: string): Topic[] {
    return [...this.topics.keys()].filter(
      (topic) => this.topics.get(topic) === scope
    )
  }

  send(frame: ServerFrame): void {
    this.sendEncoded(Buffer.from(JSON.stringify(frame)))
  }

  /** A client that stops reading is dropped, instead of filling the server's memory. */
  sendEncoded(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate()
    else this.socket.send(frame, { binary: false })
  }
}
