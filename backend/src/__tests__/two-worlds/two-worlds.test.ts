import diagnostics from "node:diagnostics_channel"
import fs from "node:fs"
import { notificationKindSchema, PAGE_ROOTS } from "@wishlist/contract"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { statusesOf } from "../../interface/route"
import { ROUTES } from "../../interface/routes"
import { useServer } from "../support/server"
import { HIDDEN_ACTIONS, VISIBLE_ACTIONS } from "./giver-actions"
import {
  createNormalizer,
  RELATIONS,
  rowsOfOwner,
  stableReply,
} from "./observations"
import { actAsOwner, OWNER_ACTION_NAMES } from "./owner-actions"
import { createWorld, pick } from "./world"

// The promise: nothing the owner can observe depends on what givers did. The same
// steps run in a busy world and in a quiet one, which skips the hidden ones.

const servedRoutes = new Set()
diagnostics.subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) =>
    [method].flat().forEach((verb) => servedRoutes.add(`${verb} ${url}`))
  )
)
const options = { env: { METRICS_TOKEN: "a token that the owner lacks" } }
const [busy, quiet] = [useServer(options), useServer(options)]
const exercised = new Set()
let casts = 0

function expectDocumented(name, { status, body }) {
  const route = ROUTES.find(({ method, url }) => name === `${method} ${url}`)
  expect(status).toBeLessThan(500)
  if (!route || status >= 400) return
  expect(statusesOf(route)).toContain(status)
  expect(route.reply?.parse(body)).toEqual(body)
}

async function takeFrames(world) {
  await world.server.settle()
  const frames = await Promise.all(
    world.lines.map((line) =>
      line.socket.readyState === 1
        ? Promise.race([line.drain(), line.closed.then(() => [])])
        : []
    )
  )
  for (const { type, notification } of frames.flat())
    exercised.add(type).add(notification?.kind)
  return frames[0]
}

/** All that the owner observes, step by step. */
async function live(server, cast, steps) {
  const world = await createWorld(server, cast)
  const { inOrder, asSet } = createNormalizer()
  inOrder([
    world.people.map(({ id }) => id),
    world.list.id,
    world.wishIds,
    world.exchange.id,
  ])
  const seen = []
  let rows = await rowsOfOwner(world)

  for (const { name, who, n } of steps) {
    const giver = pick(world.givers, who)
    if (name in HIDDEN_ACTIONS) {
      if (server === quiet) continue
      await HIDDEN_ACTIONS[name](world, giver, n)
      const after = {
        frames: await takeFrames(world),
        rows: await rowsOfOwner(world),
      }
      expect(after, `the owner noticed ${name}`).toEqual({ frames: [], rows })
      continue
    }
    let reply = null
    if (name in VISIBLE_ACTIONS) await VISIBLE_ACTIONS[name](world, giver, n)
    else reply = await actAsOwner(world, name, n)
    if (reply?.status) expectDocumented(name, reply)
    if (name === "GET /exchanges/:id/exclusions" && reply.status === 200)
      reply.body = asSet(reply.body)

    const frames = await takeFrames(world)
    rows = await rowsOfOwner(world)
    seen.push({
      name,
      reply: reply && inOrder(stableReply(reply)),
      frames: asSet(frames),
      rows: asSet(rows.map(({ name, row }) => `${name} ${row}`)),
      mails: asSet(server.mails.filter(({ to }) => to === world.owner.email)),
    })
  }
  for (const line of world.lines) line.socket.terminate()
  return seen
}

async function expectSameForOwner(steps) {
  const cast = casts++
  const [inBusy, inQuiet] = await Promise.allSettled([
    live(busy, cast, steps),
    live(quiet, cast, steps),
  ])
  for (const { reason } of [inBusy, inQuiet]) if (reason) throw reason
  inQuiet.value.forEach((step, index) =>
    expect(inBusy.value[index], "the owner noticed a difference").toEqual(step)
  )
}

const step = (name, who = 0, n = 0) => ({ name, who, n })
const byEveryGiver = (...names) =>
  names.flatMap((name) => [0, 1, 2].map((who) => step(name, who, who)))
const EVERYTHING_HIDDEN = byEveryGiver(
  "suggest",
  "addPhoto",
  "reserve",
  "buy",
  "comment",
  "chat"
)

test("the owner's tour of every route is the same in both worlds", async () => {
  await expectSameForOwner([
    ...EVERYTHING_HIDDEN,
    ...OWNER_ACTION_NAMES.flatMap((name) =>
      [0, 1, 3].map((n) => step(name, 0, n))
    ),
  ])
})

test("givers coming and going look the same in both worlds", async () => {
  await expectSameForOwner([
    ...byEveryGiver(...Object.keys(HIDDEN_ACTIONS)),
    ...EVERYTHING_HIDDEN,
    ...byEveryGiver("rename", "leave", "join"),
    step("deleteAccount", 1),
    step("GET /lists/:id"),
    step("GET /notifications"),
    step("DELETE /me"),
  ])
})

test("so does any order of the owner's and the givers' actions", async () => {
  const steps = (names) =>
    fc.record({
      name: fc.constantFrom(...names),
      who: fc.nat(2),
      n: fc.nat(11),
    })
  const anyStep = fc.oneof(
    { weight: 6, arbitrary: steps(Object.keys(HIDDEN_ACTIONS)) },
    {
      weight: 8,
      arbitrary: steps(
        OWNER_ACTION_NAMES.filter((name) => name !== "DELETE /me")
      ),
    },
    { weight: 1, arbitrary: steps(Object.keys(VISIBLE_ACTIONS)) }
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 40, maxLength: 60 }),
      expectSameForOwner
    ),
    {
      seed: Number(process.env.SEED ?? 20270106),
      numRuns: Number(process.env.RUNS ?? 8),
      endOnFailure: true,
    }
  )
}, 0)

describe("the comparison covers", () => {
  test("every route", () => {
    const isPage = (name) => ["*", ...PAGE_ROOTS].includes(name.split("/")[1])
    expect([...servedRoutes].filter((name) => !isPage(name)).sort()).toEqual(
      [...OWNER_ACTION_NAMES].sort()
    )
  })

  test("every table and view", async () => {
    const relations = await busy.sql(`
      select relname, has_any_column_privilege('wishlist_caller', oid, 'select') as readable
      from pg_class where relnamespace::regnamespace::text in ('public', 'rules') and relkind in ('r', 'v', 'm', 'p')`)
    const named = (readable) =>
      relations
        .filter((r) => r.readable === readable)
        .map(({ relname }) => relname)
        .sort()
    expect(named(true)).toEqual(
      [...RELATIONS.visible, ...RELATIONS.empty].sort()
    )
    expect(named(false)).toEqual(RELATIONS.forbidden)

    await expectSameForOwner(EVERYTHING_HIDDEN)
    for (const name of RELATIONS.empty) {
      expect(
        await busy.sql(`select from ${name} limit 1`),
        `givers wrote no ${name}`
      ).toHaveLength(1)
    }
  })

  test("every event and notification", () => {
    const contract = fs.readFileSync(
      new URL("../../../../contract/src/socket.ts", import.meta.url),
      "utf8"
    )
    const events = contract.match(/(?<=")[a-z]+\.[a-z]+(?=")/g)
    expect(events).toContain("claim.changed")
    expect(
      [...events, ...notificationKindSchema.options].filter(
        (name) => !exercised.has(name)
      )
    ).toEqual([])
  })
})

test.each([
  [
    "a policy lets the owner read claims",
    "create policy leak on claims using (true)",
    "drop policy leak on claims",
  ],
  [
    "a policy lets the owner read suggestions",
    "create policy leak on items for select using (list_id in (select id from lists))",
    "drop policy leak on items",
  ],
  [
    "a claim touches its item",
    `create function leak() returns trigger language plpgsql as
       'begin update items set note = note where id = new.item_id; return null; end';
     create trigger leak after insert on claims for each row execute function leak()`,
    "drop function leak cascade",
  ],
])("it goes red when %s", async (_name, weaken, restore) => {
  await busy.sql(weaken)
  try {
    await expect(expectSameForOwner(EVERYTHING_HIDDEN)).rejects.toThrow(
      /the owner noticed/
    )
  } finally {
    await busy.sql(restore)
  }
})
