import { once } from "node:events"
import net from "node:net"
import { WebSocket } from "ws"
import { reasonOf } from "../../../domain/reason"
import { SetupError } from "../../../domain/setup-error"
import type { Settings } from "../../../settings"

const TIMEOUT_MS = 10_000

/** What is wrong at that address, if anything. */
async function healthFault(url: string): Promise<string | undefined> {
  try {
    const response = await fetch(`${url}/healthz`, {
      redirect: "manual",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    const body = await response.text()
    if (!response.ok) return `status ${response.status}`
    if (body !== '{"status":"ok"}') return "another program answers"
  } catch (error) {
    return reasonOf(error)
  }
}

async function tryLiveUpdates(url: string): Promise<void> {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`, {
    handshakeTimeout: TIMEOUT_MS,
  })
  await once(socket, "open").catch((error) => {
    throw new SetupError(
      `${url} gives no live updates (${reasonOf(error)}). Let the proxy pass WebSockets on /ws.`
    )
  })
  socket.terminate()
}

async function tryListening({ host, port }: Settings): Promise<void> {
  const probe = net.createServer().listen(port, host)
  await once(probe, "listening").catch((error) => {
    throw new SetupError(
      `The server cannot listen there (${reasonOf(error)}). Change HOST or PORT.`
    )
  })
  probe.close()
}

export async function checkAddress(settings: Settings): Promise<string> {
  const { host, port, publicUrl } = settings
  const localUrl = `http://${net.isIPv6(host) ? `[${host}]` : host}:${port}`
  const url = publicUrl ?? localUrl
  const fault = await healthFault(url)
  if (!fault) {
    await tryLiveUpdates(url)
    return `${url} answers, with live updates.`
  }
  if (publicUrl && !(await healthFault(localUrl))) {
    throw new SetupError(
      `The server runs, but not at ${url} (${fault}). Check PUBLIC_URL, its DNS entry, the firewall and the proxy.`
    )
  }
  await tryListening(settings)
  if (!publicUrl) return `The server is not running. It can start at ${url}.`
  throw new SetupError(
    `The server is not running, so ${url} cannot be tried. Start it, and check again.`
  )
}
