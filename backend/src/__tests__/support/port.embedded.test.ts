import { once } from "node:events"
import net from "node:net"
import { expect, test } from "vitest"
import { freePort } from "./port"

test("a free port goes to no other test, and to no server that listens on any port", async () => {
  const promised = new Set(
    await Promise.all(Array.from({ length: 200 }, freePort))
  )
  expect(promised.size).toBe(200)
  for (let n = 0; n < 1000; n++) {
    const server = net.createServer()
    await once(server.listen(0, "127.0.0.1"), "listening")
    const { port } = server.address()
    await once(server.close(), "close")
    expect(promised.has(port)).toBe(false)
  }
})
