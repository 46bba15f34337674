import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  onlyInOrder,
  openRow,
  row,
  shareList,
  signUp,
  signUpAll,
  startExchange,
  tab,
  test,
  text,
  toast,
} from "./support/fixtures"

// The product's twelve acceptance checks, each person in a browser context of their own.

async function everyoneOnList(server, visit) {
  const people = await family(server)
  const path = `/list/${people.list.id}`
  const [owner, b, c] = await Promise.all(
    [people.anna, people.ben, people.clara].map((person) => visit(person, path))
  )
  for (const page of [owner, b, c]) await expect(row(page, "Mug")).toBeVisible()
  return { ...people, owner, b, c }
}

test("1: a fresh account has an empty Lists tab", async ({ server, visit }) => {
  const page = await visit(await signUp(server, "Anna"))
  await expect(heading(page, "No lists yet")).toBeVisible()
  await expect(button(page, "Create your first list")).toBeVisible()
})

test("2 and 3: a reservation reaches every giver, and neither the owner's screen nor her SQL", async ({
  server,
  visit,
}) => {
  const { owner, b, c, anna, clara, list } = await everyoneOnList(server, visit)
  const before = await owner.screenshot()
  await button(b, "Reserve Mug").click()
  for (const page of [b, c])
    await expect(row(page, "Mug")).toContainText("Reserved by Ben", {
      timeout: 3000,
    })

  await server.settle()
  expect((await owner.screenshot()).equals(before)).toBe(true)
  await owner.reload()
  await expect(text(owner, "Reservations are hidden from you")).toBeVisible()
  await expect(row(owner, "Mug")).not.toContainText(/Reserved|Free/)

  const claimsOf = (person) =>
    server.sqlAs(person, "select * from claims where list_id = $1", [list.id])
  expect(await claimsOf(anna)).toEqual([])
  expect(await claimsOf(clara)).toHaveLength(1)
})

test("4: of two who tap Reserve at once, one reads Already reserved and sees the winner", async ({
  server,
  visit,
}) => {
  const { b, c, ben, item } = await everyoneOnList(server, visit)
  // Holds both requests until both have tapped.
  const held = []
  for (const page of [b, c]) {
    await page.route(
      "**/items/*/claims",
      (route) =>
        held.push(route) === 2 && held.forEach((each) => each.continue())
    )
  }
  await Promise.all([b, c].map((page) => button(page, "Reserve Mug").click()))

  await expect(row(b, "Mug")).toContainText("Reserved by")
  const { claims } = await ben.get(`/items/${item.id}`)
  expect(claims).toHaveLength(1)
  const loser = claims[0].isMine ? c : b
  await expect(toast(loser, "Already reserved")).toBeVisible()
  await expect(row(loser, "Mug")).toContainText(
    `Reserved by ${claims[0].giver.displayName}`
  )
})

test("5: a purchase is marked and undone", async ({ server, visit }) => {
  const { b, c } = await everyoneOnList(server, visit)
  await button(b, "Reserve Mug").click()
  await openRow(b, "Mug")
  await button(b, "Mark purchased").click()
  await expect(row(c, "Mug")).toContainText("Purchased")
  await button(b, "Undo purchase").click()
  await expect(row(c, "Mug")).toContainText("Reserved by Ben")
  await expect(
    text(b, /^Ben \(you\) (reserved it|bought it|undid the purchase)/)
  ).toHaveCount(3)
})

test("6: a suggestion shows to givers under its own heading, and not to the owner", async ({
  server,
  visit,
}) => {
  const { owner, b, c } = await everyoneOnList(server, visit)
  await button(b, "Suggest item").click()
  await field(b, "Title").fill("Scarf")
  await button(b, "Save").click()
  await expect(row(c, "Scarf")).toContainText("Suggestion from Ben")
  await expect(heading(c, "Suggestions")).toBeVisible()

  await owner.reload()
  await expect(row(owner, "Mug")).toBeVisible()
  await expect(owner.getByText(/Scarf|Suggestion/)).toHaveCount(0)
})

test("7: a comment arrives live, and the owner has no comment section", async ({
  server,
  visit,
}) => {
  const { owner, b, c } = await everyoneOnList(server, visit)
  for (const page of [owner, b, c]) await openRow(page, "Mug")
  await field(b, "Comment").fill("<b>Halves?</b>")
  await button(b, "Send").click()
  await expect(c.getByRole("log")).toContainText("<b>Halves?</b>")
  await expect(field(b, "Comment")).toBeEmpty()
  await expect(heading(owner, "Mug")).toBeVisible()
  await expect(owner.getByText(/Comment|Halves|History/)).toHaveCount(0)
})

test("8: after a draw of four, each sees one other person, all different", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Ben", "Clara", "Dora")
  const { id } = await startExchange(people[0], people.slice(1))
  const pages = await Promise.all(
    people.map((person) => visit(person, `/exchange/${id}`))
  )
  await button(pages[0], "Run draw").click()

  const drawn = await Promise.all(
    pages.map(
      async (page) =>
        (await text(page, "You give to:").innerText()).split(": ")[1]
    )
  )
  expect(drawn.filter((name, index) => name === people[index].name)).toEqual([])
  expect(drawn.sort()).toEqual(["Ben", "Clara", "Dora", "Olga"])
})

test("9: exclusions that leave no draw are named, and the exchange stays Open", async ({
  server,
  visit,
}) => {
  const [olga, ...others] = await signUpAll(server, "Olga", "Ben", "Clara")
  const page = await visit(
    olga,
    `/exchange/${(await startExchange(olga, others)).id}`
  )
  await text(page, "Exclusions").click()
  await button(page, "This member: Choose").click()
  await choose(page, "Ben")
  await button(page, "Must not give to: Choose").click()
  await choose(page, "Clara")
  await button(page, "Add exclusion").click()
  await expect(text(page, "don’t give to each other")).toBeVisible()
  await button(page, "Back").click()

  await button(page, "Run draw").click()
  await expect(text(page, "Exclusions make a draw impossible")).toBeVisible()
  await expect(text(page, /^Open$/)).toBeVisible()
})

test("10: Open their list shows the giver's view, with tags for what is over budget", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Sam", "Anna", "Ben")
  const [sam, anna, ben] = people
  const { list } = await shareList(
    anna,
    [ben],
    [
      { title: "Mug", price: "30", currency: "EUR" },
      { title: "Lamp", price: "30.01", currency: "EUR" },
      { title: "Kite", price: "99", currency: "SEK" },
    ]
  )
  const { id, path } = await startExchange(sam, [anna, ben])
  await anna.put(`${path}/linked-list`, { listId: list.id })
  await sam.put(`${path}/exclusions`, onlyInOrder(people))
  await sam.post(`${path}/draw`)

  const page = await visit(sam, `/exchange/${id}`)
  await button(page, "Open their list").click()
  await expect(row(page, "Lamp")).toContainText("Over budget")
  await expect(text(page, "Over budget")).toHaveCount(1)
  await button(page, "Reserve Mug").click()
  await expect(row(await visit(ben, `/list/${list.id}`), "Mug")).toContainText(
    "Reserved by Secret giver"
  )
  expect(page.url()).not.toContain(list.id)
})

test("11: offline, Reserve is blocked with a toast and nothing is queued", async ({
  server,
  visit,
}) => {
  const { b, ben } = await everyoneOnList(server, visit)
  await b.context().setOffline(true)
  await expect(b.getByRole("status")).toContainText(/Offline\. Last updated \d/)
  await button(b, "Reserve Mug").click()
  await expect(toast(b, "You’re offline")).toBeVisible()

  await b.context().setOffline(false)
  await expect(b.getByRole("status")).toHaveCount(0)
  await expect(row(b, "Mug")).toContainText("Free")
  expect(await ben.get("/claims")).toEqual([])
})

test("12: a revoked code is no longer valid", async ({ server, visit }) => {
  const { anna, list, code } = await family(server)
  const owner = await visit(anna, `/list/${list.id}`)
  await button(owner, "Share").click()
  await owner.getByRole("button", { name: /^Revoke/ }).click()
  await choose(owner, "Revoke")
  await expect(owner.getByTestId("invite")).toHaveCount(0)

  const page = await visit(await signUp(server, "Dora"))
  await tab(page, "Lists").click()
  await button(page, "Join with a code").click()
  await field(page, "Invite code").fill(code)
  await button(page, "Continue").click()
  await expect(text(page, "Invite no longer valid")).toBeVisible()
})
