import { once } from "node:events"
import http from "node:http"
import { setTimeout as sleep } from "node:timers/promises"
import { LIMITS } from "@wishlist/contract"
import { expect, onTestFinished, test, vi } from "vitest"
import { signUpAll, until } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const PATH = "/images/preview"
const send = (person, bytes) =>
  person.outcome("POST", PATH, Buffer.alloc(bytes))

function startUpload({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "image/png",
    "content-length": LIMITS.imageBytes,
  }
  const request = http.request(server.url + PATH, { method: "POST", headers })
  onTestFinished(() => void request.destroy())
  return request.on("error", () => {})
}

/** Nearly a whole body is more than the network buffers, so it has gone once the server reads it. */
async function stalledUpload(person) {
  const request = startUpload(person)
  request.write(Buffer.alloc(LIMITS.imageBytes - 1))
  await once(request, "drain")
  return request
}

test("one session's uploads under way are bounded, and everyone's large ones wait for room", async () => {
  const [anna, ben, clara] = await signUpAll(server, "Anna", "Ben", "Clara")
  const stalled = await Promise.all([anna, anna, anna, ben].map(stalledUpload))
  expect(await send(anna, 1)).toBe("429 too_often")

  const large = send(clara, 2e6)
  expect(await send(clara, 1)).toBe("400 invalid_image")
  expect(await Promise.race([large, sleep(300, "waiting")])).toBe("waiting")
  stalled[0].destroy()
  expect(await large).toBe("400 invalid_image")
  expect(await send(anna, 1)).toBe("400 invalid_image")
})

test("hanging up frees no room while the body still waits its turn", async () => {
  const [anna] = await signUpAll(server, "Anna")
  let proceed
  const turn = new Promise((resolve) => (proceed = resolve))
  const { prepareImage } = server.services
  const prepare = vi
    .spyOn(server.services, "prepareImage")
    .mockImplementation((bytes) => turn.then(() => prepareImage(bytes)))
  const uploads = [anna, anna, anna].map(startUpload)
  for (const upload of uploads) upload.end(Buffer.alloc(LIMITS.imageBytes))
  await until(() => prepare.mock.calls.length === 3)
  prepare.mockRestore()

  for (const upload of uploads) upload.destroy()
  await sleep(100)
  expect(await send(anna, 1)).toBe("429 too_often")
  proceed()
  await until(async () => (await send(anna, 1)) === "400 invalid_image")
})
