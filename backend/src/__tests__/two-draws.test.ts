import fc from "fast-check"
import { expect, test } from "vitest"
import { signUp, startExchange } from "./support/client"
import { useServer } from "./support/server"
import { GIVING, VISIBLE } from "./two-worlds/giver-actions"
import {
  both,
  createNotebook,
  rowsOf,
  takeFrames,
} from "./two-worlds/observations"
import { createPlace, pick } from "./two-worlds/place"
import { searchOptions } from "./two-worlds/search"
import { listenWherever, startGroup } from "./two-worlds/world"

// What a third person sees of someone on the roster never depends on whom that
// someone drew. Five relatives are on each other's linked lists. The same steps
// run under two draws, and whoever has the same receiver in both is an observer.

const server = useServer()
const NAMES = ["Ann", "Ben", "Cy", "Dee", "Eve"]
const EVERYONE = [...NAMES.keys()]

// Past the API, where the organizer would see the exclusions that force a draw.
async function draw({ people, exchange, receivers }) {
  const { state } = (await people[0].send("GET", exchange.path)).body
  if (state !== "open" || people.some(({ isGone }) => isGone)) return
  await server.sqlAs(people[0], "select save_draw($1, $2, $3)", [
    exchange.id,
    people.map(({ id }) => id),
    receivers.map((index) => people[index].id),
  ])
}

/** The first three lists are shared with a group, and the others by their codes. */
async function createFamily(receivers) {
  const people = await Promise.all(NAMES.map((name) => signUp(server, name)))
  const group = await startGroup(people[0], "Family", people.slice(1))
  const exchange = await startExchange(people[0], people.slice(1))
  const places = []
  for (const [index, owner] of people.entries()) {
    const place = await createPlace(owner, index < 3 ? [] : people)
    if (index < 3) await owner.put(`${place.path}/groups/${group.id}`)
    await owner.put(`${exchange.path}/linked-list`, { listId: place.id })
    places.push({ ...place, owner })
  }
  const world = { server, people, groups: [group], exchange, places, receivers }
  await draw(world)
  return world
}

const byOwner = (method, request) => (turn) =>
  turn.place.owner.send(method, ...request(turn))
const byOrganizer =
  (verb) =>
  ({ world }) =>
    world.people[0].send("POST", `${world.exchange.path}/${verb}`)
const link = (listOf) =>
  byOwner("PUT", ({ world, place }) => [
    `${world.exchange.path}/linked-list`,
    { listId: listOf(place) },
  ])
const share = (method) =>
  byOwner(method, ({ world, place }) => [
    `${place.path}/groups/${world.groups[0].id}`,
  ])

const CHANGES = {
  leave: VISIBLE.leave,
  leaveGroup: VISIBLE.leaveGroup,
  rename: VISIBLE.rename,
  remind: VISIBLE.remind,
  join: ({ place, actor }) =>
    actor.send("POST", `/invites/${place.codes[0]}/join`),
  remove: byOwner("DELETE", ({ place, actor }) => [
    `${place.path}/members/${actor.id}`,
  ]),
  promote: byOwner("PATCH", ({ place, actor }) => [
    `${place.path}/members/${actor.id}`,
    { role: "owner" },
  ]),
  share: share("PUT"),
  unshare: share("DELETE"),
  unlink: link(() => null),
  link: link(({ id }) => id),
  editWish: byOwner("PATCH", ({ place, n }) => [
    `/items/${pick(place.wishIds, n)}`,
    { note: `Size ${n}` },
  ]),
  next: byOwner("POST", ({ place }) => [
    `${place.path}/next`,
    { occasion: "other" },
  ]),
  changeBudget: ({ world, n }) =>
    world.people[0].send("PATCH", world.exchange.path, { budget: `${n + 1}` }),
  reset: byOrganizer("reset"),
  draw: ({ world }) => draw(world),
}
const ENDINGS = {
  close: byOrganizer("close"),
  deleteAccount(turn) {
    turn.actor.isGone = true
    return VISIBLE.deleteAccount(turn)
  },
}

async function isOnRoster({ place, actor }) {
  const seats = await server.sql(
    "select from list_members where list_id = $1 and profile_id = $2",
    [place.id, actor.id]
  )
  return seats.length > 0
}

function pathsOf({ exchange }, place, n) {
  const item = `/items/${pick(place.wishIds, n)}`
  return [
    place.path,
    pick(
      [
        item,
        `${item}/comments`,
        `${place.path}/messages`,
        `${place.path}/members`,
        exchange.path,
        `${exchange.path}/assignment`,
        "/lists",
        "/access",
        "/claims",
      ],
      n
    ),
    "/notifications",
  ]
}

async function live(receivers, observerIndexes, steps) {
  const world = await createFamily(receivers)
  const { people, places, groups, exchange } = world
  const observers = observerIndexes.map((index) => people[index])
  const wishIds = places.flatMap((place) => place.wishIds)
  const ids = [...people, ...places, ...groups, exchange].map(({ id }) => id)
  const notebooks = observers.map(() => createNotebook([...ids, ...wishIds]))
  const topics = [
    `exchange:${exchange.id}`,
    ...places.map(({ id }) => `list:${id}`),
    ...wishIds.map((id) => `item:${id}`),
  ]
  await server.settle()
  const lines = await Promise.all(
    observers.map((observer) => listenWherever(observer, topics))
  )

  const seen = []
  for (const [index, { name, who, on, n }] of steps.entries()) {
    const turn = { world, place: places[on], actor: people[who], n }
    // What a giver who is not on the roster does shows that there is one. No design hides that.
    if (
      name in GIVING &&
      !observers.includes(turn.actor) &&
      !(await isOnRoster(turn))
    )
      continue
    const reply = await (GIVING[name] ?? CHANGES[name] ?? ENDINGS[name])(turn)
    expect(reply?.status ?? 200, name).toBeLessThan(500)

    const frames = await takeFrames(server, lines)
    for (const [seat, observer] of observers.entries()) {
      const replies = await Promise.all(
        pathsOf(world, turn.place, index).map(async (path) => {
          const { status, body } = await observer.send("GET", path)
          return { path, status, body }
        })
      )
      seen.push({
        step: `${index} ${name}`,
        observer: observer.name,
        ...notebooks[seat]({
          replies,
          frames: frames[seat],
          rows: await rowsOf(server, observer),
        }),
      })
    }
  }
  for (const line of lines) line.socket.terminate()
  return seen
}

const observersOf = ([first, second]) =>
  EVERYONE.filter((index) => first[index] === second[index])

async function expectSameForObservers(draws, steps) {
  const [first, second] = await both(
    draws.map((receivers) => live(receivers, observersOf(draws), steps))
  )
  expect(first).not.toEqual([])
  first.forEach((view, index) =>
    expect(second[index], "an observer could tell the draws apart").toEqual(
      view
    )
  )
}

// Ann, the organizer, and Ben see the same receivers in both. Dee's list goes to Cy or to Eve.
const TWO_DRAWS = [
  [1, 2, 3, 4, 0],
  [1, 2, 4, 0, 3],
]
const [CY, DEE, EVE] = [2, 3, 4]
const step = (name, who = 0, on = DEE, n = 0) => ({ name, who, on, n })
const GIFTS = [CY, EVE]
  .flatMap((who) =>
    ["reserve", "suggest", "comment", "chat"].map((name) =>
      step(name, who, DEE, 1)
    )
  )
  .concat(step("buy", CY), step("buy", EVE, DEE, 2))

test.each([
  [
    "givers leave, come back and are removed",
    [
      step("leave", CY),
      step("join", CY),
      step("reserve", CY),
      step("remove", EVE),
      step("reset"),
    ],
  ],
  [
    "the list is linked anew and the draw is reset",
    [
      step("unlink"),
      step("reserve", CY, DEE, 3),
      step("link"),
      step("changeBudget"),
      step("reset"),
      step("release", EVE),
      step("draw"),
      step("leave", EVE),
    ],
  ],
  [
    "the exchange is closed",
    [
      step("close"),
      step("change", CY),
      step("reserve", EVE, DEE, 3),
      step("leave", CY),
      step("deleteAccount", EVE),
    ],
  ],
])("two draws look the same when %s", (_name, steps) =>
  expectSameForObservers(TWO_DRAWS, [...GIFTS, ...steps])
)

test("and so they do in any order of steps, under any two draws", () => {
  const anyDraw = fc
    .shuffledSubarray(EVERYONE, { minLength: NAMES.length })
    .filter((receivers) =>
      receivers.every((receiver, giver) => receiver !== giver)
    )
  const anyDraws = fc
    .tuple(anyDraw, anyDraw)
    .filter((draws) => [1, 2].includes(observersOf(draws).length))
  const anyOf = (weight, names) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constantFrom(...names),
      who: fc.nat(4),
      on: fc.constantFrom(0, DEE),
      n: fc.nat(11),
    }),
  })
  const anyStep = fc.oneof(
    anyOf(14, ["reserve", "buy", "suggest"]),
    anyOf(12, Object.keys(GIVING)),
    anyOf(16, Object.keys(CHANGES)),
    anyOf(1, Object.keys(ENDINGS))
  )
  return fc.assert(
    fc.asyncProperty(
      anyDraws,
      fc.array(fc.noBias(anyStep), { minLength: 30, maxLength: 40 }),
      expectSameForObservers
    ),
    searchOptions(3)
  )
}, 0)

test("it goes red when only the assigned giver is masked", async () => {
  const [{ rule }] = await server.sql(
    "select pg_get_functiondef('gives_in_secret'::regproc) as rule"
  )
  await server.sql(`create or replace function rules.gives_in_secret(list uuid) returns boolean stable
    return exists (select from drawn_lists where list_id = list and profile_id = me())`)
  try {
    await expect(
      expectSameForObservers(TWO_DRAWS, [step("reserve", CY)])
    ).rejects.toThrow(/could tell the draws apart/)
  } finally {
    await server.sql(rule)
  }
})
