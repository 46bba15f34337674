import {
  button,
  expect,
  family,
  field,
  heading,
  onlyInOrder,
  openRow,
  row,
  shareList,
  signUpAll,
  startExchange,
  stored,
  tab,
  test,
  text,
} from "./support/fixtures"

const tick = (page, name) => page.getByRole("checkbox", { name })

async function goOffline(page) {
  await page.context().setOffline(true)
  await expect(text(page, /^Offline/)).toBeVisible()
}

test("a list is fetched once on opening, and misses no event", async ({
  server,
  visit,
}) => {
  const { ben, clara, list, item } = await family(server, [
    { title: "Mug" },
    { title: "Book" },
  ])
  let reads = 0
  const page = await visit(ben, `/list/${list.id}`, {
    // Clara reserves after the server has answered, and before the answer arrives.
    prepare: (page) =>
      page.route(`**/lists/${list.id}`, async (route) => {
        const response = await route.fetch()
        if (++reads === 1) await clara.post(`/items/${item.id}/claims`)
        await route.fulfill({ response })
      }),
  })
  await expect(row(page, "Mug")).toContainText("Reserved by Clara")
  await openRow(page, "Mug")
  await expect(text(page, "Clara reserved it")).toBeVisible()
  expect(reads).toBe(1)

  await button(page, "Back").click()
  await button(page, "Reserve Book").click()
  await button(page, "Back").click()
  const claimsRead = page.waitForResponse("**/claims")
  await tab(page, "To buy").click()
  await claimsRead
  await tab(page, "Lists").click()
  await text(page, /^Anna$/).click()
  await clara.delete(`/claims/${(await clara.get("/claims"))[0].id}`)
  await expect(row(page, "Mug")).toContainText("Free")
  await expect.poll(() => reads).toBe(2)
})

test("what was just reserved is in To buy with no signal", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server, [
    { title: "Mug", price: "12", currency: "GBP" },
  ])
  const page = await visit(ben, `/list/${list.id}`)
  await button(page, "Reserve Mug").click()
  await expect(row(page, "Mug")).toContainText("Reserved by Ben")
  await goOffline(page)
  await button(page, "Back").click()
  await tab(page, "To buy").click()
  await expect(tick(page, "Mug")).toContainText("£12")
  await expect(text(page, "£12.00 to spend")).toBeVisible()
})

test("offline, a wish's detail says what its row says", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, item } = await family(server, [
    { title: "Mug", price: "60", currency: "EUR" },
  ])
  const page = await visit(ben, `/item/${item.id}`)
  await expect(text(page, "€60")).toBeVisible()
  await expect.poll(() => stored(page)).toContain("60.00")
  await page.goto("/healthz")
  await clara.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { price: "95" })
  await page.goto(`/list/${list.id}`)
  await expect(row(page, "Mug")).toContainText("€95")
  await page.waitForLoadState("networkidle")
  await goOffline(page)
  await openRow(page, "Mug")
  await expect(heading(page, "Mug")).toBeVisible()
  await expect(text(page, "€95")).toHaveCount(1)
  await expect(text(page, "Reserved by Clara")).toHaveCount(1)
})

async function readChat(page) {
  await button(page, "Group chat").click()
  await field(page, "Message").fill("My draft")
  await expect.poll(() => stored(page)).toContain("My draft")
  await expect.poll(() => stored(page)).toContain("A secret")
}

test("a giver who was removed while away loses list, chat and draft without opening Lists", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list } = await family(server)
  await clara.post(`/lists/${list.id}/messages`, { body: "A secret" })
  const page = await visit(ben, `/list/${list.id}`)
  await readChat(page)
  await page.goto("/healthz")
  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  await page.goto("/my/settings")
  await expect.poll(() => stored(page)).not.toMatch(/Mug|A secret|My draft/)
})

test("a giver who becomes a co-owner at once loses all that givers did, and edits every wish", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, item } = await family(server)
  await clara.post(`/items/${item.id}/claims`)
  await clara.post("/items", { listId: list.id, title: "Scarf" })
  await clara.post(`/lists/${list.id}/messages`, { body: "A secret" })
  await clara.post(`/items/${item.id}/comments`, { body: "A remark" })
  const page = await visit(ben, `/list/${list.id}`)
  await readChat(page)
  await button(page, "Back").click()
  await openRow(page, "Mug")
  await expect.poll(() => stored(page)).toContain("A remark")

  await anna.patch(`/lists/${list.id}/members/${ben.id}`, { role: "owner" })
  await expect(button(page, "Edit")).toBeVisible()
  await expect(page.getByText(/Reserved|Scarf|A remark/)).toHaveCount(0)
  await expect
    .poll(() => stored(page))
    .not.toMatch(/claims\\":\[|Scarf|A secret|A remark|My draft|takenCount/)
  await button(page, "Edit").click()
  await field(page, "Title").fill("Cup")
  await button(page, "Save").click()
  await expect(heading(page, "Cup")).toBeVisible()
})

test("a reset leaves nothing in storage of whom one drew, or of their list", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Anna", "Ben", "Clara")
  const [anna, ben, clara] = people
  const { path, id } = await startExchange(anna, [ben, clara])
  const { list } = await shareList(clara, [], [{ title: "Kite" }])
  await clara.put(`${path}/linked-list`, { listId: list.id })
  await anna.put(`${path}/exclusions`, onlyInOrder(people))
  await anna.post(`${path}/draw`)
  const page = await visit(ben, `/exchange/${id}`)
  await button(page, "Open their list").click()
  await button(page, "Reserve Kite").click()
  await expect.poll(() => stored(page)).toMatch(/receiver.*reserved/)

  await page.goto("/healthz")
  await anna.post(`${path}/reset`)
  await anna.put(`${path}/exclusions`, onlyInOrder([clara, ben, anna]))
  await anna.post(`${path}/draw`)
  await page.goto("/my/settings")
  await expect.poll(() => stored(page)).not.toMatch(/Clara|Kite/)
})

test("a server that hangs shows as offline long before a request gives up", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`)
  await expect(row(page, "Mug")).toBeVisible()
  let isReserving = false
  await page.route("**/claims", () => (isReserving = true))
  await page.route("**/healthz", () => {})
  await button(page, "Reserve Mug").click()
  await expect.poll(() => isReserving).toBe(true)
  await expect(text(page, /^Offline/)).toBeVisible()
  await expect(text(page, "may or may not")).toHaveCount(0)
})
