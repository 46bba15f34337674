import {
  mailRoundAfter,
  startMailServer,
} from "../backend/src/__tests__/support/mail"
import { listRow, tick } from "./support/families"
import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  row,
  rows,
  signUpAll,
  startWebServer,
  tab,
  test,
  text,
} from "./support/fixtures"

const YEAR = new Date().getFullYear() + 1
const PASTED = `- Blue mug €12 https://shop.example/mug
- Wool scarf €30
- Kite €18
- Desk lamp €45`

test("a list lives one year, with nothing bought twice, retyped or joined again", async ({
  visit,
}) => {
  test.slow()
  const smtp = await startMailServer()
  const server = await startWebServer(smtp.env)
  try {
    const [anna, ben, clara] = await signUpAll(
      { ...server, codeFor: smtp.codeFor },
      "Anna",
      "Ben",
      "Clara"
    )
    const open = (person, path) => visit(person, path, { origin: server.url })

    const annas = await open(anna, "/")
    await test.step("Anna pastes her wishes", async () => {
      await button(annas, "Create your first list").click()
      await field(annas, "Title").fill("Christmas")
      await annas.getByRole("radio", { name: "Holiday" }).click()
      await annas.getByLabel("Event date").fill(`${YEAR}-12-25`)
      await button(annas, "Save").click()
      await button(annas, "Paste many wishes").click()
      await field(annas, "Your list").fill(PASTED)
      await button(annas, "Add 4 wishes").click()
      await expect(rows(annas)).toHaveCount(4)
      await expect(button(annas, "Next occasion")).toHaveCount(0)
    })

    await button(annas, "Share").click()
    await button(annas, "Copy link").click()
    const link = await text(annas, "/join/").innerText()
    await button(annas, "Back").click()
    const [bens, claras] = [await open(ben, link), await open(clara, link)]
    const [{ id }] = await anna.get("/lists")

    await test.step("Ben and Clara reserve and buy", async () => {
      for (const page of [bens, claras]) await button(page, "Join").click()
      await button(bens, "Reserve Blue mug").click()
      await button(claras, "Reserve Wool scarf").click()
      await clara.post("/items", { listId: id, title: "Tea", reserve: true })
      for (const gift of ["Kite", "Tea"]) {
        await button(claras, `More for ${gift}`).click()
        await choose(claras, "Mark purchased")
        await expect(row(bens, gift)).toContainText("Purchased")
      }
      await button(bens, "Back").click()
      await tab(bens, "To buy").click()
      await bens.getByRole("checkbox", { name: "Blue mug" }).click()
      await expect(row(claras, "Blue mug")).toContainText("Purchased")
    })

    await test.step("Clara hears by mail that her gift changed", async () => {
      await button(annas, "More for Wool scarf").click()
      await choose(annas, "Edit")
      await field(annas, "Note").fill("Green, please")
      await button(annas, "Save").click()
      await expect(rows(annas)).toHaveCount(4)
      smtp.mails.length = 0
      await mailRoundAfter(server, "1 hour")
      expect(smtp.mails.map(({ to }) => to)).not.toContain(anna.email)
      const mail = smtp.mails.find(({ to }) => to === clara.email)
      expect(mail.subject + mail.text).not.toMatch(/scarf|Anna|Christmas/)
      await claras.goto(/http\S+\/my\/inbox/.exec(mail.text)[0])
      await expect(
        text(claras, "The note of “Wool scarf” was changed")
      ).toBeVisible()
    })

    await test.step("after Christmas, Anna ticks what arrived", async () => {
      await annas.clock.setSystemTime(`${YEAR}-12-27T10:00Z`)
      await annas.reload()
      await button(annas, "Next occasion").click()
      await expect(annas.getByLabel("Event date")).toHaveValue(
        `${YEAR + 1}-12-25`
      )
      await field(annas, "Title").fill("Birthday")
      await annas.getByRole("radio", { name: "Birthday" }).click()
      await annas.getByLabel("Event date").fill(`${YEAR + 1}-06-01`)
      await tick(annas, "Blue mug").click()
      await button(annas, "Start next occasion").click()
      await expect(rows(annas)).toContainText([
        "Wool scarf",
        "Kite",
        "Desk lamp",
      ])
      await expect(button(annas, "Received (1)")).toBeVisible()
      await expect(button(annas, "Next occasion")).toHaveCount(0)
    })

    await test.step("the same link leads to the next occasion", async () => {
      await expect(heading(bens, "Nothing to buy")).toBeVisible()
      await tab(bens, "Inbox").click()
      await expect(text(bens, "“Blue mug” has arrived")).toBeVisible()
      await tab(bens, "Lists").click()
      await expect(listRow(bens, "Birthday")).not.toContainText(
        "You have a gift"
      )
      await bens.goto(link)
      await expect(row(bens, "Kite")).toContainText("Purchased")
      await expect(row(bens, "Wool scarf")).toContainText(
        "May already be bought"
      )
      await expect(rows(bens)).toHaveCount(3)
      await button(bens, "Received (1)").click()
      await button(bens, "Past suggestions (1)").click()
      await expect(rows(bens)).toHaveCount(5)
      await expect(bens.getByRole("button", { name: /^Reserve / })).toHaveCount(
        2
      )
    })

    await test.step("the kite comes late", async () => {
      await button(annas, "More for Kite").click()
      await choose(annas, "Mark received")
      await expect(button(bens, "Received (2)")).toBeVisible()
    })
  } finally {
    await server.close()
    await smtp.close()
  }
})

test("Received, its undo and Next occasion read the same whatever givers did", async ({
  server,
  visit,
}) => {
  async function whatAnnaReads(giversAct) {
    const { anna, ben, list, items } = await family(server, [
      { title: "Mug" },
      { title: "Kite" },
    ])
    await anna.patch(`/lists/${list.id}`, { eventDate: "2020-03-14" })
    if (giversAct) {
      await ben.post(`/items/${items[0].id}/claims`, { status: "purchased" })
      await ben.post(`/items/${items[1].id}/claims`)
      await ben.post("/items", { listId: list.id, title: "Scarf" })
    }
    const page = await visit(anna, `/list/${list.id}`)
    const read = []
    async function after(action, landmark) {
      await action
      await expect(landmark).toBeVisible()
      read.push(await page.getByRole("main").last().ariaSnapshot())
    }
    await button(page, "More for Mug").click()
    await after(choose(page, "Mark received"), button(page, "Received (1)"))
    await after(button(page, "Received (1)").click(), row(page, "Mug"))
    await button(page, "More for Mug").click()
    await choose(page, "Undo received")
    await expect(rows(page)).toContainText(["Mug", "Kite"])
    await after(button(page, "Next occasion").click(), tick(page, "Kite"))
    await tick(page, "Kite").click()
    await after(
      button(page, "Start next occasion").click(),
      button(page, "Received (1)")
    )
    return read
  }
  expect(await whatAnnaReads(true)).toEqual(await whatAnnaReads(false))
})
