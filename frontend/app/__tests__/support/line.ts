import { AxiosError } from "axios"
import RealSocket from "ws"
import { http } from "@/api/rest/client"

/** The connection to the real server, on which a test can hold back replies and events, or cut it. */
export const line = {
  isUp: true,
  /** Requests that are with the server. */
  pending: 0,
  held: { replies: null, frames: null },

  hold(kind) {
    line.held[kind] ??= []
  },

  /** Replies may overtake each other. Frames never do. */
  release(kind) {
    const waiting = line.held[kind] ?? []
    line.held[kind] = null
    for (const go of kind === "replies" ? waiting.reverse() : waiting) go()
  },
}

function pass(kind, go) {
  if (line.held[kind]) line.held[kind].push(go)
  else go()
}

async function arrival() {
  line.pending--
  await new Promise((resolve) => pass("replies", resolve))
  if (!line.isUp) throw new AxiosError("cut", "ERR_NETWORK")
}

http.interceptors.request.use((config) => {
  line.pending++
  if (!line.isUp) throw new AxiosError("cut", "ERR_NETWORK")
  return config
})
http.interceptors.response.use(
  (reply) => arrival().then(() => reply),
  (error) => arrival().then(() => Promise.reject(error))
)

export class SocketOnLine {
  constructor(url) {
    this.socket = new RealSocket(url)
      .on("open", () => this.onopen?.())
      .on("error", () => {})
      .on("message", (data) =>
        pass("frames", () => this.onmessage?.({ data: String(data) }))
      )
  }

  send(text) {
    this.socket.send(text)
  }

  close() {
    this.socket.terminate()
  }
}
