import { randomInt } from "node:crypto"
import dgram from "node:dgram"
import { once } from "node:events"
import net from "node:net"

/**
 * A port that stays free until its caller uses it. It lies below those that the
 * system hands out, and holding its UDP twin keeps other test processes off it.
 */
export async function freePort() {
  const port = randomInt(20_000, 32_768)
  const hold = dgram.createSocket("udp4").unref()
  const probe = net.createServer()
  try {
    await once(hold.bind(port, "127.0.0.1"), "listening")
    await once(probe.listen(port, "127.0.0.1"), "listening")
  } catch (error) {
    hold.close()
    if (error.code === "EADDRINUSE") return freePort()
    throw error
  }
  await once(probe.close(), "close")
  return port
}
