import {
  button,
  choose,
  expect,
  field,
  heading,
  onlyInOrder,
  row,
  shareList,
  signUpAll,
  startExchange,
  tab,
  test,
  text,
  toast,
} from "./support/fixtures"

test("an exchange is set up, joined by link, and left", async ({
  server,
  visit,
}) => {
  const [olga, ben, clara] = await signUpAll(server, "Olga", "Ben", "Clara")
  const page = await visit(olga, "/my/exchanges")
  await button(page, "Start a gift exchange").click()
  await field(page, "Name").fill("Winter")
  await field(page, "Budget").fill("0")
  await button(page, "Save").click()
  await expect(text(page, "must be more than 0")).toBeVisible()
  await field(page, "Budget").fill("25")
  await page.getByLabel("Exchange date").fill("2030-12-24")
  await button(page, "Save").click()
  await button(page, "Run draw").click()
  await expect(toast(page, "at least 3 members")).toBeVisible()

  await text(page, "Invite members").click()
  await button(page, "QR code").click()
  const link = await text(page, "/join/").innerText()
  await button(page, "Back").click()
  const [bens, claras] = await Promise.all(
    [ben, clara].map((person) => visit(person, link))
  )
  for (const guest of [bens, claras]) await button(guest, "Join").click()
  await expect(
    text(bens, "Budget £25.00 · 24 Dec 2030 · 3 members")
  ).toBeVisible()
  await expect(text(bens, /Exclusions|Run draw/)).toHaveCount(0)

  await button(bens, "Leave").click()
  await choose(bens, "Leave exchange")
  await expect(heading(bens, "No exchanges yet")).toBeVisible()
  await button(page, "Remove Clara").click()
  await choose(page, "Remove")
  await expect(heading(claras, "Not available")).toBeVisible()
  await expect(text(page, "1 member")).toBeVisible()
})

test("a nudge leads to a linked list, which a reset and a close take away", async ({
  server,
  visit,
}) => {
  const people = await signUpAll(server, "Olga", "Sam", "Anna")
  const [olga, sam, anna] = people
  await shareList(anna, [])
  const { id, path } = await startExchange(olga, [sam, anna])
  await olga.put(`${path}/exclusions`, onlyInOrder(people))
  await olga.post(`${path}/draw`)
  const [olgas, sams] = await Promise.all(
    [olga, sam].map((person) => visit(person, `/exchange/${id}`))
  )
  await expect(text(sams, "No list yet")).toBeVisible()
  await button(sams, "Nudge them").click()

  const annas = await visit(anna)
  await tab(annas, "Inbox").click()
  await text(annas, "Your secret giver would love a wish list").click()
  await text(annas, "Link your wish list").click()
  await choose(annas, "Birthday")
  await expect(annas.getByRole("dialog")).toContainText(
    "can read what its participants wrote"
  )
  await choose(annas, "Link list")
  await button(sams, "Open their list").click()
  await expect(row(sams, "Mug")).toBeVisible()

  await button(olgas, "Reset draw").click()
  await choose(olgas, "Reset draw")
  await expect(heading(sams, "Not available")).toBeVisible()
  await button(sams, "Back").click()
  await expect(text(sams, "Olga draws the names")).toBeVisible()

  await button(olgas, "Run draw").click()
  await button(sams, "Open their list").click()
  await button(sams, "Reserve Mug").click()
  await expect(button(sams, "Release Mug")).toBeVisible()
  await button(olgas, "Close exchange").click()
  await choose(olgas, "Close exchange")
  await expect(heading(sams, "Not available")).toBeVisible()
  await sams.goto("/my/to-buy")
  await sams.getByRole("checkbox", { name: "Mug" }).click()
  await expect(sams.getByRole("checkbox", { name: "Mug" })).toBeChecked()
})
