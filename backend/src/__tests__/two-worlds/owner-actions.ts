import { onlyInOrder, signIn } from "../support/client"
import { PHOTO, pick } from "./world"

const list = (world) => `/lists/${world.list.id}`
const item = (world, n) => `/items/${world.itemId(n)}`
const exchange = (world) => world.exchange.path
const member = (world, n) => `members/${pick(world.givers, n).id}`
const image = (world, n) =>
  (n % 2 && world.imageUrls.at(-1)) || `/images/${world.hiddenId("image", n)}`
const before = (world, n) =>
  n % 2 ? `?before=${world.hiddenId("message", n)}` : ""
const target = (world) => ({ targetType: "list", targetId: world.list.id })
const message = (n) => ({ body: pick(["Hello", ""], n) })
const fixed = (path, body) => () => [path, body]

/**
 * How the owner uses each route: its path and body, and optionally what to do
 * with the reply. The key gives the method.
 */
export const OWNER_ACTIONS = {
  "GET /healthz": fixed("/healthz"),
  "HEAD /healthz": fixed("/healthz"),
  "GET /metrics": fixed("/metrics"),
  "POST /auth/email/request": ({ owner }) => [
    "/auth/email/request",
    { email: owner.email },
  ],
  "POST /auth/email/verify": ({ owner, server }) => [
    "/auth/email/verify",
    { email: owner.email, code: server.codeFor(owner.email) },
  ],
  "GET /auth/providers": fixed("/auth/providers"),
  "POST /auth/social/:providerId/start": fixed("/auth/social/any/start"),
  "POST /auth/social/:providerId/token": fixed("/auth/social/any/token", {
    code: "c",
    codeVerifier: "v",
  }),
  "POST /auth/social/:providerId/verify": fixed("/auth/social/any/verify", {
    idToken: "t",
    nonce: "n",
  }),
  "GET /auth/social/callback": fixed(
    "/auth/social/callback?state=web.1&code=c"
  ),
  "POST /auth/social/callback": fixed("/auth/social/callback"),
  "GET /me": fixed("/me"),
  "PATCH /me": (_world, n) => ["/me", { displayName: `Anna ${n}` }],
  "GET /notifications": fixed("/notifications"),
  "POST /notifications/read": fixed("/notifications/read"),

  "GET /lists": fixed("/lists"),
  "POST /lists": fixed("/lists", { title: "Another", occasion: "other" }),
  "GET /lists/:id": (world) => [list(world)],
  "PATCH /lists/:id": (world, n) => [list(world), { title: `List ${n}` }],
  "PUT /lists/:id/order": async (world, n) => {
    const { items = [] } = (await world.owner.send("GET", list(world))).body
    const extra = n % 4 === 3 ? [world.hiddenId("item", n)] : []
    return [
      `${list(world)}/order`,
      { itemIds: [...items.map(({ id }) => id).reverse(), ...extra] },
    ]
  },
  "GET /lists/:id/members": (world) => [`${list(world)}/members`],

  "POST /items": (world, n) => [
    "/items",
    { listId: world.list.id, title: "Mug", reserve: n % 4 === 3 },
    ({ id }) => world.wishIds.push(id),
  ],
  "GET /items/:id": (world, n) => [item(world, n)],
  "PATCH /items/:id": (world, n) => [
    item(world, n),
    pick([{ title: "Cup" }, { quantity: 1 }, { title: "" }], n),
  ],
  "PUT /items/:id/image": (world, n) => [
    `${item(world, n)}/image`,
    PHOTO,
    ({ imageUrl }) => world.imageUrls.push(imageUrl),
  ],
  "GET /images/:id": (world, n) => [image(world, n)],
  "GET /images/:id/thumbnail": (world, n) => [`${image(world, n)}/thumbnail`],
  "DELETE /items/:id/image": (world, n) => [`${item(world, n)}/image`],

  "POST /items/:id/claims": (world, n) => [
    `${item(world, n)}/claims`,
    { qty: pick([1, 20, 0], n) },
  ],
  "GET /claims": fixed("/claims"),
  "PATCH /claims/:id": (world, n) => [
    `/claims/${world.hiddenId("claim", n)}`,
    { qty: pick([1, 0], n) },
  ],
  "DELETE /claims/:id": (world, n) => [`/claims/${world.hiddenId("claim", n)}`],
  "GET /items/:id/comments": (world, n) => [
    `${item(world, n)}/comments${before(world, n)}`,
  ],
  "POST /items/:id/comments": (world, n) => [
    `${item(world, n)}/comments`,
    message(n),
  ],
  "GET /lists/:id/messages": (world, n) => [
    `${list(world)}/messages${before(world, n)}`,
  ],
  "POST /lists/:id/messages": (world, n) => [
    `${list(world)}/messages`,
    message(n),
  ],

  "GET /invites": (world) => [`/invites?${new URLSearchParams(target(world))}`],
  "POST /invites": (world) => [
    "/invites",
    target(world),
    ({ code }) => world.codes.push(code),
  ],
  "GET /invites/:code": (world, n) => [`/invites/${pick(world.codes, n)}`],
  "GET /invites/:code/target": (world, n) => [
    `/invites/${pick(world.codes, n)}/target`,
  ],
  "POST /invites/:code/join": (world, n) => [
    `/invites/${pick(world.codes, n)}/join`,
  ],

  "GET /exchanges": fixed("/exchanges"),
  "POST /exchanges": fixed("/exchanges", {
    name: "Another",
    budget: "5",
    currency: "EUR",
  }),
  "GET /exchanges/:id": (world) => [exchange(world)],
  "PATCH /exchanges/:id": (world, n) => [
    exchange(world),
    { budget: `${n + 1}` },
  ],
  "GET /exchanges/:id/assignment": (world) => [`${exchange(world)}/assignment`],
  "POST /exchanges/:id/nudge": (world) => [`${exchange(world)}/nudge`],

  // From here on, actions take things away, so the full tour comes to them last.
  "DELETE /invites/:code": (world) => [`/invites/${world.codes[0]}`],
  "DELETE /items/:id": (world, n) => [item(world, n === 1 ? 0 : n)],
  "PUT /exchanges/:id/linked-list": (world, n) => [
    `${exchange(world)}/linked-list`,
    { listId: pick([null, world.list.id], n) },
  ],
  "POST /exchanges/:id/reset": (world) => [`${exchange(world)}/reset`],
  "PUT /exchanges/:id/exclusions": (world) => [
    `${exchange(world)}/exclusions`,
    onlyInOrder(world.people),
  ],
  "GET /exchanges/:id/exclusions": (world) => [`${exchange(world)}/exclusions`],
  // Exclusions leave one draw, since chance would part the two worlds.
  "POST /exchanges/:id/draw": async (world) => {
    const { members = [] } = (await world.owner.send("GET", exchange(world)))
      .body
    await world.owner.send(
      "PUT",
      `${exchange(world)}/exclusions`,
      onlyInOrder(members)
    )
    return [`${exchange(world)}/draw`]
  },
  "DELETE /exchanges/:id/members/:profileId": (world, n) => [
    `${exchange(world)}/${member(world, n)}`,
  ],
  "POST /exchanges/:id/close": (world) => [`${exchange(world)}/close`],
  "DELETE /lists/:id/members/:profileId": (world, n) => [
    `${list(world)}/${member(world, n ? 2 : 0)}`,
  ],
  "DELETE /lists/:id": (world) => [list(world)],
  "DELETE /auth/session": async (world) => {
    // Another session, so that the first can go on watching.
    world.sender = await signIn(world.server, world.owner.email)
    return ["/auth/session"]
  },
  "DELETE /me": fixed("/me"),
}

export async function actAsOwner(world, name, n) {
  if (name === "GET /ws") {
    return (
      world.lines[0].socket.readyState === 1 &&
      world.lines[0].subscribe(`item:${world.itemId(n)}`)
    )
  }
  const [path, body, then] = await OWNER_ACTIONS[name](world, n)
  const reply = await (world.sender ?? world.owner).send(
    name.split(" ")[0],
    path,
    body
  )
  world.sender = undefined
  if (reply.status < 300) then?.(reply.body)
  return reply
}

export const OWNER_ACTION_NAMES = ["GET /ws", ...Object.keys(OWNER_ACTIONS)]
