import { expect, test } from "vitest"
import {
  family,
  listen,
  shareList,
  signIn,
  signUp,
  signUpAll,
  startExchange,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()

test("a new account is asked for its name once", async () => {
  const person = await signIn(server, "new@example.org")
  expect(await person.get("/me")).toMatchObject({
    needsName: true,
    email: "new@example.org",
  })
  expect(await person.patch("/me", {})).toMatchObject({ needsName: true })
  expect(
    await person.outcome("PATCH", "/me", { displayName: "secret  Giver" })
  ).toBe("400 invalid_input")
  expect(await person.patch("/me", { displayName: " Nan " })).toMatchObject({
    displayName: "Nan",
    needsName: false,
  })
})

test("signing out ends that session and its socket, and no other", async () => {
  const phone = await signUp(server, "Anna")
  const tablet = await signIn(server, phone.email)
  const line = await listen(tablet)
  await tablet.delete("/auth/session")
  expect(await line.closed).toBe(4401)
  expect(await tablet.outcome("GET", "/me")).toBe("401 signed_out")
  expect(await phone.outcome("GET", "/me")).toBe("200")
})

test("a session outlasts a year and is renewed by use", async () => {
  const anna = await signUp(server, "Anna")
  const age = (days) =>
    server.sql(
      "update sessions set expires_at = expires_at - make_interval(days => $2) where profile_id = $1",
      [anna.id, days]
    )
  for (const [days, outcome] of [
    [400, "200"],
    [400, "200"],
    [551, "401 signed_out"],
  ]) {
    await age(days)
    expect(await anna.outcome("GET", "/lists")).toBe(outcome)
  }
  await server.services.database.call("sweep_expired")
  expect(
    await server.sql("select from sessions where profile_id = $1", [anna.id])
  ).toEqual([])
})

test.each([
  ["gifts", "item_changed"],
  ["conversations", "chat_message"],
  ["exchanges", "exchange_drawn"],
])(
  "with %s turned off, only %s stays out of the inbox",
  async (setting, kind) => {
    const { anna, ben, clara, list, item } = await family(server)
    await ben.patch("/me", { notifications: { [setting]: false } })
    await ben.post(`/items/${item.id}/claims`)
    await anna.patch(`/items/${item.id}`, { title: "Cup" })
    await clara.post(`/lists/${list.id}/messages`, { body: "Hello" })
    await anna.post(`${(await startExchange(anna, [ben, clara])).path}/draw`)

    const newestFirst = ["exchange_drawn", "chat_message", "item_changed"]
    const inbox = await ben.get("/notifications")
    expect(inbox.map((entry) => entry.kind)).toEqual(
      newestFirst.filter((other) => other !== kind)
    )
    await ben.post("/notifications/read", { ids: [inbox[1].id] })
    expect(
      (await ben.get("/notifications")).map(({ isRead }) => isRead)
    ).toEqual([false, true])
  }
)

test("deleting an account removes what is theirs, and nothing of anyone else's", async () => {
  const [anna, ben, clara] = await signUpAll(
    server,
    "Anna",
    "Benedikt",
    "Clara"
  )
  const annas = await shareList(
    anna,
    [ben, clara],
    [{ title: "Glasses", quantity: 2 }]
  )
  const bens = await shareList(ben, [clara])
  await ben.post(`/items/${annas.item.id}/claims`, { status: "purchased" })
  await ben.post(`/items/${annas.item.id}/comments`, { body: "Got one" })
  await clara.post(`/items/${annas.item.id}/claims`)
  await clara.post(`/items/${bens.item.id}/claims`)
  await ben.post("/auth/email/request", { email: ben.email })
  const annasView = await anna.get(`/lists/${annas.list.id}`)
  const line = await listen(ben)

  expect(await ben.outcome("DELETE", "/me")).toBe("204")
  expect(await line.closed).toBe(4401)
  const former = { id: null, displayName: "Former member" }
  expect(await clara.get(`/items/${annas.item.id}`)).toMatchObject({
    mayBeBought: true,
    claims: [{ isMine: true }],
    history: [
      { giver: former },
      { isMine: true },
      { giver: former, action: "purchase_lost" },
    ],
  })
  expect(await clara.get(`/items/${annas.item.id}/comments`)).toMatchObject([
    { author: former },
  ])
  expect(await clara.get("/lists")).toMatchObject([{ id: annas.list.id }])
  expect((await clara.get("/notifications"))[0].kind).toBe("list_deleted")
  expect(await anna.get(`/lists/${annas.list.id}`)).toEqual(annasView)
  expect(await anna.get("/notifications")).toEqual([])

  // That entry says whose list it was.
  await server.sql("delete from notifications where kind = 'list_deleted'")
  const [{ everything }] = await server.sql(
    "select schema_to_xml('public', true, false, '')::text as everything"
  )
  expect(everything).toContain(anna.email)
  for (const gone of [ben.email, "Benedikt", anna.token])
    expect(everything).not.toContain(gone)
  expect((await signIn(server, ben.email)).id).not.toBe(ben.id)
})
