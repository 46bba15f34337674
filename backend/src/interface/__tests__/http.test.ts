import { Writable } from "node:stream"
import { gzipSync } from "node:zlib"
import { errorSchema, LIMITS } from "@wishlist/contract"
import fc from "fast-check"
import { pino } from "pino"
import { expect, onTestFinished, test } from "vitest"
import {
  clientFor,
  family,
  listen,
  signUp,
  startExchange,
  until,
} from "../../__tests__/support/client"
import { startTestServer, useServer } from "../../__tests__/support/server"
import { ROUTES } from "../routes"

const METRICS_TOKEN = "a-token-for-the-operator"
let logged = ""
const log = pino(
  new Writable({
    write: (line, _encoding, done) => done(void (logged += line)),
  })
)
const server = useServer({ env: { METRICS_TOKEN }, log })

test("every route but the open ones needs a valid token, whatever else is wrong", async () => {
  for (const { method, url } of ROUTES.filter(({ isOpen }) => !isOpen)) {
    for (const token of [undefined, "wrong"]) {
      const body = method === "GET" ? undefined : { title: 5, qty: "x" }
      expect(
        await clientFor(server.url, token).outcome(method, url, body),
        url
      ).toBe("401 signed_out")
    }
  }
})

test("replies are not cached and carry a content policy", async () => {
  const { anna, list } = await family(server)
  for (const path of [`/lists/${list.id}`, "/me", "/nowhere"]) {
    const { headers } = await anna.send("GET", path)
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
      "content-security-policy": expect.stringContaining("default-src 'self'"),
    })
    expect(headers).not.toHaveProperty("etag")
  }
})

test("logs and metrics tell nothing about a list", async () => {
  const { anna, ben, list, item, code } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  await ben.send("GET", `/join/${code}`)
  expect(await anna.outcome("GET", "/metrics")).toBe("404 not_found")
  const metrics = String(
    await clientFor(server.url, METRICS_TOKEN).get("/metrics")
  )
  expect(metrics).toContain("http_request_duration_seconds_count")
  expect(metrics).not.toContain("claims")

  const lines = logged
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line))
  expect(lines).toContainEqual(
    expect.objectContaining({
      route: "/invites/:code/join",
      reqId: expect.any(String),
    })
  )
  for (const secret of [
    anna.token,
    anna.email,
    code,
    list.id,
    item.id,
    "Mug",
  ]) {
    expect(logged + metrics).not.toContain(secret)
  }
})

test("bodies past their limit are refused", async () => {
  const anna = await signUp(server, "Anna")
  const { path } = await startExchange(anna, [])
  expect(
    await anna.outcome("POST", "/lists", { note: "x".repeat(LIMITS.bodyBytes) })
  ).toBe("413 too_large")
  const { status, body } = await anna.send(
    "PUT",
    `${path}/exclusions`,
    Array(LIMITS.exclusions + 1).fill(0)
  )
  expect([status, body.message]).toEqual([
    400,
    "Send at most 150000 exclusions",
  ])
})

test("large replies are compressed, and a compressed body is not unpacked", async () => {
  const { ben, list } = await family(server, Array(10).fill({ title: "Mug" }))
  const open = (encoding) =>
    ben.send("GET", `/lists/${list.id}`, undefined, {
      "accept-encoding": encoding,
    })
  const [packed, plain] = [await open("gzip, br"), await open("identity")]
  expect(packed.headers["content-encoding"]).toBe("gzip")
  expect(packed.headers).not.toHaveProperty("content-length")
  expect(plain.headers).not.toHaveProperty("content-encoding")
  expect(packed.body).toEqual(plain.body)

  const { status } = await ben.send(
    "PATCH",
    "/me",
    gzipSync('{"displayName":"Zip"}'),
    {
      "content-type": "application/json",
      "content-encoding": "gzip",
    }
  )
  expect(status).toBe(400)
})

test.each([
  [
    "with a public address, each visitor behind a local proxy has an allowance",
    { PUBLIC_URL: "https://gifts.example" },
    200,
  ],
  ["without one, X-Forwarded-For earns none", {}, 429],
])("%s", async (_name, env, othersStatus) => {
  const strict = await startTestServer({
    env: { RATE_LIMIT_SCALE: "0.001", ...env },
  })
  onTestFinished(strict.close)
  const ask = async (forwardedFor) =>
    (
      await clientFor(strict.url).send("GET", "/auth/providers", undefined, {
        "x-forwarded-for": forwardedFor,
      })
    ).status
  await until(async () => (await ask("192.0.2.1")) === 429)
  // The proxy appends the visitor's address to whatever the visitor claims.
  expect(await ask("192.0.2.9, 192.0.2.1")).toBe(429)
  expect(await ask("192.0.2.2")).toBe(othersStatus)
})

test("rate limits count per session, and made-up tokens per client", async () => {
  const strict = await startTestServer({ env: { RATE_LIMIT_SCALE: "0.02" } })
  onTestFinished(strict.close)
  const { anna, ben } = await family(strict)
  const replies = await Promise.all(
    Array.from({ length: 30 }, () => ben.send("GET", "/lists"))
  )
  expect(replies.find(({ status }) => status === 429)).toMatchObject({
    body: { code: "too_often" },
    headers: { "retry-after": expect.any(String) },
  })

  const guesses = await Promise.all(
    Array.from({ length: 130 }, (_, n) =>
      clientFor(strict.url, `made-up-${n}`).outcome("GET", "/lists")
    )
  )
  expect(guesses).toContain("429 too_often")
  expect(await anna.outcome("GET", "/lists")).toBe("200")
})

const awkward = fc.constantFrom(
  null,
  true,
  0,
  -1,
  1.5,
  1e30,
  "",
  " ",
  "\0",
  "\ud800",
  "1e5",
  "٣",
  "0000-00-00",
  "2027-02-30",
  "9999-12-31",
  "99999999999",
  "%",
  "%ff",
  "..",
  "EUR",
  "list",
  "exchange",
  "reserved",
  "http://\0",
  "a@b.c",
  [],
  {}
)

test("generated bad input on any route never gives a 5xx", async () => {
  const { anna, ben, list, item, code } = await family(server)
  const exchange = await startExchange(anna, [ben])
  const claim = await ben.post(`/items/${item.id}/claims`)
  const real = {
    lists: list.id,
    items: item.id,
    claims: claim.id,
    exchanges: exchange.id,
    invites: code,
  }
  const valid = {
    title: "Mug",
    occasion: "other",
    listId: list.id,
    name: "Winter",
    budget: "5",
    currency: "EUR",
    body: "Hello",
    targetType: "list",
    targetId: list.id,
    email: "a@example.org",
    code: "123456",
    state: "web.1",
  }
  const value = fc.oneof(
    awkward,
    fc.constantFrom(...Object.values(real)),
    fc.string({ unit: "binary" }),
    fc.jsonValue()
  )

  for (const route of ROUTES) {
    const keys = Object.keys({
      ...route.body?.shape,
      ...route.query?.shape,
      other: 0,
    })
    const fields = fc
      .dictionary(fc.constantFrom(...keys), value, { maxKeys: 2 })
      .map((bad) => ({ ...valid, ...bad }))
    const input = fc.record({
      isOwner: fc.boolean(),
      badId: fc.option(value, { freq: 2, nil: undefined }),
      body: fc.oneof(
        { weight: 5, arbitrary: fields },
        fc.array(fields, { maxLength: 2 }),
        value
      ),
      type: fc.constantFrom(
        "application/json",
        "application/json",
        "application/json",
        "text/plain",
        "a/b; c",
        "?"
      ),
    })
    await fc.assert(
      fc.asyncProperty(input, async ({ isOwner, badId, body, type }) => {
        // Real ids only where they cannot delete what later routes need.
        const realId =
          route.method === "DELETE" ? anna.id : real[route.url.split("/")[1]]
        const path = route.url.replace(
          /:\w+/g,
          badId === undefined
            ? realId
            : new URLSearchParams({ id: JSON.stringify(badId) })
                .toString()
                .slice(3)
        )
        const person =
          route.method === "DELETE" && !route.params
            ? await signUp(server, "Spare")
            : isOwner
              ? anna
              : ben
        const reply =
          route.method === "GET"
            ? await person.send(
                "GET",
                `${path}?${new URLSearchParams(Object.entries(body ?? {}).map(([key, text]) => [key, typeof text === "string" ? text : JSON.stringify(text)]))}`
              )
            : await person.send(route.method, path, body, {
                "content-type": type,
              })
        expect(reply.status, `${route.method} ${path}`).toBeLessThan(500)
        if (reply.status >= 400) errorSchema.parse(reply.body)
      }),
      { seed: 20270106, numRuns: 30 }
    )
  }
})

test("generated frames get an answer or a close that blames the client", async () => {
  const anna = await signUp(server, "Anna")
  const frame = fc.oneof(
    fc.record({
      type: fc.constantFrom("auth", "subscribe", "unsubscribe", "other"),
      topic: awkward,
      token: awkward,
    }),
    fc.record({
      type: fc.constant("subscribe"),
      topic: fc.string({ unit: "binary" }).map((id) => `list:${id}`),
    }),
    fc.jsonValue()
  )
  await fc.assert(
    fc.asyncProperty(frame, async (sent) => {
      const line = await listen(anna)
      line.send(sent)
      line.send({ type: "ping" })
      const answered = new Promise((resolve) =>
        line.socket.once("message", () => resolve("answered"))
      )
      expect(["answered", 4400, 1009]).toContain(
        await Promise.race([answered, line.closed])
      )
      line.socket.terminate()
    }),
    { seed: 20270106, numRuns: 100 }
  )
})
