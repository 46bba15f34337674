import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from "vitest"
import { clientFor, family, until } from "../../__tests__/support/client"
import { mailRoundAfter, startMailServer } from "../../__tests__/support/mail"
import { startTestServer } from "../../__tests__/support/server"
import { mailUnreadNotices } from "../notice-mail"

let smtp, server
let onRecipient = (_address, done) => done()

beforeAll(async () => {
  smtp = await startMailServer({
    onRcptTo: ({ address }, _session, done) => onRecipient(address, done),
  })
  server = await startTestServer({ env: { ...smtp.env, LOG_LEVEL: "silent" } })
  server.codeFor = smtp.codeFor
})
afterAll(() => server.close().then(smtp.close))

let anna, ben, clara, list, item
beforeEach(async () => {
  onRecipient = (_address, done) => done()
  ;({ anna, ben, clara, list, item } = await family(server))
  await server.sql("delete from notifications")
  await ben.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { title: "Teapot" })
  smtp.mails.length = 0
})

async function mailedAfter(interval) {
  const before = smtp.mails.length
  const count = await mailRoundAfter(server, interval)
  const recipients = smtp.mails.slice(before).map(({ to }) => to)
  expect(count).toBe(recipients.length)
  return recipients.sort()
}
const chat = (person) =>
  person.post(`/lists/${list.id}/messages`, { body: "Hello" })

test("an entry is mailed once, after an hour, in words that name nothing", async () => {
  expect(await mailedAfter("55 minutes")).toEqual([])
  expect(await mailedAfter("5 minutes")).toEqual([ben.email])
  const [{ subject, text }] = smtp.mails
  expect(text).toContain(`${server.url}/my/inbox`)
  expect(subject + text).not.toMatch(/Anna|Ben|Mug|Teapot|Birthday/)
  expect(await mailedAfter("2 days")).toEqual([])
  expect((await ben.get("/notifications"))[0].isRead).toBe(false)
})

test("an entry that was read is not mailed", async () => {
  await ben.post("/notifications/read")
  expect(await mailedAfter("1 hour")).toEqual([])
})

test("a person gets one mail a day, and what came meanwhile gets the next", async () => {
  await chat(clara)
  expect(await mailedAfter("1 hour")).toEqual([ben.email])
  await anna.patch(`/items/${item.id}`, { title: "Kettle" })
  await chat(ben)
  expect(await mailedAfter("23 hours")).toEqual([clara.email])
  expect(await mailedAfter("1 hour")).toEqual([ben.email])
})

test.each(["mail", "gifts"])(
  "with %s turned off meanwhile, the entry stays in the inbox alone",
  async (name) => {
    const profile = await ben.patch("/me", { notifications: { [name]: false } })
    expect(profile.notifications[name]).toBe(false)
    expect(await mailedAfter("1 hour")).toEqual([])
    expect(await ben.get("/notifications")).toHaveLength(1)
  }
)

test("a refused mail holds up no other, and is tried again at longer pauses for two weeks", async () => {
  await chat(ben)
  let tries = 0
  onRecipient = (address, done) =>
    done(address === ben.email && ++tries ? new Error("Busy") : undefined)
  expect(await mailedAfter("1 hour")).toEqual([clara.email])
  const triesAfter = (interval) => mailedAfter(interval).then(() => tries)
  expect(await triesAfter("15 minutes")).toBe(2)
  expect(await triesAfter("15 minutes")).toBe(2)
  expect(await triesAfter("15 minutes")).toBe(3)
  expect(await triesAfter("14 days")).toBe(3)
})

test("a mail whose sender died is sent by another, and not while it may be alive", async () => {
  await server.sql(
    "update notifications set created_at = now() - interval '1 hour'"
  )
  let isSending = false
  const hang = () => new Promise(() => (isSending = true))
  void mailUnreadNotices({ ...server.services, sendMail: hang })
  await until(() => isSending)
  expect(await mailedAfter("10 minutes")).toEqual([])
  expect(await mailedAfter("5 minutes")).toEqual([ben.email])
})

test("rounds that run at once mail each of 70 people once", async () => {
  await server.sql(`
    with people as (
      insert into profiles (email) select n || '@example.org' from generate_series(1, 69) n returning id
    )
    insert into notifications (profile_id, kind, subject_id, subject)
    select id, 'exchange_deleted', id, 'Winter' from people`)
  await server.sql(
    "update notifications set created_at = now() - interval '1 hour'"
  )
  await Promise.all(Array.from({ length: 4 }, server.mailNotices))
  const recipients = smtp.mails.map(({ to }) => to)
  expect([recipients.length, new Set(recipients).size]).toEqual([70, 70])
})

test.each([URLSearchParams, FormData])(
  "one click with %o stops such mail, and a scanner's visit does not",
  async (Form) => {
    await mailedAfter("1 hour")
    const [{ headers, text }] = smtp.mails
    expect(headers["list-unsubscribe-post"]).toBe("List-Unsubscribe=One-Click")
    const [, url] = /^<(.+)>$/.exec(headers["list-unsubscribe"])
    expect(text).toContain(url)
    expect(await (await fetch(url)).text()).toContain('<form method="post">')
    expect((await ben.get("/me")).notifications.mail).toBe(true)

    const body = new Form()
    body.set("List-Unsubscribe", "One-Click")
    const reply = await fetch(url, { method: "POST", body, redirect: "error" })
    expect(reply.status).toBe(200)
    expect((await ben.get("/me")).notifications).toMatchObject({
      mail: false,
      gifts: true,
    })
    expect((await clara.get("/me")).notifications.mail).toBe(true)
  }
)

test("a link that no mail held stops nothing, and says so", async () => {
  await mailedAfter("1 hour")
  const reply = await clientFor(server.url).send("POST", `/mail/stop/${ben.id}`)
  expect([reply.status, `${reply.body}`]).toEqual([
    404,
    expect.stringContaining("no longer works"),
  ])
  expect((await ben.get("/me")).notifications.mail).toBe(true)
})

test("left alone, a server reminds a giver, mails that and sweeps", async () => {
  const alone = await startTestServer({ env: smtp.env, chorePauseMs: 20 })
  onTestFinished(alone.close)
  const { ben, item } = await family({ url: alone.url, codeFor: smtp.codeFor })
  await ben.post(`/items/${item.id}/claims`)
  await alone.sql(`
    update lists set event_date = current_date + 6;
    update claims set updated_at = now() - interval '2 days';
    update sessions set expires_at = now()`)
  await until(async () => {
    await alone.sql(
      "update notifications set created_at = now() - interval '1 hour'"
    )
    return smtp.mails.some(
      ({ to, text }) => to === ben.email && text.includes("/my/inbox")
    )
  })
  expect(await alone.sql("select kind from notifications")).toEqual([
    { kind: "reminder" },
  ])
  // The round that mailed may have swept before the sessions ended.
  await expect
    .poll(() => alone.sql("select from sessions"), { timeout: 10_000 })
    .toEqual([])
})
