import { LIMITS } from "@wishlist/contract"
import { describe, expect, test } from "vitest"
import {
  invite,
  listen,
  shareList,
  signUp,
  signUpAll,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const names = (people) => people.map(({ displayName }) => displayName)
const kinds = async (person) =>
  (await person.get("/notifications")).map(({ kind }) => kind)

/** Gran founded the group. Anna shares her list with it, and Ben has reserved on that. */
async function grouped(fields = {}) {
  const [gran, anna, ben] = await signUpAll(server, "Gran", "Anna", "Ben")
  const group = await gran.post("/groups", { name: "Family" })
  const code = await invite(gran, "group", group.id, [anna, ben])
  const {
    list,
    item,
    code: listCode,
  } = await shareList(anna, [], undefined, fields)
  const path = `/lists/${list.id}`
  const share = `${path}/groups/${group.id}`
  await anna.put(share)
  await ben.post(`/items/${item.id}/claims`)
  return {
    ...{ gran, anna, ben, code, listCode, list, item, path, share },
    group: `/groups/${group.id}`,
    groupId: group.id,
    roster: async () => names(await anna.get(`${path}/members`)),
  }
}

test("one link brings a latecomer to every shared list, and to no other", async () => {
  const { anna, ben, code, group, list, path, roster } = await grouped()
  await shareList(anna, [])
  const late = await signUp(server, "Late")
  expect(await late.get(`/invites/${code}`)).toEqual({
    targetType: "group",
    title: "Family",
    ownerName: "Gran",
  })
  await late.post(`/invites/${code}/join`)

  expect(await roster()).toEqual(["Anna", "Ben", "Gran", "Late"])
  expect(await late.get(group)).toMatchObject({
    isFounder: false,
    memberCount: 4,
    lists: [{ id: list.id, role: "participant", takenCount: 1 }],
  })
  expect(await anna.get(`${path}/groups`)).toMatchObject([
    { name: "Family", isShared: true },
  ])
  const entry = { kind: "list_shared", listId: list.id, listFor: ["Anna"] }
  expect(await ben.get("/notifications")).toMatchObject([
    { ...entry, isRead: false },
  ])
  expect(await late.get("/notifications")).toMatchObject([
    { ...entry, isRead: true },
  ])
})

test("the founder runs the group, and only a list's holders share it", async () => {
  const { gran, anna, ben, group, groupId, path, share } = await grouped()
  const stranger = await signUp(server, "Stranger")
  const theirs = await stranger.post("/groups", { name: "Others" })
  const target = { targetType: "group", targetId: groupId }
  expect([
    await anna.outcome("PATCH", group, { name: "" }),
    await anna.outcome("DELETE", group),
    await anna.outcome("POST", "/invites", target),
    await anna.outcome("DELETE", `${group}/members/${ben.id}`),
    await gran.outcome("DELETE", `${group}/members/${gran.id}`),
    await gran.outcome("DELETE", share),
    await stranger.outcome("GET", group),
    await anna.outcome("PUT", `${path}/groups/${theirs.id}`),
  ]).toEqual([
    ...Array(4).fill("403 founder_only"),
    "403 founder_cannot_leave",
    "403 owner_only",
    ...Array(2).fill("404 not_found"),
  ])
  expect((await gran.patch(group, { name: " The  Bergs " })).name).toBe(
    "The Bergs"
  )
})

describe.each([
  ["the list is unshared", (w) => w.anna.delete(w.share)],
  [
    "they are removed from the group",
    (w) => w.gran.delete(`${w.group}/members/${w.ben.id}`),
  ],
  [
    "the list's last owner leaves the group",
    (w) => w.anna.delete(`${w.group}/members/${w.anna.id}`),
  ],
])("when %s", (_name, end) => {
  test("a seat that came from it alone goes, with its claims and its topics", async () => {
    const world = await grouped()
    const { ben, list, item } = world
    await server.settle()
    const line = await listen(ben, `list:${list.id}`, `inbox:${ben.id}`)
    await end(world)

    expect(await world.roster()).not.toContain("Ben")
    expect(
      await server.sql("select from claims where item_id = $1", [item.id])
    ).toEqual([])
    expect(await ben.get("/notifications")).toMatchObject([
      { kind: "claims_lost", listTitle: "Birthday", listId: null },
    ])
    expect((await line.take("denied")).topic).toBe(`list:${list.id}`)
    expect((await line.take("access.changed")).topic).toBe(`inbox:${ben.id}`)
  })

  test.each([
    ["an invite", (w) => w.ben.post(`/invites/${w.listCode}/join`)],
    [
      "another group",
      async ({ anna, ben, path }) => {
        const { id } = await anna.post("/groups", { name: "Friends" })
        await invite(anna, "group", id, [ben])
        await anna.put(`${path}/groups/${id}`)
      },
    ],
  ])("a seat that also came from %s stays", async (_way, alsoJoin) => {
    const world = await grouped()
    await alsoJoin(world)
    await end(world)
    expect(await world.ben.get("/claims")).toHaveLength(1)
  })
})

test("a list stays shared while any of its owners is in the group", async () => {
  const { gran, anna, ben, group, path } = await grouped()
  await anna.patch(`${path}/members/${gran.id}`, { role: "owner" })
  await anna.delete(`${group}/members/${anna.id}`)
  expect(await ben.get("/claims")).toHaveLength(1)
  await gran.delete(`${path}/members/${gran.id}`)
  expect(await ben.get("/access")).toEqual([])
})

test("deleting a group loses no seat and no claim", async () => {
  const { gran, ben, group, roster } = await grouped()
  await gran.delete(group)
  expect(await roster()).toEqual(["Anna", "Ben", "Gran"])
  expect(await ben.get("/claims")).toHaveLength(1)
  expect(await ben.get("/groups")).toEqual([])
})

test("leaving the list bars a seat by group, until the list's own code lifts that", async () => {
  const { anna, ben, code, listCode, group, path, share, roster } =
    await grouped()
  await ben.delete(`${path}/members/${ben.id}`)
  await anna.delete(share)
  await anna.put(share)
  await ben.delete(`${group}/members/${ben.id}`)
  await ben.post(`/invites/${code}/join`)
  expect((await ben.get(group)).lists).toEqual([])

  await ben.post(`/invites/${listCode}/join`)
  expect(await roster()).toContain("Ben")
})

test("someone removed from the group needs a newer code", async () => {
  const { gran, ben, code, group, groupId, roster } = await grouped()
  await gran.delete(`${group}/members/${ben.id}`)
  expect(await ben.outcome("POST", `/invites/${code}/join`)).toBe(
    "410 invite_invalid"
  )
  await invite(gran, "group", groupId, [ben])
  expect(await roster()).toContain("Ben")
})

test("a kept list is skipped for good by the person it is for", async () => {
  const { anna, code, listCode, list, share } = await grouped({
    forName: "Lily",
  })
  const lily = await signUp(server, "Lily")
  expect(await lily.get(`/invites/${code}/kept-lists`)).toEqual([
    { id: list.id, forName: "Lily" },
  ])
  expect(await lily.get(`/invites/${listCode}/kept-lists`)).toEqual([])
  await lily.post(`/invites/${code}/join`, { skipListIds: [list.id] })
  await anna.delete(share)
  await anna.put(share)

  expect(await lily.outcome("POST", `/invites/${listCode}/join`)).toBe(
    "403 never_a_giver"
  )
  expect([await lily.get("/access"), await kinds(lily)]).toEqual([[], []])
})

test("when the founder's account goes, the longest-standing member takes over", async () => {
  const { gran, anna, ben, code, group } = await grouped()
  await gran.delete("/me")
  expect(await anna.get(group)).toMatchObject({
    isFounder: true,
    memberCount: 2,
  })
  expect((await ben.get(`/invites/${code}`)).ownerName).toBe("Anna")
  await ben.delete("/me")
  await anna.delete("/me")
  expect(
    await server.sql("select from invites where code = $1", [code])
  ).toEqual([])
})

test("a full group takes no more people and no more lists", async () => {
  const { anna, code, groupId } = await grouped()
  await server.sql(
    `with made as (
       insert into lists (title, occasion) select 'More', 'other' from generate_series(2, $2) returning id
     ) insert into list_groups select id, $1 from made`,
    [groupId, LIMITS.listsPerGroup]
  )
  const { list } = await shareList(anna, [])
  expect(await anna.outcome("PUT", `/lists/${list.id}/groups/${groupId}`)).toBe(
    "409 limit_reached"
  )
  // A join holds every list of the group at once.
  const late = await signUp(server, "Late")
  expect(await late.outcome("POST", `/invites/${code}/join`)).toBe("200")

  const empty = await anna.post("/groups", { name: "Town" })
  await server.sql(
    `with made as (
       insert into profiles (email) select gen_random_uuid() from generate_series(2, $2) returning id, display_name
     ) insert into group_members (group_id, profile_id, display_name) select $1, * from made`,
    [empty.id, LIMITS.membersPerGroup]
  )
  const townCode = await invite(anna, "group", empty.id, [])
  expect(await late.outcome("POST", `/invites/${townCode}/join`)).toBe(
    "409 group_full"
  )
})
