import {
  clientFrameSchema,
  CLOSE_CODES,
  LIMITS,
  type ClientFrame,
  type Topic,
} from "@wishlist/contract"
import type { WebSocket } from "ws"
import { identifySession } from "../../application/accounts"
import { scopeOfTopic } from "../../application/live"
import type { Services } from "../../application/ports"
import { Refusal } from "../../domain/refusal"
import type { Hub } from "./hub"
import { Listener } from "./listener"

const AUTH_TIMEOUT_MS = 10_000
const FRAMES_PER_MINUTE = 600

function readFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

/** Answers one socket's frames, in the order they came. */
export function converse(
  socket: WebSocket,
  { database, rateLimitScale }: Services,
  hub: Hub
): void {
  let listener: Listener | undefined
  let previous = Promise.resolve()
  let minute = { endsAt: 0, frames: 0 }
  const authTimer = setTimeout(
    () => socket.close(CLOSE_CODES.signedOut),
    AUTH_TIMEOUT_MS
  )

  async function signIn(token: string): Promise<void> {
    // A slow database must not read as a wrong token, which would sign the app out.
    clearTimeout(authTimer)
    const caller = database.as(token)
    const session = await identifySession(caller, token)
    if (socket.readyState !== socket.OPEN) return
    if (
      hub.socketsOf(session.profileId).length >=
      LIMITS.socketsPerAccount * Math.max(1, rateLimitScale)
    ) {
      return socket.close(CLOSE_CODES.overLimit)
    }
    listener = new Listener(socket, caller, session.id, session.profileId)
    hub.add(listener)
    listener.send({ type: "ready" })
  }

  async function subscribe(listener: Listener, topic: Topic): Promise<void> {
    const hasRoom =
      listener.topics.has(topic) ||
      listener.topics.size < LIMITS.subscriptionsPerSocket
    const scope = hasRoom ? await scopeOfTopic(listener.caller, topic) : null
    if (scope) hub.subscribe(listener, topic, scope)
    listener.send({ type: scope ? "subscribed" : "denied", topic })
  }

  async function answer(frame: ClientFrame | undefined): Promise<void> {
    if (socket.readyState !== socket.OPEN) return
    if (!listener)
      return frame?.type === "auth"
        ? signIn(frame.token)
        : socket.close(CLOSE_CODES.signedOut)
    switch (frame?.type) {
      case "subscribe":
        return subscribe(listener, frame.topic as Topic)
      case "unsubscribe":
        return hub.unsubscribe(listener, frame.topic as Topic)
      case "ping":
        return listener.send({ type: "pong" })
      default:
        return socket.close(CLOSE_CODES.badFrame)
    }
  }

  function fail(error: unknown): void {
    const isSignedOut = error instanceof Refusal && error.code === "signed_out"
    socket.close(isSignedOut ? CLOSE_CODES.signedOut : CLOSE_CODES.restart)
  }

  socket.on("message", (data) => {
    if (Date.now() > minute.endsAt)
      minute = { endsAt: Date.now() + 60_000, frames: 0 }
    if (++minute.frames > FRAMES_PER_MINUTE * rateLimitScale)
      return socket.close(CLOSE_CODES.overLimit)
    previous = previous.then(() => answer(readFrame(String(data)))).catch(fail)
  })
  socket.on("close", () => {
    clearTimeout(authTimer)
    if (listener) hub.remove(listener)
  })
}
