import { expect, test } from "vitest"
import { family } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"
import { asOwner, inTransaction } from "../../infrastructure/database/engine"

const server = useServer()

test("a round does not wait for an entry that another write holds", async () => {
  const { anna, ben, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { title: "Teapot" })
  await server.sql(
    "update notifications set created_at = now() - interval '1 hour' where profile_id = $1",
    [ben.id]
  )
  await asOwner(server.engine.pool, (client) =>
    inTransaction(client, async () => {
      await client.query("select from notifications for update")
      expect(await server.mailNotices()).toBe(1)
    })
  )
  expect(await server.mailNotices()).toBe(0)
})
