import {
  backOnline,
  button,
  doubleTap,
  expect,
  family,
  field,
  heading,
  loseNextReply,
  row,
  rows,
  signUp,
  slowCpu,
  test,
  text,
  toast,
} from "./support/fixtures"

test("on a slow phone, a double tap on Save makes one list and one wish", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const page = await visit(anna)
  const posts = []
  page.on(
    "request",
    (request) =>
      request.method() === "POST" && posts.push(new URL(request.url()).pathname)
  )
  await button(page, "Create your first list").click()
  await field(page, "Title").fill("Christmas")
  await slowCpu(page)
  await doubleTap(button(page, "Save"))
  await button(page, "Add your first wish").click()
  await field(page, "Title").fill("Mug")
  await doubleTap(button(page, "Save"))
  await expect(rows(page)).toHaveText([/Mug/])
  expect(posts).toEqual(["/lists", "/items"])
})

test("saving again after a lost reply makes one wish, with the correction", async ({
  server,
  visit,
}) => {
  const { anna, list } = await family(server, [])
  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "Add your first wish").click()
  await field(page, "Title").fill("Mgu")
  await loseNextReply(page, "POST", "/items")
  await button(page, "Save").click()
  await expect(text(page, "may or may not have gone through")).toBeVisible()
  await backOnline(page)

  const [made] = (await anna.get(`/lists/${list.id}`)).items
  await anna.patch(`/items/${made.id}`, { price: "12" })
  await field(page, "Title").fill("Mug")
  await button(page, "Save").click()
  await expect(rows(page)).toHaveText([/Mug/])
  expect((await anna.get(`/lists/${list.id}`)).items).toMatchObject([
    { title: "Mug", price: "12.00" },
  ])
})

test("an edit leaves another device's price alone, and takes back a try whose reply was lost", async ({
  server,
  visit,
}) => {
  const { anna, item } = await family(server)
  const page = await visit(anna, `/item/${item.id}`)
  await button(page, "Edit").click()
  await field(page, "Title").fill("Cup")
  await anna.patch(`/items/${item.id}`, { price: "12" })
  await loseNextReply(page, "PATCH", `/items/${item.id}`)
  await button(page, "Save").click()
  await expect(text(page, "may or may not")).toBeVisible()
  await backOnline(page)
  await field(page, "Title").fill("Mug")
  await button(page, "Save").click()
  await expect(heading(page, "Mug")).toBeVisible()
  expect(await anna.get(`/items/${item.id}`)).toMatchObject({
    title: "Mug",
    price: "12.00",
  })
})

test("a reservation whose reply was lost shows once the server answers again", async ({
  server,
  visit,
}) => {
  const { ben, list, item } = await family(server)
  const page = await visit(ben, `/list/${list.id}`, {
    prepare: (page) => page.routeWebSocket("**/ws", (socket) => socket.close()),
  })
  await loseNextReply(page, "POST", `/items/${item.id}/claims`)
  await button(page, "Reserve Mug").click()
  await expect(toast(page, "may or may not")).toBeVisible()
  await expect(row(page, "Mug")).toContainText("Reserved by Ben")
})

test("a fault in the app is logged, and not passed off as a refusal", async ({
  server,
  visit,
}) => {
  const { anna, item } = await family(server)
  const page = await visit(anna, `/item/${item.id}`)
  await expect(heading(page, "Mug")).toBeVisible()
  await page.evaluate(() => {
    window.logged = []
    console.error = (_tag, error) => window.logged.push(error.name)
  })
  await page.route(`**/items/${item.id}`, (route) =>
    route.request().method() === "PATCH"
      ? route.fulfill({ body: "null" })
      : route.fallback()
  )
  await button(page, "Mark received").click()
  await expect(toast(page, "went wrong in the app")).toBeVisible()
  expect(await page.evaluate(() => window.logged)).toEqual(["TypeError"])
})
