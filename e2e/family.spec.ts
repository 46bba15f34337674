import { listRow, listRows, member, startGroup, tick } from "./support/families"
import {
  backOnline,
  button,
  choose,
  doubleTap,
  expect,
  family,
  field,
  heading,
  loseNextReply,
  row,
  shareList,
  signUp,
  signUpAll,
  test,
  text,
} from "./support/fixtures"

const CHRISTMAS = { title: "Christmas", occasion: "holiday" }
const dialog = (page) => page.getByRole("dialog")

test("nine adults, two children's lists and a joint list connect with one link, eight joins and one tap per list", async ({
  server,
  visit,
}) => {
  test.slow()
  const adults = await signUpAll(
    server,
    ..."Maria Paul Anna Tom Ben Clara Dora Emil Fay".split(" ")
  )
  const [maria, , anna, tom] = adults

  async function makeList(page, fillIn) {
    await button(page, "New list").click()
    await field(page, "Title").fill("Christmas")
    await fillIn?.()
    await tick(page, "The Millers").click()
    await button(page, "Save").click()
    await expect(field(page, "Title")).toHaveCount(0)
  }

  const { id } = await maria.post("/lists", CHRISTMAS)
  const marias = await visit(maria, `/list/${id}`)
  await button(marias, "Share").click()
  await text(marias, "Start a group").click()
  await field(marias, "Name").fill("The Millers")
  await button(marias, "Save").click()
  await button(marias, "Invite people").click()
  await button(marias, "Copy link").click()
  const link = await text(marias, "/join/").innerText()
  await marias.goto("/")
  for (const child of ["Lily", "Max"]) {
    await makeList(marias, async () => {
      await marias.getByRole("radio", { name: "Someone else" }).click()
      await field(marias, "Their name").fill(child)
    })
    await expect(
      text(marias, `For ${child}, kept by Maria`).first()
    ).toBeVisible()
    await button(marias, "Back").click()
  }

  // Tom joins before Anna, who makes their list. Everyone else has one already.
  for (const person of [
    tom,
    ...adults.filter((one) => one !== maria && one !== tom),
  ]) {
    const own = person !== anna && (await person.post("/lists", CHRISTMAS))
    const page = await visit(person, link)
    await expect(text(page, "Is one of these you?")).toBeVisible()
    await button(page, "Join").click()
    await expect(listRow(page, "For Lily, kept by Maria")).toBeVisible()
    if (own) {
      await page.goto(`/list/${own.id}`)
      await button(page, "Share").click()
      await tick(page, "The Millers").click()
      await expect(member(page, "Maria")).toBeVisible()
    } else {
      await button(page, "Back").click()
      await makeList(page, () =>
        page.getByRole("radio", { name: "Me and a partner" }).click()
      )
      await button(page, "Choose Tom as co-owner").click()
      await choose(page, "Make co-owner")
      await expect(text(page, "For Anna and Tom")).toBeVisible()
    }
    await page.close()
  }

  for (const person of adults) {
    const roles = (await person.get("/lists")).map(({ role }) => role)
    const count = (role) => roles.filter((one) => one === role).length
    expect([roles.length, count("owner"), count("keeper")]).toEqual([
      11,
      person === tom ? 2 : 1,
      person === maria ? 2 : 0,
    ])
  }
  await marias.setViewportSize({ width: 390, height: 1400 })
  await expect(listRows(marias)).toHaveCount(11)
  expect(new Set(await listRows(marias).allInnerTexts()).size).toBe(11)
})

test("a keeper edits and gives on one screen, and the child who joins never gets that list", async ({
  server,
  visit,
}) => {
  const [maria, ben, lily] = await signUpAll(server, "Maria", "Ben", "Lily")
  const kept = await shareList(maria, [], [{ title: "Kite" }], {
    ...CHRISTMAS,
    forName: "Lily",
  })
  const own = await shareList(maria, [], [], CHRISTMAS)
  const { code } = await startGroup(
    maria,
    [ben],
    [
      [maria, kept.list],
      [maria, own.list],
    ]
  )
  await ben.post(`/items/${kept.item.id}/claims`)

  const page = await visit(maria, `/list/${kept.list.id}`)
  await expect(row(page, "Kite")).toContainText("Reserved by Ben")
  await button(page, "Add a wish").click()
  await field(page, "Title").fill("Skates")
  await button(page, "Save").click()
  await button(page, "Reserve Skates").click()
  await expect(row(page, "Skates")).toContainText("Reserved by Maria (you)")
  await expect(heading(page, "Suggestions")).toHaveCount(0)
  await button(page, "More for Kite").click()
  await choose(page, "Edit")
  await field(page, "Title").fill("Red kite")
  await button(page, "Save").click()
  await expect(row(page, "Red kite")).toContainText("Reserved by Ben")
  await button(page, "Share").click()
  await expect(
    text(page, "Whoever joins sees what is reserved, Lily included.")
  ).toBeVisible()

  const bens = await visit(ben)
  await expect(listRow(bens, "For Lily")).toContainText("You have a gift")
  await expect(
    listRows(bens).filter({ hasText: "You have a gift" })
  ).toHaveCount(1)

  const lilys = await visit(lily, `/join/${code}`)
  await tick(lilys, "I am Lily").click()
  await button(lilys, "Join").click()
  await expect(listRows(lilys)).toHaveCount(1)
  expect(await lily.outcome("GET", `/lists/${kept.list.id}`)).toBe(
    "404 not_found"
  )
})

test("a giver who is made co-owner goes blind at once, and leaves for good", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, item } = await family(server)
  await clara.post(`/items/${item.id}/claims`)
  const bens = await visit(ben, `/list/${list.id}`)
  await expect(row(bens, "Mug")).toContainText("Reserved by Clara")

  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "Share").click()
  await button(page, "More for Ben").click()
  await choose(page, "Make co-owner")
  await expect(dialog(page)).toContainText("This is final")
  await choose(page, "Make co-owner")
  await expect(member(page, "Ben")).toContainText("Owner")

  await expect(text(bens, "hidden from every owner")).toBeVisible()
  await expect(row(bens, "Mug")).not.toContainText(/Reserved|Free/)
  await button(bens, "List menu").click()
  await expect(button(bens, "Delete list")).toHaveCount(0)
  await choose(bens, "Leave list")
  await expect(dialog(bens)).toContainText("This is final")
  await choose(bens, "Leave list")
  await expect(heading(bens, "No lists yet")).toBeVisible()
})

test("unsharing, removing, leaving and deleting each warn, and then do as they said", async ({
  server,
  visit,
}) => {
  const [maria, sam, otherSam, ben] = await signUpAll(
    server,
    "Maria",
    "Sam",
    "Sam",
    "Ben"
  )
  const { list } = await shareList(maria, [], [{ title: "Mug" }])
  const group = await startGroup(maria, [sam, otherSam, ben], [[maria, list]])
  const hasList = async (person) => (await person.get("/lists")).length === 1

  const page = await visit(maria, `/list/${list.id}`)
  await button(page, "List menu").click()
  await choose(page, "Edit list")
  await tick(page, "The Millers").click()
  await expect(dialog(page)).toContainText("only through the group lose it")
  await choose(page, "Stop sharing")
  expect(await hasList(ben)).toBe(true)
  await button(page, "Save").click()
  await expect.poll(() => hasList(ben)).toBe(false)

  await page.goto(`/group/${group.id}`)
  await text(page, "Add a list").click()
  await choose(page, "Birthday, for Maria")
  await expect(listRows(page)).toHaveCount(1)
  await page
    .getByRole("button", { name: /^Remove Sam \(/ })
    .last()
    .click()
  await expect(dialog(page)).toContainText(
    /Remove Sam \(.+\)\?They lose the lists/
  )
  await choose(page, "Remove")
  await expect(button(page, "Remove Sam")).toBeVisible()
  expect([await hasList(sam), await hasList(otherSam)]).toEqual([true, false])

  const bens = await visit(ben)
  await text(bens, "The Millers").click()
  await button(bens, "Group menu").click()
  await choose(bens, "Leave group")
  await expect(dialog(bens)).toContainText("your reservations and purchases")
  await choose(bens, "Leave group")
  await expect(heading(bens, "No lists yet")).toBeVisible()

  await button(page, "Group menu").click()
  await choose(page, "Delete group")
  await expect(dialog(page)).toContainText("Everyone keeps the lists")
  await choose(page, "Delete group")
  await expect(heading(page, "My lists")).toBeVisible()
  await expect(text(page, /group|Millers/i)).toHaveCount(0)
  expect(await hasList(sam)).toBe(true)
})

test("a list whose sharing got no answer says that it was saved, and is made once", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const group = await startGroup(anna, [])
  const page = await visit(anna, `/group/${group.id}`)
  await text(page, "Add a list").click()
  await expect(tick(page, "The Millers")).toBeChecked()
  await field(page, "Title").fill("Cristmas")
  await loseNextReply(page, "PUT", "/groups/*")
  await button(page, "Save").click()
  await expect(text(page, "The list was saved")).toBeVisible()

  await backOnline(page)
  await field(page, "Title").fill("Christmas")
  await doubleTap(button(page, "Save"))
  await expect(heading(page, "No wishes yet")).toBeVisible()
  expect(await anna.get("/lists")).toMatchObject([{ title: "Christmas" }])
  expect((await anna.get(`/groups/${group.id}`)).lists).toHaveLength(1)
})
