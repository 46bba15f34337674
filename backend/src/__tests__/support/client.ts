import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { WebSocket } from "ws"

export async function until(check, ms = 10_000) {
  for (const end = Date.now() + ms; Date.now() < end; await sleep(2)) {
    const result = await check()
    if (result) return result
  }
  throw new Error(`Timed out waiting for ${check}`)
}

/** A REST client. `send` returns the whole reply; the verbs return the body and throw on a refusal. */
export function clientFor(url, token = undefined) {
  async function send(method, path, body, headers = {}) {
    const isRaw = Buffer.isBuffer(body) || typeof body === "string"
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          "content-type": Buffer.isBuffer(body)
            ? "image/jpeg"
            : "application/json",
        }),
        ...headers,
      },
      body: isRaw ? (body as string) : JSON.stringify(body),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const isJson =
      bytes.length > 0 && response.headers.get("content-type")?.includes("json")
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson
        ? JSON.parse(bytes.toString())
        : bytes.length
          ? bytes
          : undefined,
    }
  }
  const verb =
    (method) =>
    async (path, body = undefined) => {
      const reply = await send(method, path, body)
      if (reply.status < 400) return reply.body
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`
      )
    }
  return {
    url,
    token,
    send,
    get: verb("GET"),
    post: verb("POST"),
    put: verb("PUT"),
    patch: verb("PATCH"),
    delete: verb("DELETE"),
    /** Such as "409 already_reserved", or "201". */
    async outcome(method, path, body = undefined) {
      const reply = await send(method, path, body)
      return reply.status < 400
        ? `${reply.status}`
        : `${reply.status} ${reply.body.code}`
    },
  }
}

/** `server` has a `url`, and a `codeFor(email)` that reads the mail. */
export async function signIn(server, email) {
  const visitor = clientFor(server.url)
  await visitor.post("/auth/email/request", { email })
  const { token, profile } = await visitor.post("/auth/email/verify", {
    email,
    code: await server.codeFor(email),
  })
  return { ...clientFor(server.url, token), id: profile.id, email }
}

export async function signUp(
  server,
  name,
  email = `${randomUUID()}@example.org`
) {
  const person = await signIn(server, email)
  await person.patch("/me", { displayName: name })
  return { ...person, name }
}

export function signUpAll(server, ...names) {
  return Promise.all(names.map((name) => signUp(server, name)))
}

export async function invite(host, targetType, targetId, guests) {
  const { code } = await host.post("/invites", { targetType, targetId })
  for (const guest of guests) await guest.post(`/invites/${code}/join`)
  return code
}

export async function shareList(
  owner,
  givers,
  wishes = [{ title: "Mug" }],
  fields = {}
) {
  const list = await owner.post("/lists", {
    title: "Birthday",
    occasion: "birthday",
    ...fields,
  })
  const items = []
  for (const wish of wishes)
    items.push(await owner.post("/items", { listId: list.id, ...wish }))
  return {
    list,
    items,
    item: items[0],
    code: await invite(owner, "list", list.id, givers),
  }
}

/** Anna owns a list, on which Ben and Clara give. */
export async function family(server, wishes) {
  const [anna, ben, clara] = await signUpAll(server, "Anna", "Ben", "Clara")
  return { anna, ben, clara, ...(await shareList(anna, [ben, clara], wishes)) }
}

export async function startExchange(organizer, members) {
  const exchange = await organizer.post("/exchanges", {
    name: "Winter",
    budget: "30",
    currency: "EUR",
  })
  const code = await invite(organizer, "exchange", exchange.id, members)
  return { ...exchange, code, path: `/exchanges/${exchange.id}` }
}

/** Exclusions that leave one draw: each gives to the next, and the last to the first. */
export function onlyInOrder(people) {
  return people.flatMap((giver, index) =>
    people
      .filter((receiver) => receiver !== people[(index + 1) % people.length])
      .map((receiver) => ({ giverId: giver.id, receiverId: receiver.id }))
  )
}

export async function openSocket(url) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`)
  const frames = []
  socket.on("message", (data) => frames.push(JSON.parse(String(data))))
  const closed = new Promise((resolve) => socket.on("close", resolve))
  await once(socket, "open")
  socket.on("error", () => {})

  /** Waits for a frame of one of these types, and takes it out of `frames`. */
  async function take(...types) {
    const frame = await until(() =>
      frames.find(({ type }) => types.includes(type))
    )
    frames.splice(frames.indexOf(frame), 1)
    return frame
  }
  const send = (frame) => socket.send(JSON.stringify(frame))
  return {
    socket,
    frames,
    closed,
    send,
    take,
    async subscribe(topic) {
      send({ type: "subscribe", topic })
      return (await take("subscribed", "denied")).type
    },
    /** Takes all that the server has sent so far. */
    async drain() {
      send({ type: "ping" })
      await take("pong")
      return frames.splice(0)
    },
  }
}

export async function listen(person, ...topics) {
  const line = await openSocket(person.url)
  line.send({ type: "auth", token: person.token })
  await line.take("ready")
  for (const topic of topics) {
    if ((await line.subscribe(topic)) === "denied")
      throw new Error(`Denied ${topic}`)
  }
  return line
}
