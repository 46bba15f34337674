import {
  backOnline,
  button,
  doubleTap,
  expect,
  family,
  field,
  loseNextReply,
  openRow,
  slowCpu,
  tab,
  test,
  text,
} from "./support/fixtures"

async function openChat(visit, person, list, options) {
  const page = await visit(person, `/list/${list.id}`, options)
  await button(page, "Group chat").click()
  return page
}

async function reloadChat(page) {
  await page.reload()
  await button(page, "Group chat").click()
}

async function say(person, path, count) {
  for (let n = 1; n <= count; n++)
    await person.post(path, { body: `Line ${n}.` })
}

const bodies = async (person, list) =>
  (await person.get(`/lists/${list.id}/messages`)).map(({ body }) => body)

test("unsent text outlasts a reload, and a sent message does not", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await openChat(visit, ben, list)
  const box = field(page, "Message")
  await box.fill("See https://shop.example/mug!")
  await reloadChat(page)
  await expect(box).toHaveValue("See https://shop.example/mug!")

  await slowCpu(page)
  await doubleTap(button(page, "Send"))
  await expect(box).toHaveValue("")
  await expect(page.getByRole("link")).toHaveAttribute(
    "href",
    "https://shop.example/mug"
  )
  await reloadChat(page)
  await expect(page.getByRole("link")).toBeVisible()
  await expect(box).toHaveValue("")
  expect(await bodies(ben, list)).toHaveLength(1)
})

test("a message whose reply is lost leaves the box, and the same words can follow", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await openChat(visit, ben, list)
  const box = field(page, "Message")
  await loseNextReply(page, "POST", "/messages")
  await box.fill("Yes")
  await button(page, "Send").click()
  await expect(box).toHaveValue("")
  await backOnline(page)
  await expect(page.getByRole("alert")).toHaveCount(0)

  await page.route("**/messages", (route) => route.abort())
  await box.fill("Yes")
  await button(page, "Send").click()
  await expect(page.getByRole("alert").first()).toBeVisible()
  await page.unrouteAll()
  await reloadChat(page)
  await expect(box).toHaveValue("Yes")
  await button(page, "Send").click()
  await expect(box).toHaveValue("")
  expect(await bodies(ben, list)).toEqual(["Yes", "Yes"])
})

test("a chat keeps its newest message above the keyboard, and one's place among older ones", async ({
  server,
  visit,
}) => {
  const { ben, clara, list } = await family(server)
  await say(clara, `/lists/${list.id}/messages`, 60)
  const page = await openChat(visit, ben, list)
  await expect(text(page, "Line 60.")).toBeInViewport({ ratio: 1 })
  await page.setViewportSize({ width: 390, height: 500 })
  await expect(text(page, "Line 60.")).toBeInViewport({ ratio: 1 })

  const older = button(page, "Show older messages")
  await older.scrollIntoViewIfNeeded()
  const place = async () => (await text(page, "Line 11.").boundingBox()).y
  const before = await place()
  await older.click()
  await expect(text(page, "Line 1.")).toBeAttached()
  await expect.poll(place).toBeCloseTo(before, -1)
})

test("comments are read only once they are in sight", async ({
  server,
  visit,
}) => {
  const { ben, clara, list, item } = await family(server)
  const comments = `/items/${item.id}/comments`
  await ben.post(`/items/${item.id}/claims`)
  await say(clara, comments, 20)
  const isRead = async () =>
    (await ben.get("/notifications")).find(
      ({ kind }) => kind === "comment_added"
    ).isRead

  const page = await visit(ben, `/list/${list.id}`)
  await openRow(page, "Mug")
  await expect(text(page, "Line 20.")).not.toBeInViewport()
  await button(page, "Mark purchased").click()
  await expect(button(page, "Undo purchase")).toBeEnabled()
  expect(await isRead()).toBe(false)
  await text(page, "Line 20.").scrollIntoViewIfNeeded()
  await expect.poll(isRead).toBe(true)

  await page.goto("/")
  await clara.post(comments, { body: "One more" })
  await tab(page, "Inbox").click()
  await text(page, "New comments").click()
  await expect(text(page, "One more")).toBeInViewport()
  await expect.poll(isRead).toBe(true)
})
