import websocket from "@fastify/websocket"
import { CLOSE_CODES, LIMITS } from "@wishlist/contract"
import type { FastifyInstance } from "fastify"
import type { WebSocket } from "ws"
import type { Services } from "../../application/ports"
import { converse } from "./conversation"
import type { Hub } from "./hub"

const HEARTBEAT_MS = 30_000
const MAX_SOCKETS = 10_000

export async function serveSocket(
  app: FastifyInstance,
  services: Services,
  hub: Hub
): Promise<void> {
  // A client that never answers a close must not hold up a shutdown.
  const options = { maxPayload: LIMITS.frameBytes, closeTimeout: 2000 }
  await app.register(websocket, {
    options,
    // ws has already answered a broken or oversized frame with a close code.
    errorHandler: () => {},
  })
  const { clients } = app.websocketServer

  const unanswered = new WeakSet<WebSocket>()
  const heartbeat = setInterval(() => {
    for (const socket of clients) {
      if (unanswered.has(socket)) socket.terminate()
      unanswered.add(socket)
      socket.ping()
    }
  }, HEARTBEAT_MS).unref()
  app.addHook("onClose", async () => clearInterval(heartbeat))

  app.get("/ws", { websocket: true }, (socket) => {
    if (clients.size > MAX_SOCKETS) return socket.close(CLOSE_CODES.overLimit)
    socket.on("pong", () => unanswered.delete(socket))
    converse(socket, services, hub)
  })
}
