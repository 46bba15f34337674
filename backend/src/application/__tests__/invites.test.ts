import { formatInviteCode, LIMITS } from "@wishlist/contract"
import { expect, test } from "vitest"
import {
  clientFor,
  family,
  invite,
  signUp,
} from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer({
  env: { RATE_LIMIT_SCALE: "1", PUBLIC_URL: "https://gifts.example/" },
})
const DAY = 86_400_000

test("an invite lasts 14 days, or a chosen preset", async () => {
  const { anna, list } = await family(server)
  const target = { targetType: "list", targetId: list.id }
  for (const [days, expected] of [
    [undefined, 14],
    [1, 1],
    [180, 180],
  ]) {
    const { code, url, expiresAt } = await anna.post("/invites", {
      ...target,
      days,
    })
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
    expect(url).toBe(`https://gifts.example/join/${code}`)
    expect((Date.parse(expiresAt) - Date.now()) / DAY).toBeCloseTo(expected, 2)
  }
  expect(await anna.outcome("POST", "/invites", { ...target, days: 731 })).toBe(
    "400 invalid_input"
  )
  expect(
    await anna.get(`/invites?${new URLSearchParams(target)}`)
  ).toHaveLength(4)
})

test("only the owner makes, sees and revokes invites", async () => {
  const { ben, list, code } = await family(server)
  const target = { targetType: "list", targetId: list.id }
  expect(await ben.outcome("POST", "/invites", target)).toBe("403 owner_only")
  expect(
    await ben.outcome("GET", `/invites?${new URLSearchParams(target)}`)
  ).toBe("403 owner_only")
  expect(await ben.outcome("DELETE", `/invites/${code}`)).toBe("404 not_found")
})

test("the preview has a title and a name, however the code is typed", async () => {
  const { code } = await family(server)
  for (const typed of [
    code,
    formatInviteCode(code).toLowerCase(),
    `Join me: https://gifts.example/join/${code}!`,
  ]) {
    expect(
      await clientFor(server.url).get(`/invites/${encodeURIComponent(typed)}`)
    ).toEqual({
      targetType: "list",
      title: "Birthday",
      ownerName: "Anna",
    })
  }
})

test("unknown, expired and revoked codes answer alike, and revoking ejects nobody", async () => {
  const { anna, ben, list, code: revoked } = await family(server)
  const expired = await invite(anna, "list", list.id, [])
  await anna.delete(`/invites/${revoked}`)
  await server.sql("update invites set expires_at = now() where code = $1", [
    expired,
  ])

  const dora = await signUp(server, "Dora")
  for (const code of [revoked, expired, "22222222", "0"]) {
    for (const reply of [
      await dora.send("GET", `/invites/${code}`),
      await dora.send("POST", `/invites/${code}/join`),
    ]) {
      expect([reply.status, reply.body.message]).toEqual([
        410,
        "Invite no longer valid",
      ])
    }
  }
  expect(await ben.outcome("GET", `/lists/${list.id}`)).toBe("200")
})

test("joining twice is harmless, and the owner stays the owner", async () => {
  const { anna, ben, list, code } = await family(server)
  for (const person of [ben, anna]) {
    expect(await person.post(`/invites/${code}/join`)).toEqual({
      targetType: "list",
      targetId: list.id,
    })
  }
  expect(
    (await anna.get(`/lists/${list.id}/members`)).map(({ role }) => role)
  ).toEqual(["owner", "participant", "participant"])
})

test("only those already in learn where an invite leads", async () => {
  const { anna, list, code } = await family(server)
  expect(await anna.get(`/invites/${code}/target`)).toEqual({
    targetType: "list",
    targetId: list.id,
  })
  expect(
    await (await signUp(server, "Dora")).get(`/invites/${code}/target`)
  ).toBeNull()
})

test("a removed member needs a newer code, and one who left does not", async () => {
  const { anna, ben, clara, list, code } = await family(server)
  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  await clara.delete(`/lists/${list.id}/members/${clara.id}`)
  expect(await ben.outcome("POST", `/invites/${code}/join`)).toBe(
    "410 invite_invalid"
  )
  expect(await clara.outcome("POST", `/invites/${code}/join`)).toBe("200")
  await invite(anna, "list", list.id, [ben])
  expect(await ben.outcome("GET", `/lists/${list.id}`)).toBe("200")
})

test("wrong guesses are throttled per account, and right ones are free", async () => {
  const { ben, clara, code } = await family(server)
  for (let tries = 0; tries < 30; tries++) await ben.get(`/invites/${code}`)
  const guesses = await Promise.all(
    Array.from({ length: 30 }, () => ben.outcome("GET", "/invites/22222222"))
  )
  expect(
    guesses.filter((outcome) => outcome === "410 invite_invalid")
  ).toHaveLength(20)
  expect(await ben.outcome("GET", `/invites/${code}`)).toBe("429 too_often")
  expect(await clara.outcome("GET", `/invites/${code}`)).toBe("200")
})

test("a full list takes nobody new", async () => {
  const { ben, list, code } = await family(server)
  await server.sql(
    `with guests as (insert into profiles (email) select n || '@full.example' from generate_series(4, $2::int) n returning *)
     insert into list_members select $1, id, display_name, 'participant' from guests`,
    [list.id, LIMITS.membersPerList]
  )
  expect(
    await (
      await signUp(server, "Dora")
    ).outcome("POST", `/invites/${code}/join`)
  ).toBe("409 group_full")
  expect(await ben.outcome("POST", `/invites/${code}/join`)).toBe("200")
})

test("a link that has ended is still the way back for a member, and for nobody else", async () => {
  const { anna, ben, list, code } = await family(server)
  await anna.delete(`/invites/${code}`)
  await server.sql("update invites set expires_at = now() where code = $1", [
    code,
  ])
  await server.services.database.call("sweep_expired")

  for (const person of [anna, ben])
    expect((await person.get(`/invites/${code}/target`)).targetId).toBe(list.id)
  const stranger = await signUp(server, "Stranger")
  expect(await stranger.outcome("GET", `/invites/${code}/target`)).toBe(
    "410 invite_invalid"
  )
})
