import { expect, test } from "vitest"
import { family, listen } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()

test("during a long statement sockets answer, and /healthz says that the database does not", async () => {
  const { anna } = await family(server)
  const line = await listen(anna)
  let isRunning = true
  const long = server.sql("select pg_sleep(5)").then(() => (isRunning = false))
  expect(await anna.outcome("GET", "/healthz")).toBe("503 unavailable")
  await line.drain()
  expect(isRunning).toBe(true)
  await long
  expect(await anna.outcome("GET", "/healthz")).toBe("200")
})

test("statements that share a turn each get their own answer, and let transactions in", async () => {
  const { anna, ben, list, item } = await family(server)
  const path = `/lists/${list.id}`
  await ben.post(`/items/${item.id}/claims`)
  const [owners, givers] = [await anna.get(path), await ben.get(path)]
  let isWritten = false
  const readers = Array.from({ length: 12 }, async () => {
    do {
      const replies = await Promise.all([
        anna.get(path),
        ben.get(path),
        anna.outcome("POST", `/items/${item.id}/claims`),
      ])
      expect(replies).toEqual([owners, givers, "403 givers_only"])
    } while (!isWritten)
  })
  for (let n = 0; n < 5; n++)
    await ben.post(`${path}/messages`, { body: "Hello" })
  isWritten = true
  await Promise.all(readers)
})
