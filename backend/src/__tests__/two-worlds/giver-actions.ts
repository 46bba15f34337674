import { randomUUID } from "node:crypto"
import { mailRoundAfter } from "../support/mail"
import { picture } from "../support/photos"
import { pick } from "./place"

export const PHOTO = await picture(8, 8).png().toBuffer()

async function remember(
  ids,
  request,
  read = (body) => [body].flat().map(({ id }) => id)
) {
  const reply = await request
  if (reply.status < 300) ids.push(...read(reply.body))
  return reply
}

function anyItem({ place, n }) {
  return `/items/${pick([...place.wishIds, ...place.made.item], n)}`
}

async function readAll(actor, path, part = (body) => body) {
  const { status, body } = await actor.send("GET", path)
  return status === 200 ? part(body) : []
}

async function ownClaim({ place, actor, n }) {
  const claims = (await readAll(actor, "/claims")).filter(
    ({ list }) => list.id === place.id
  )
  return `/claims/${pick(claims, n)?.id ?? randomUUID()}`
}

async function itemWith(flag, { place, actor, n }) {
  const items = await readAll(actor, place.path, ({ items }) =>
    items.filter((item) => item[flag])
  )
  return `/items/${pick(items, n)?.id ?? randomUUID()}`
}

/** What a giver does on a list. Being refused is fine: an attempt must not show either. */
export const GIVING = {
  suggest: ({ place, actor, n }) =>
    remember(
      place.made.item,
      actor.send("POST", "/items", {
        listId: place.id,
        title: "Mug",
        currency: "CHF",
        reserve: n % 2 === 1,
      })
    ),
  suggestMany: ({ place, actor }) =>
    remember(
      place.made.item,
      actor.send("POST", `${place.path}/items`, [
        { title: "Mug" },
        { title: "Pen" },
      ])
    ),
  addPhoto: async (turn) =>
    remember(
      turn.place.made.image,
      turn.actor.send("PUT", `${await itemWith("isMine", turn)}/image`, PHOTO),
      ({ imageUrl }) => [imageUrl.split("/").at(-1)]
    ),
  editSuggestion: async (turn) =>
    turn.actor.send("PATCH", await itemWith("isMine", turn), { title: "Hat" }),
  reserve: (turn) =>
    remember(
      turn.place.made.claim,
      turn.actor.send("POST", `${anyItem(turn)}/claims`, {
        qty: turn.n === 1 ? 2 : 1,
      })
    ),
  buy: (turn) =>
    remember(
      turn.place.made.claim,
      turn.actor.send("POST", `${anyItem(turn)}/claims`, {
        status: "purchased",
      })
    ),
  change: async (turn) =>
    turn.actor.send(
      "PATCH",
      await ownClaim(turn),
      pick([{ status: "reserved" }, { qty: 3 }], turn.n)
    ),
  release: async (turn) => turn.actor.send("DELETE", await ownClaim(turn)),
  clear: async (turn) =>
    turn.actor.send("POST", `${await ownClaim(turn)}/clear`),
  dismissLapse: async (turn) =>
    turn.actor.send("DELETE", `${await itemWith("hasLapsed", turn)}/lapse`),
  comment: (turn) =>
    remember(
      turn.place.made.message,
      turn.actor.send("POST", `${anyItem(turn)}/comments`, { body: "Halves?" })
    ),
  chat: ({ place, actor }) =>
    remember(
      place.made.message,
      actor.send("POST", `${place.path}/messages`, { body: "Hello" })
    ),
  removePhoto: async (turn) =>
    turn.actor.send("DELETE", `${await itemWith("isMine", turn)}/image`),
  deleteSuggestion: async (turn) =>
    turn.actor.send("DELETE", await itemWith("isMine", turn)),
  async readInbox({ place, actor }) {
    const entries = (await readAll(actor, "/notifications")).filter(
      ({ listId }) => listId === place.id
    )
    return actor.send("POST", "/notifications/read", {
      ids: entries.map(({ id }) => id),
    })
  },
}

const DONE = { status: 204 }

/** What the server does when time has passed. */
export const CHORES = {
  async remind({ world: { server, places } }) {
    await server.sql(
      "update claims set updated_at = updated_at - interval '2 days' where list_id = any ($1)",
      [Object.values(places).map(({ id }) => id)]
    )
    await server.sql("select remind_givers()")
    return DONE
  },
  // Past the daily limit, which for a new owner counts the mail they got as a giver.
  mail: async ({ world }) =>
    (await mailRoundAfter(world.server, "25 hours", world.people))
      ? DONE
      : { status: 404 },
}

/** An owner may see these, so they happen in both worlds. */
export const VISIBLE = {
  leave: ({ place, actor }) =>
    actor.send("DELETE", `${place.path}/members/${actor.id}`),
  join: ({ world, place, actor }) =>
    actor.send(
      "POST",
      `/invites/${(place === world.places.surprise ? world.places.list : place).codes.at(-1)}/join`
    ),
  leaveGroup: ({ world, actor, n }) =>
    actor.send("DELETE", `${pick(world.groups, n).path}/members/${actor.id}`),
  joinGroup: ({ world, actor, n }) =>
    actor.send("POST", `/invites/${pick(world.groups, n).code}/join`, {
      skipListIds: [world.places.surprise.id],
    }),
  rename: ({ actor, n }) =>
    actor.send("PATCH", "/me", { displayName: `Giver ${n}` }),
  nudge: ({ world, actor }) =>
    actor.send("POST", `${world.exchange.path}/nudge`),
  deleteAccount: ({ actor }) => actor.send("DELETE", "/me"),
  ...CHORES,
}
