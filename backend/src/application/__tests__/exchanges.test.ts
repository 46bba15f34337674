import { describe, expect, test } from "vitest"
import {
  invite,
  onlyInOrder,
  signUp,
  signUpAll,
  startExchange,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const kinds = async (person) =>
  (await person.get("/notifications")).map(({ kind }) => kind)

async function group() {
  const people = await signUpAll(server, "Olga", "Ben", "Clara", "Dora")
  const [olga, ben, clara, dora] = people
  return {
    people,
    olga,
    ben,
    clara,
    dora,
    ...(await startExchange(olga, people.slice(1))),
  }
}

describe("setting up", () => {
  test("needs a budget above 0", async () => {
    const olga = await signUp(server, "Olga")
    const { body } = await olga.send("POST", "/exchanges", {
      name: "Winter",
      budget: "0.00",
      currency: "EUR",
    })
    expect(body.fields).toEqual({ budget: "The budget must be more than 0" })
  })

  test("is the organizer's job", async () => {
    const { olga, ben, clara, path, id } = await group()
    expect(
      await olga.patch(path, { exchangeDate: "2030-12-24" })
    ).toMatchObject({
      budget: "30.00",
      exchangeDate: "2030-12-24",
      memberCount: 4,
      state: "open",
    })
    const stranger = await signUp(server, "Stranger")
    for (const request of [
      ["PATCH", path, { name: "Mine" }],
      ["GET", `${path}/exclusions`],
      ["PUT", `${path}/exclusions`, []],
      ["DELETE", `${path}/members/${clara.id}`],
      ["POST", "/invites", { targetType: "exchange", targetId: id }],
      ...["draw", "reset", "close"].map((step) => ["POST", `${path}/${step}`]),
    ]) {
      expect(await ben.outcome(...request)).toBe("403 organizer_only")
      expect(await stranger.outcome(...request)).toBe("404 not_found")
    }
  })

  test("members leave or are removed with their exclusions, and the organizer stays", async () => {
    const { olga, ben, clara, dora, path, code } = await group()
    const kept = { giverId: olga.id, receiverId: dora.id }
    await olga.put(`${path}/exclusions`, [
      kept,
      kept,
      { giverId: olga.id, receiverId: ben.id },
    ])
    await ben.delete(`${path}/members/${ben.id}`)
    await olga.delete(`${path}/members/${clara.id}`)

    expect(await olga.get(`${path}/exclusions`)).toEqual([kept])
    expect(
      await olga.outcome("PUT", `${path}/exclusions`, [
        { ...kept, giverId: ben.id },
      ])
    ).toBe("400 not_a_member")
    expect(await olga.outcome("DELETE", `${path}/members/${olga.id}`)).toBe(
      "403 organizer_cannot_leave"
    )
    expect(await clara.outcome("POST", `/invites/${code}/join`)).toBe(
      "410 invite_invalid"
    )
    expect(await olga.outcome("POST", `${path}/draw`)).toBe(
      "409 too_few_members"
    )
  })
})

describe("the draw", () => {
  test("gives everyone one other person, each a different one", async () => {
    const { people, olga, path } = await group()
    expect(await olga.outcome("GET", `${path}/assignment`)).toBe(
      "409 exchange_not_drawn"
    )
    expect(await olga.post(`${path}/draw`)).toMatchObject({ state: "drawn" })

    const receivers = []
    for (const person of people) {
      const { receiver, listId } = await person.get(`${path}/assignment`)
      expect([receiver.id === person.id, listId]).toEqual([false, null])
      expect(await kinds(person)).toEqual(["exchange_drawn"])
      receivers.push(receiver.id)
    }
    expect(receivers.sort()).toEqual(people.map(({ id }) => id).sort())
  })

  test("stays open when exclusions make it impossible", async () => {
    const { people, olga, path } = await group()
    await olga.put(
      `${path}/exclusions`,
      people.map(({ id }) => ({ giverId: olga.id, receiverId: id }))
    )
    expect(await olga.send("POST", `${path}/draw`)).toMatchObject({
      status: 422,
      body: { message: "Exclusions make a draw impossible" },
    })
    expect(await olga.get(path)).toMatchObject({ state: "open" })
  })

  test("freezes the group until a reset, which keeps members, exclusions and links", async () => {
    const { people, olga, ben, path, code } = await group()
    const list = await ben.post("/lists", { title: "Ben's", occasion: "other" })
    await ben.put(`${path}/linked-list`, { listId: list.id })
    await olga.put(`${path}/exclusions`, onlyInOrder(people))
    await olga.post(`${path}/draw`)

    const late = await signUp(server, "Late")
    expect(await late.outcome("POST", `/invites/${code}/join`)).toBe(
      "409 exchange_drawn"
    )
    expect(await ben.outcome("POST", `/invites/${code}/join`)).toBe("200")
    expect(await ben.outcome("DELETE", `${path}/members/${ben.id}`)).toBe(
      "409 exchange_drawn"
    )
    expect(await olga.outcome("POST", `${path}/draw`)).toBe(
      "409 exchange_drawn"
    )

    expect(await olga.post(`${path}/reset`)).toMatchObject({
      state: "open",
      memberCount: 4,
      drawnAt: null,
    })
    expect(await kinds(ben)).toContain("exchange_reset")
    expect(await olga.get(`${path}/exclusions`)).toHaveLength(8)
    expect(await ben.get(path)).toMatchObject({ linkedListId: list.id })
    expect(await ben.outcome("GET", `${path}/assignment`)).toBe(
      "409 exchange_not_drawn"
    )
    await invite(olga, "exchange", path.split("/")[2], [late])
  })

  test("is closed for good", async () => {
    const { olga, path } = await group()
    expect(await olga.outcome("POST", `${path}/close`)).toBe(
      "409 exchange_not_drawn"
    )
    await olga.post(`${path}/draw`)
    expect(await olga.post(`${path}/close`)).toMatchObject({ state: "closed" })
    for (const step of ["draw", "reset", "close", "nudge"]) {
      expect(await olga.outcome("POST", `${path}/${step}`)).toBe(
        "409 exchange_closed"
      )
    }
  })

  test("a nudge names no sender and works once a day", async () => {
    const { people, olga, ben, path, id } = await group()
    await olga.put(`${path}/exclusions`, onlyInOrder(people))
    await olga.post(`${path}/draw`)
    await olga.post(`${path}/nudge`)

    const [entry] = await ben.get("/notifications")
    expect(entry).toMatchObject({ kind: "nudge", subject: "Winter" })
    expect(JSON.stringify(entry)).not.toMatch(new RegExp(`Olga|${olga.id}`))
    expect(await olga.outcome("POST", `${path}/nudge`)).toBe(
      "429 already_nudged"
    )
    await server.sql(
      "update assignments set nudged_at = nudged_at - interval '25 hours' where exchange_id = $1",
      [id]
    )
    expect(await olga.outcome("POST", `${path}/nudge`)).toBe("204")
  })
})

describe("deleting an account", () => {
  test("after the draw leaves a seat until the reset, and tells the giver and the organizer", async () => {
    const { people, olga, ben, clara, dora, path } = await group()
    await olga.put(`${path}/exclusions`, onlyInOrder(people))
    await olga.post(`${path}/draw`)
    await clara.delete("/me")

    const former = { id: null, displayName: "Former member" }
    expect((await dora.get(path)).members[2]).toMatchObject(former)
    expect(await ben.get(`${path}/assignment`)).toEqual({
      receiver: former,
      isListShared: false,
      listId: null,
    })
    expect([await kinds(ben), await kinds(olga), await kinds(dora)]).toEqual([
      ["assignee_deleted", "exchange_drawn"],
      ["member_deleted", "exchange_drawn"],
      ["exchange_drawn"],
    ])
    expect(await olga.post(`${path}/reset`)).toMatchObject({ memberCount: 3 })
  })

  test("before the draw frees the seat, and the organizer's takes the exchange along", async () => {
    const { olga, ben, clara, path } = await group()
    await clara.delete("/me")
    expect(await ben.get(path)).toMatchObject({ memberCount: 3 })
    await olga.delete("/me")
    expect(await ben.get("/exchanges")).toEqual([])
    expect(await ben.get("/notifications")).toMatchObject([
      { kind: "exchange_deleted", exchangeId: null },
    ])
  })
})

test("an exclusion waits for a member who leaves and comes back", async () => {
  const [olga, ben, clara] = await signUpAll(server, "Olga", "Ben", "Clara")
  const { path, code } = await startExchange(olga, [ben, clara])
  const couple = { giverId: ben.id, receiverId: clara.id }
  await olga.put(`${path}/exclusions`, [couple])
  await clara.delete(`${path}/members/${clara.id}`)
  await olga.put(`${path}/exclusions`, [])
  await clara.post(`/invites/${code}/join`)
  expect(await olga.get(`${path}/exclusions`)).toEqual([couple])
})

test("the organizer deletes an exchange unless it is drawn, and its members are told", async () => {
  const [olga, ben, clara] = await signUpAll(server, "Olga", "Ben", "Clara")
  const { path, code } = await startExchange(olga, [ben, clara])
  expect(await ben.outcome("DELETE", path)).toBe("403 organizer_only")
  await olga.post(`${path}/draw`)
  expect(await olga.outcome("DELETE", path)).toBe("409 exchange_drawn")
  expect((await ben.get(`/invites/${code}`)).exchangeState).toBe("drawn")

  await olga.post(`${path}/close`)
  await olga.delete(path)
  expect(await ben.get("/exchanges")).toEqual([])
  expect(await ben.get("/notifications")).toMatchObject([
    { kind: "exchange_deleted", subject: "Winter", exchangeId: null },
  ])
})
