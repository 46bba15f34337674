import { randomUUID } from "node:crypto"
import { onlyInOrder, signIn } from "../support/client"
import { linkIn } from "../support/mail"
import { PHOTO } from "./giver-actions"
import { pick, SOON } from "./place"

const item = ({ place, n }) => `/items/${place.itemId(n)}`
const claim = ({ place, n }) => `/claims/${place.madeId("claim", n)}`
const exchange = ({ world }) => world.exchange.path
const group = ({ world, n }) => pick(world.groups, n).path
const share = ({ world, place, n }) =>
  `${place.path}/groups/${pick(world.groups, n).id}`
// Kim is never picked, since as an owner she would still see her own kept list.
const other = ({ world, n }) => pick(world.people.slice(0, -1), n)
const member = (turn) => `members/${other(turn).id}`
const image = ({ place, n }) =>
  (n % 4 !== 3 && place.imageUrls.at(-1)) ||
  `/images/${place.madeId("image", n)}`
const before = ({ place, n }) =>
  n % 2 ? `?before=${place.madeId("message", n)}` : ""
const target = ({ place }) => ({ targetType: "list", targetId: place.id })
const code = ({ world, n }) =>
  pick(
    [...world.places.list.codes, world.groups[0].code, world.exchange.code],
    n
  )
const message = ({ n }) => ({ body: pick(["Hello", ""], n) })
const fixed = (path, body) => () => [path, body]

async function signInMail({ world, actor }) {
  await actor.post("/auth/email/request", { email: actor.email })
  return world.server.mails.findLast(({ to }) => to === actor.email)
}

function stopPath({ actor }) {
  const url = actor.mails.findLast(
    (mail) => mail.unsubscribeUrl
  )?.unsubscribeUrl
  return [url ? new URL(url).pathname : `/mail/stop/${randomUUID()}`]
}

async function read(actor, path, key) {
  return (await actor.send("GET", path)).body[key] ?? []
}

/** The n-th of all their orders. */
function shuffled(people, n) {
  if (people.length < 2) return people
  const first = pick(people, n)
  return [
    first,
    ...shuffled(
      people.filter((each) => each !== first),
      Math.floor(n / people.length)
    ),
  ]
}

/**
 * How an owner uses each route: its path and body, and optionally what to do
 * with the reply. The key gives the method.
 */
export const OWNER_ACTIONS = {
  "GET /healthz": fixed("/healthz"),
  "HEAD /healthz": fixed("/healthz"),
  "GET /metrics": fixed("/metrics"),
  "POST /auth/email/request": ({ actor }) => [
    "/auth/email/request",
    { email: actor.email },
  ],
  "POST /auth/email/verify": async (turn) => [
    "/auth/email/verify",
    {
      email: turn.actor.email,
      code: /\d{6}/.exec((await signInMail(turn)).text)[0],
    },
  ],
  "POST /auth/email/link": async (turn) => [
    "/auth/email/link",
    linkIn(await signInMail(turn)),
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
  "PATCH /me": ({ n }) => ["/me", { displayName: `Owner ${n}` }],
  "GET /notifications": fixed("/notifications"),
  "POST /notifications/read": fixed("/notifications/read"),
  "GET /mail/stop/:token": stopPath,
  "POST /mail/stop/:token": stopPath,

  "GET /lists": fixed("/lists"),
  "GET /access": fixed("/access"),
  "POST /lists": ({ n }) => [
    "/lists",
    { title: "Another", occasion: "other", forName: pick([null, "Max"], n) },
  ],
  "GET /lists/:id": ({ place }) => [place.path],
  "PATCH /lists/:id": ({ place, n }) => [place.path, { title: `List ${n}` }],
  "PUT /lists/:id/order": async ({ place, actor, n }) => {
    const wishes = (await read(actor, place.path, "items")).filter(
      (item) => !item.isSuggestion
    )
    const extra = n % 4 === 3 ? [place.madeId("item", n)] : []
    return [
      `${place.path}/order`,
      { itemIds: [...wishes.map(({ id }) => id).reverse(), ...extra] },
    ]
  },
  "GET /lists/:id/members": ({ place }) => [`${place.path}/members`],

  "POST /items": ({ place, n }) => [
    "/items",
    { listId: place.id, title: "Mug", reserve: n % 4 === 3 },
    ({ id }) => place.wishIds.push(id),
  ],
  "POST /lists/:id/items": ({ place, n }) => [
    `${place.path}/items`,
    [{ title: "Mug" }, { title: pick(["Pen", ""], n) }],
    (items) => place.wishIds.push(...items.map(({ id }) => id)),
  ],
  "GET /items/:id": (turn) => [item(turn)],
  "PATCH /items/:id": (turn) => [
    item(turn),
    pick(
      [
        { title: "Cup" },
        { quantity: 1 },
        { note: "Size L" },
        { title: "" },
        { price: "7" },
      ],
      turn.n
    ),
  ],
  "PUT /items/:id/image": (turn) => [
    `${item(turn)}/image`,
    PHOTO,
    ({ imageUrl }) => turn.place.imageUrls.push(imageUrl),
  ],
  "POST /images/preview": fixed("/images/preview", PHOTO),
  "GET /images/:id": (turn) => [image(turn)],
  "GET /images/:id/thumbnail": (turn) => [`${image(turn)}/thumbnail`],
  "DELETE /items/:id/image": (turn) => [`${item(turn)}/image`],

  "POST /items/:id/claims": (turn) => [
    `${item(turn)}/claims`,
    { qty: pick([1, 20, 0], turn.n) },
  ],
  "GET /claims": fixed("/claims"),
  "PATCH /claims/:id": (turn) => [claim(turn), { qty: pick([1, 0], turn.n) }],
  "POST /claims/:id/clear": (turn) => [`${claim(turn)}/clear`],
  "DELETE /claims/:id": (turn) => [claim(turn)],
  "DELETE /items/:id/lapse": (turn) => [`${item(turn)}/lapse`],
  "GET /items/:id/comments": (turn) => [
    `${item(turn)}/comments${before(turn)}`,
  ],
  "POST /items/:id/comments": (turn) => [
    `${item(turn)}/comments`,
    message(turn),
  ],
  "GET /lists/:id/messages": (turn) => [
    `${turn.place.path}/messages${before(turn)}`,
  ],
  "POST /lists/:id/messages": (turn) => [
    `${turn.place.path}/messages`,
    message(turn),
  ],

  "GET /invites": (turn) => [`/invites?${new URLSearchParams(target(turn))}`],
  "POST /invites": (turn) => [
    "/invites",
    target(turn),
    ({ code }) => turn.place.codes.push(code),
  ],
  "GET /join/:code": (turn) => [`/join/${code(turn)}`],
  "GET /invites/:code": (turn) => [`/invites/${code(turn)}`],
  "GET /invites/:code/target": (turn) => [`/invites/${code(turn)}/target`],
  "GET /invites/:code/kept-lists": ({ world, n }) => [
    `/invites/${pick(world.groups, n).code}/kept-lists`,
  ],
  "POST /invites/:code/join": (turn) => [`/invites/${code(turn)}/join`],

  "GET /groups": fixed("/groups"),
  "POST /groups": fixed("/groups", { name: "Another" }),
  "GET /groups/:id": (turn) => [group(turn)],
  "PATCH /groups/:id": (turn) => [group(turn), { name: `Group ${turn.n}` }],
  "PUT /lists/:id/groups/:groupId": (turn) => [share(turn)],
  "GET /lists/:id/groups": ({ place }) => [`${place.path}/groups`],

  "GET /exchanges": fixed("/exchanges"),
  "POST /exchanges": fixed("/exchanges", {
    name: "Another",
    budget: "5",
    currency: "EUR",
  }),
  "GET /exchanges/:id": (turn) => [exchange(turn)],
  "PATCH /exchanges/:id": (turn) => [
    exchange(turn),
    { budget: `${turn.n + 1}` },
  ],
  "GET /exchanges/:id/assignment": (turn) => [`${exchange(turn)}/assignment`],
  "POST /exchanges/:id/nudge": (turn) => [`${exchange(turn)}/nudge`],

  // From here on, actions take things away, so the full tour comes to them last.
  "POST /lists/:id/next": ({ place, n }) => [
    `${place.path}/next`,
    {
      occasion: "holiday",
      eventDate: SOON,
      receivedItemIds: n % 2 ? [place.itemId(n)] : [],
    },
  ],
  "DELETE /invites/:code": ({ world }) => [
    `/invites/${world.places.list.codes[0]}`,
  ],
  "DELETE /items/:id": (turn) => [item(turn)],
  "PUT /exchanges/:id/linked-list": (turn) => [
    `${exchange(turn)}/linked-list`,
    { listId: pick([null, turn.place.id], turn.n) },
  ],
  "POST /exchanges/:id/reset": (turn) => [`${exchange(turn)}/reset`],
  "DELETE /exchanges/:id/members/:profileId": (turn) => [
    `${exchange(turn)}/${member(turn)}`,
  ],
  "PUT /exchanges/:id/exclusions": (turn) => [
    `${exchange(turn)}/exclusions`,
    [
      {
        giverId: turn.actor.id,
        receiverId: other({ ...turn, n: turn.n + 2 }).id,
      },
    ],
  ],
  "GET /exchanges/:id/exclusions": (turn) => [`${exchange(turn)}/exclusions`],
  // Exclusions leave the one draw that n picks, since chance would part the two worlds.
  "POST /exchanges/:id/draw": async (turn) => {
    const members = await read(turn.actor, exchange(turn), "members")
    await turn.actor.send(
      "PUT",
      `${exchange(turn)}/exclusions`,
      onlyInOrder(shuffled(members, turn.n))
    )
    return [`${exchange(turn)}/draw`]
  },
  "POST /exchanges/:id/close": (turn) => [`${exchange(turn)}/close`],
  "DELETE /exchanges/:id": (turn) => [exchange(turn)],
  "PATCH /lists/:id/members/:profileId": (turn) => [
    `${turn.place.path}/${member(turn)}`,
    { role: turn.place.isKept ? "keeper" : "owner" },
    ({ role }) =>
      role === "owner" &&
      turn.world.owners.push(
        ...[other(turn)].filter((person) => !turn.world.owners.includes(person))
      ),
  ],
  "DELETE /lists/:id/groups/:groupId": (turn) => [share(turn)],
  "DELETE /groups/:id/members/:profileId": (turn) => [
    `${turn.world.groups[0].path}/${member(turn)}`,
  ],
  "DELETE /groups/:id": (turn) => [group(turn)],
  "DELETE /lists/:id/members/:profileId": (turn) => [
    `${turn.place.path}/${member(turn)}`,
  ],
  "DELETE /lists/:id": ({ place }) => [place.path],
  "DELETE /auth/session": async (turn) => {
    // Another session, so that the first can go on watching.
    turn.actor = await signIn(turn.world.server, turn.actor.email)
    return ["/auth/session"]
  },
  "DELETE /me": fixed("/me"),
}

const receive = (isReceived) => (turn) =>
  turn.actor.send("PATCH", item(turn), { isReceived })

/** What an owner does that is more than one use of a route. */
const OTHER_ACTIONS = {
  "GET /ws": ({ actor: { line }, place, n }) =>
    line.socket.readyState === 1 &&
    line.subscribe(
      n % 4 === 2 ? `list:${place.id}` : `item:${place.itemId(n)}`
    ),
  // The quota's own check, at no bytes. Anna's, since a new owner's counts what they uploaded as a giver.
  checkPhotoQuota: ({ world }) =>
    world.server
      .sqlAs(world.anna, "select refuse_past_photo_quota(0)")
      .catch(({ message }) => message),
  receive: receive(true),
  undoReceiving: receive(false),
  replay({ actor, n }) {
    const request = pick(
      actor.sent
        .filter(([, path]) => !/^\/(auth|mail|invites\/)/.test(path))
        .reverse(),
      n
    )
    return request && actor.send(...request)
  },
  reuseKey: ({ actor, n }) =>
    actor.send("POST", "/groups", { name: "Other" }, pick(actor.sent, n)?.[3]),
}

export const OWNER_ROUTES = ["GET /ws", ...Object.keys(OWNER_ACTIONS)]
export const OWNER_ACTION_NAMES = [
  ...Object.keys(OTHER_ACTIONS),
  ...Object.keys(OWNER_ACTIONS),
]

export async function actAsOwner(name, turn) {
  if (name in OTHER_ACTIONS) return OTHER_ACTIONS[name](turn)
  const [path, body, then] = await OWNER_ACTIONS[name](turn)
  const reply = await turn.actor.send(name.split(" ")[0], path, body)
  if (reply.status < 300) then?.(reply.body)
  return reply
}
