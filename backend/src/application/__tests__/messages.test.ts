import { describe, expect, test } from "vitest"
import { family } from "../../__tests__/support/client"
import { useServer } from "../../__tests__/support/server"

const server = useServer()
const bodies = (messages) => messages.map(({ body }) => body)

describe.each([
  ["comment_added", ({ item }) => `/items/${item.id}/comments`],
  ["chat_message", ({ list }) => `/lists/${list.id}/messages`],
])("a thread of %s", (kind, pathOf) => {
  async function thread() {
    const people = await family(server)
    return { ...people, path: pathOf(people) }
  }

  test("is for givers, with one constant 403 for the owner", async () => {
    const { anna, ben, clara, path } = await thread()
    const message = await ben.post(path, { body: " Halves?\r\nYes " })
    expect(message).toMatchObject({
      body: "Halves?\nYes",
      author: { id: ben.id },
      isMine: true,
    })
    expect(await clara.get(path)).toEqual([{ ...message, isMine: false }])

    for (const query of ["", `?before=${message.id}`, "?before=x"]) {
      expect(await anna.outcome("GET", path + query)).toBe("403 givers_only")
    }
    for (const body of ["Hello", ""])
      expect(await anna.outcome("POST", path, { body })).toBe("403 givers_only")
  })

  test("takes 1 to 1000 characters", async () => {
    const { ben, path } = await thread()
    expect(await ben.outcome("POST", path, { body: "🎁".repeat(1000) })).toBe(
      "201"
    )
    expect(await ben.outcome("POST", path, { body: "a".repeat(1001) })).toBe(
      "400 invalid_input"
    )
    expect(await ben.outcome("POST", path, { body: " " })).toBe(
      "400 invalid_input"
    )
  })

  test("pages back 50 at a time, with one inbox entry for all", async () => {
    const { ben, clara, path } = await thread()
    const sent = Array.from({ length: 60 }, (_, index) => `Line ${index}`)
    for (const body of sent) await ben.post(path, { body })

    const newest = await clara.get(path)
    expect(bodies(newest)).toEqual(sent.slice(10))
    expect(bodies(await clara.get(`${path}?before=${newest[0].id}`))).toEqual(
      sent.slice(0, 10)
    )
    expect(await ben.get("/notifications")).toEqual([])
    expect(await clara.get("/notifications")).toMatchObject([
      { kind, isRead: false },
    ])

    await clara.post("/notifications/read")
    expect(await clara.get("/notifications")).toMatchObject([{ isRead: true }])
    await ben.post(path, { body: "More" })
    expect(await clara.get("/notifications")).toMatchObject([{ isRead: false }])
  })

  test("keeps a leaver's lines, as Former member", async () => {
    const { ben, clara, list, path } = await thread()
    await ben.post(path, { body: "Bye" })
    await ben.delete(`/lists/${list.id}/members/${ben.id}`)
    expect(await clara.get(path)).toMatchObject([
      { body: "Bye", author: { id: null, displayName: "Former member" } },
    ])
    expect(await ben.outcome("GET", path)).toBe("404 not_found")
  })
})
