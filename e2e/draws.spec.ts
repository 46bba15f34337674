import {
  button,
  choose,
  expect,
  field,
  heading,
  loseNextReply,
  onlyInOrder,
  shareList,
  signUp,
  signUpAll,
  startExchange,
  tab,
  test,
  text,
} from "./support/fixtures"

/** Each gives to the next, and the last to the first. */
async function drawInOrder(people) {
  const exchange = await startExchange(people[0], people.slice(1))
  await people[0].put(`${exchange.path}/exclusions`, onlyInOrder(people))
  await people[0].post(`${exchange.path}/draw`)
  return exchange
}

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage))

test("the organizer reads what stands in a draw's way, for as long as it does", async ({
  server,
  visit,
}) => {
  const [olga, alex, ben] = await signUpAll(server, "Olga", "Alex", "Ben")
  const otherAlex = await signUp(server, "Alex")
  const { id, path, code } = await startExchange(olga, [alex])
  const page = await visit(olga, `/exchange/${id}`)
  const problem = page.getByRole("alert")
  await button(page, "Run draw").click()
  await expect(problem).toContainText("at least 3 members")
  for (const guest of [otherAlex, ben])
    await guest.post(`/invites/${code}/join`)
  await expect(problem).toHaveCount(0)
  await expect(
    text(page, /Olga, Alex \(.+\), Alex \(.+\) and Ben have not linked a list/)
  ).toBeVisible()
  const removals = await page
    .getByRole("button", { name: /^Remove Alex/ })
    .evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel))
  expect(new Set(removals).size).toBe(2)

  await olga.put(
    `${path}/exclusions`,
    [olga, alex, otherAlex].map((other) => ({
      giverId: ben.id,
      receiverId: other.id,
    }))
  )
  await button(page, "Run draw").click()
  await expect(problem).toHaveText(
    "Exclusions make a draw impossible Ben has nobody to give to."
  )
  await text(page, /^Exclusions$/).click()
  await button(page, "Remove: Ben doesn’t give to Olga").click()
  await button(page, "Back").click()
  await expect(problem).toHaveCount(0)
  await button(page, "Run draw").click()
  await expect(text(page, "You give to: Alex (")).toBeVisible()
})

test("a drawn exchange's invite is revoked, and a closed or open one is deleted", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Sam", "Anna")
  const [olga, sam] = people
  const { id, code } = await drawInOrder(people)
  const page = await visit(olga, `/exchange/${id}`)
  await text(page, /^Invites$/).click()
  await page.getByRole("button", { name: /^Revoke/ }).click()
  await choose(page, "Revoke")
  await expect
    .poll(() => sam.outcome("GET", `/invites/${code}`))
    .toMatch(/^410/)
  await button(page, "Back").click()

  await expect(button(page, "Delete exchange")).toHaveCount(0)
  await button(page, "Close exchange").click()
  await choose(page, "Close exchange")
  await button(page, "Delete exchange").click()
  await choose(page, "Delete exchange")
  await expect(heading(page, "No exchanges yet")).toBeVisible()

  const open = await startExchange(olga, [sam])
  await page.goto(`/exchange/${open.id}`)
  await button(page, "Delete exchange").click()
  await choose(page, "Delete exchange")
  await expect.poll(() => sam.get("/exchanges")).toEqual([])
})

test("a new list is linked as it is made, and unlinking after the draw warns", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Sam", "Anna")
  const [olga, sam] = people
  await shareList(sam, [], [], { title: "Lily’s birthday", forName: "Lily" })
  const { id, path } = await drawInOrder(people)
  const page = await visit(sam, `/exchange/${id}`)
  await text(page, "Link your wish list").click()
  await expect(page.getByRole("dialog")).not.toContainText("Lily")
  await choose(page, "Create a new list")
  await choose(page, "Create and link")
  await field(page, "Title").fill("Winter wishes")
  await button(page, "Save").click()
  await expect
    .poll(async () => (await olga.get(`${path}/assignment`)).listId)
    .not.toBeNull()

  await page.goto(`/exchange/${id}`)
  await text(page, "Winter wishes").click()
  await choose(page, "Unlink my list")
  await expect(page.getByRole("dialog")).toContainText("Whoever drew you loses")
  await choose(page, "Unlink list")
  await expect(text(page, "Link your wish list")).toBeVisible()
})

test("a reset leaves no old name on screen or in storage, also when requests fail", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Sam", "Anna")
  const [olga, sam] = people
  const { id, path } = await drawInOrder(people)
  const [olgas, sams] = await Promise.all(
    [olga, sam].map((person) => visit(person, `/exchange/${id}`))
  )
  for (const page of [olgas, sams]) {
    await expect.poll(() => stored(page)).toContain('receiver\\"')
    await page.route("**/assignment", (route) =>
      route.fulfill({ status: 500, json: { code: "internal", message: "No" } })
    )
  }
  await button(sams, "Back").click()

  await loseNextReply(olgas, "POST", "/reset")
  await button(olgas, "Reset draw").click()
  await expect(olgas.getByRole("dialog")).toContainText(
    "reservations made only through the draw end"
  )
  await choose(olgas, "Reset draw")
  await expect(text(olgas, "You give to")).toHaveCount(0)
  await expect.poll(async () => (await olga.get(path)).state).toBe("open")
  await olga.post(`${path}/draw`)
  for (const page of [olgas, sams])
    await expect.poll(() => stored(page)).not.toContain('receiver\\"')

  await tab(sams, "Inbox").click()
  await expect(
    text(sams, "Reservations made only through the draw have ended")
  ).toBeVisible()
  await text(sams, "Names have been drawn").click()
  await expect(heading(sams, "That did not load")).toBeVisible()
  await expect(text(sams, "You give to")).toHaveCount(0)
})

test("on a linked list the box says which name it carries, and a co-owner stays blind", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Sam", "Anna")
  const [olga, sam, anna] = people
  const { list } = await shareList(sam, [anna])
  const joint = await shareList(anna, [sam], [], { title: "Our home" })
  await anna.patch(`/lists/${joint.list.id}/members/${sam.id}`, {
    role: "owner",
  })
  const { id, path } = await drawInOrder(people)
  await sam.put(`${path}/linked-list`, { listId: list.id })
  await anna.put(`${path}/linked-list`, { listId: joint.list.id })

  for (const [giver, words] of [
    [anna, "You write as Anna."],
    [olga, /You write as “Secret giver”. Others may work out/],
  ]) {
    const page = await visit(giver, `/list/${list.id}`)
    await button(page, "Group chat").click()
    await expect(text(page, words)).toBeVisible()
    await expect(text(page, "Sam cannot see this chat")).toBeVisible()
  }
  const sams = await visit(sam, `/exchange/${id}`)
  await expect(text(sams, "a list that you share with them")).toBeVisible()
  await expect(button(sams, "Nudge them")).toHaveCount(0)
})
