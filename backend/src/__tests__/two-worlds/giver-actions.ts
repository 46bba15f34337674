import { PHOTO, pick } from "./world"

async function remember(ids, request, read = (body) => body.id) {
  const { status, body } = await request
  if (status < 300) ids.push(read(body))
}

function anyItem(world, n) {
  return pick([...world.wishIds, ...world.hidden.item], n)
}

async function ownClaim(giver, n) {
  const { body } = await giver.send("GET", "/claims")
  return `/claims/${Array.isArray(body) ? pick(body, n)?.id : "none"}`
}

/** Happen in the busy world only. Being refused is fine: an attempt must not show either. */
export const HIDDEN_ACTIONS = {
  reserve: (world, giver, n) =>
    remember(
      world.hidden.claim,
      giver.send("POST", `/items/${anyItem(world, n)}/claims`, {
        qty: n === 1 ? 2 : 1,
      })
    ),
  buy: (world, giver, n) =>
    remember(
      world.hidden.claim,
      giver.send("POST", `/items/${anyItem(world, n)}/claims`, {
        status: "purchased",
      })
    ),
  change: async (_world, giver, n) =>
    giver.send(
      "PATCH",
      await ownClaim(giver, n),
      pick([{ status: "reserved" }, { qty: 3 }], n)
    ),
  release: async (_world, giver, n) =>
    giver.send("DELETE", await ownClaim(giver, n)),
  suggest: (world, giver, n) =>
    remember(
      world.hidden.item,
      giver.send("POST", "/items", {
        listId: world.list.id,
        title: "Mug",
        currency: "CHF",
        reserve: n % 2 === 1,
      })
    ),
  editSuggestion: (world, giver, n) =>
    giver.send("PATCH", `/items/${world.hiddenId("item", n)}`, {
      title: "Hat",
    }),
  addPhoto: (world, giver, n) =>
    remember(
      world.hidden.image,
      giver.send("PUT", `/items/${world.hiddenId("item", n)}/image`, PHOTO),
      (item) => item.imageUrl.split("/").at(-1)
    ),
  deleteSuggestion: (world, giver, n) =>
    giver.send("DELETE", `/items/${world.hiddenId("item", n)}`),
  comment: (world, giver, n) =>
    remember(
      world.hidden.message,
      giver.send("POST", `/items/${anyItem(world, n)}/comments`, {
        body: "Halves?",
      })
    ),
  chat: (world, giver) =>
    remember(
      world.hidden.message,
      giver.send("POST", `/lists/${world.list.id}/messages`, { body: "Hello" })
    ),
  readInbox: (_world, giver) => giver.send("POST", "/notifications/read"),
  guessInvite: (_world, giver) => giver.send("GET", "/invites/22222222"),
}

/** The owner may see these, so they happen in both worlds. */
export const VISIBLE_ACTIONS = {
  leave: (world, giver) =>
    giver.send("DELETE", `/lists/${world.list.id}/members/${giver.id}`),
  join: (world, giver) =>
    giver.send("POST", `/invites/${world.codes.at(-1)}/join`),
  rename: (_world, giver, n) =>
    giver.send("PATCH", "/me", { displayName: `Giver ${n}` }),
  nudge: (world, giver) => giver.send("POST", `${world.exchange.path}/nudge`),
  deleteAccount: (_world, giver) => giver.send("DELETE", "/me"),
}
