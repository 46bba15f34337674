import { expect, onTestFinished, test } from "vitest"
import {
  clientFor,
  family,
  signUp,
  until,
} from "../../__tests__/support/client"
import { startTestServer, useServer } from "../../__tests__/support/server"
import { asOwner, inTransaction } from "../../infrastructure/database/engine"

const server = useServer()

/** Runs `act` while another process has run `statement`, which commits once `act` waits for it or ends. */
async function during({ engine }, statement, act) {
  let acting
  await asOwner(engine.pool, (client) =>
    inTransaction(client, async () => {
      await client.query(statement)
      let hasEnded = false
      acting = act().finally(() => (hasEnded = true))
      await until(async () => {
        const blocked = await client.query(
          "select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))"
        )
        return hasEnded || blocked.rowCount
      })
    })
  )
  return acting
}

async function makeOneMailDue() {
  const { anna, ben, item } = await family(server)
  await server.sql("delete from notifications")
  await ben.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { title: "Teapot" })
  await server.sql(
    "update notifications set created_at = now() - interval '1 hour'"
  )
}

test("a rename that waits for the account's deletion finds itself signed out", async () => {
  const anna = await signUp(server, "Anna")
  const rename = () => anna.outcome("PATCH", "/me", { displayName: "Annie" })
  expect(
    await during(server, `delete from profiles where id = '${anna.id}'`, rename)
  ).toBe("401 signed_out")
})

test("a first account that is being made is already the first", async () => {
  const empty = await startTestServer({ env: { SIGN_UP: "invite" } })
  onTestFinished(empty.close)
  const visitor = clientFor(empty.url)
  const email = "second@example.org"
  await visitor.post("/auth/email/request", { email })
  const verify = () =>
    visitor.outcome("POST", "/auth/email/verify", {
      email,
      code: empty.codeFor(email),
    })
  expect(
    await during(
      empty,
      "select profile_for_email('first@example.org', false)",
      verify
    )
  ).toBe("403 sign_up_closed")
})

test("a turn that another process is taking is not taken again", async () => {
  await makeOneMailDue()
  const take =
    "select take_mail_turns('00000000-0000-0000-0000-000000000000', 1)"
  expect(await during(server, take, server.mailNotices)).toBe(0)
})

test("a round does not wait for an entry that another write holds", async () => {
  await makeOneMailDue()
  const hold = "select from notifications for update"
  expect(await during(server, hold, server.mailNotices)).toBe(1)
  expect(await server.sql("select from notifications where is_mailed")).toEqual(
    []
  )
})
