import diagnostics from "node:diagnostics_channel"
import fs from "node:fs"
import path from "node:path"
import {
  INVITE_PAGES,
  notificationKindSchema,
  PAGE_ROOTS,
} from "@wishlist/contract"
import fc from "fast-check"
import { afterAll, describe, expect, test } from "vitest"
import { cleanUp, scratchFolder } from "../support/process"
import { useServer } from "../support/server"
import { exercised, expectSameForOwners } from "./compare"
import { GIVING, VISIBLE } from "./giver-actions"
import { LEAKS } from "./leaks"
import { RELATIONS } from "./observations"
import { OWNER_ROUTES } from "./owner-actions"
import { searchOptions } from "./search"
import { anyStory, STORIES, TOUR } from "./stories"

// The promise: nothing that an owner can observe depends on what givers did.

const servedRoutes = new Set()
diagnostics.subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) =>
    [method].flat().forEach((verb) => servedRoutes.add(`${verb} ${url}`))
  )
)

// In place of the web build, pages that hold only what the server fills in.
const webDir = scratchFolder()
for (const page of Object.values(INVITE_PAGES))
  fs.writeFileSync(
    path.join(webDir, page),
    "{{title}} {{ownerName}} {{invite}} {{publicUrl}}"
  )
afterAll(cleanUp)

const options = {
  webDir,
  env: { METRICS_TOKEN: "a token that the owner lacks" },
}
const servers = [useServer(options), useServer(options)]
const [busy] = servers

describe("owners see the same in both worlds", () => {
  test("on a tour of every route", () => expectSameForOwners(servers, TOUR), 0)

  test.each(Object.entries(STORIES))("when %s", (_name, steps) =>
    expectSameForOwners(servers, steps)
  )

  test(
    "in any order of their own and the givers' actions",
    () =>
      fc.assert(
        fc.asyncProperty(anyStory, (steps) =>
          expectSameForOwners(servers, steps)
        ),
        searchOptions(5)
      ),
    0
  )
})

describe("the comparison covers", () => {
  const missing = (names) => names.filter((name) => !exercised.has(name))

  test("every route", () => {
    const isFile = (name) =>
      name !== "GET /join/:code" &&
      ["*", ...PAGE_ROOTS].includes(name.split("/")[1])
    expect([...servedRoutes].filter((name) => !isFile(name)).sort()).toEqual(
      [...OWNER_ROUTES].sort()
    )
  })

  test("a success of each thing that givers do", () => {
    expect(missing(Object.keys({ ...GIVING, ...VISIBLE }))).toEqual([])
  })

  test("a success on each route that an owner may use", () => {
    const isClosed = (name) =>
      /metrics|ws|social|claims\/|\/claims$|lapse|comments|messages/.test(name)
    expect(missing(OWNER_ROUTES.filter((name) => !isClosed(name)))).toEqual([])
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
      [...RELATIONS.visible, ...RELATIONS.hidden].sort()
    )
    expect(named(false)).toEqual(RELATIONS.forbidden)
    for (const name of RELATIONS.hidden) {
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
    expect(missing([...events, ...notificationKindSchema.options])).toEqual([])
  })
})

test.each(Object.entries(LEAKS))(
  "it goes red when %s",
  async (_name, [plant, takeOut, steps]) => {
    for (const server of servers) await server.sql(plant)
    try {
      await expect(expectSameForOwners(servers, steps)).rejects.toThrow(
        /an owner noticed/
      )
    } finally {
      for (const server of servers) await server.sql(takeOut)
    }
  }
)
