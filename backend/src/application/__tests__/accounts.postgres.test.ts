import { expect, test } from "vitest"
import { signUp, until } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"
import { asOwner, inTransaction } from "../../infrastructure/database/engine"

const server = useServer()

test("a rename that waits for the account's deletion finds itself signed out", async () => {
  const anna = await signUp(server, "Anna")
  let rename
  await asOwner(server.engine.pool, (client) =>
    inTransaction(client, async () => {
      await client.query("delete from profiles where id = $1", [anna.id])
      rename = anna.outcome("PATCH", "/me", { displayName: "Annie" })
      await until(async () => {
        const blocked = await client.query(
          "select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))"
        )
        return blocked.rowCount
      })
    })
  )
  expect(await rename).toBe("401 signed_out")
})
