import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  openRow,
  row,
  signUp,
  test,
  text,
  toast,
} from "./support/fixtures"

const BERLIN = { locale: "de-DE", timezoneId: "Europe/Berlin" }

test("a list is made, keeps its date in every time zone, and is deleted", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const page = await visit(anna, "/", BERLIN)
  await button(page, "Create your first list").click()
  await field(page, "Title").fill("Christmas")
  await page.getByRole("radio", { name: "Holiday" }).click()
  await page.getByLabel("Event date").fill("2030-12-25")
  await button(page, "Save").click()
  await expect(text(page, /Holiday · 25\. Dez\. 2030/)).toBeVisible()

  const far = await visit(anna, new URL(page.url()).pathname, {
    locale: "en-US",
    timezoneId: "Pacific/Honolulu",
  })
  await button(far, "List menu").click()
  await choose(far, "Edit list")
  await field(far, "Title").fill("Yule")
  await button(far, "Save").click()
  await expect(text(far, "Dec 25, 2030")).toBeVisible()
  await expect(heading(page, "Yule")).toBeVisible()
  expect(await anna.get("/lists")).toMatchObject([{ eventDate: "2030-12-25" }])

  await button(far, "List menu").click()
  await choose(far, "Edit list")
  await field(far, "Title").fill("Unsaved")
  await button(far, "Delete list").click()
  await choose(far, "Delete list")
  await expect(heading(far, "No lists yet")).toBeVisible()
  await expect(heading(page, "Not available")).toBeVisible()
})

test("a date is cleared by a button, and by the Reset of iOS's picker", async ({
  server,
  visit,
}) => {
  const { anna, list } = await family(server)
  const page = await visit(anna, `/list/${list.id}`)
  const date = page.getByLabel("Event date")
  // That Reset puts back the field's `value` attribute.
  const reset = () =>
    date.evaluate((input) => {
      Object.getOwnPropertyDescriptor(
        HTMLInputElement.prototype,
        "value"
      ).set.call(input, input.defaultValue)
      input.dispatchEvent(new Event("input", { bubbles: true }))
    })
  for (const clear of [() => button(page, "Clear the date").click(), reset]) {
    await anna.patch(`/lists/${list.id}`, { eventDate: "2030-12-25" })
    await expect(text(page, "25 Dec 2030")).toBeVisible()
    await button(page, "List menu").click()
    await choose(page, "Edit list")
    await expect(date).toHaveValue("2030-12-25")
    await clear()
    await expect(date).toHaveValue("")
    await button(page, "Save").click()
    await expect
      .poll(() => anna.get(`/lists/${list.id}`))
      .toMatchObject({ eventDate: null })
  }
})

test("an invite is made for a chosen time, copied and handed to the share menu", async ({
  server,
  visit,
}) => {
  const { anna, list, code } = await family(server)
  await anna.delete(`/invites/${code}`)
  const page = await visit(anna, `/list/${list.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
    prepare: (fresh) =>
      fresh.addInitScript(
        () => (navigator.share = async (data) => (window.shared = data.text))
      ),
  })
  await button(page, "Share").click()
  await text(page, "Choose how long it is valid").click()
  await choose(page, "180 days")
  await button(page, "Copy link").click()
  await expect(toast(page, "Link copied")).toBeVisible()
  await button(page, "Send invite").click()

  const [invite] = await anna.get(
    `/invites?targetType=list&targetId=${list.id}`
  )
  expect(Date.parse(invite.expiresAt) - Date.now()).toBeGreaterThan(
    179 * 86_400_000
  )
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    invite.url
  )

  const guest = await visit(await signUp(server, "Dora"))
  await button(guest, "I have an invite code").click()
  await field(guest, "Invite code").fill(
    await page.evaluate(() => window.shared)
  )
  await button(guest, "Continue").click()
  await button(guest, "Join").click()
  await expect(row(guest, "Mug")).toBeVisible()
  await expect(text(page, "Dora")).toBeVisible()
})

test("the owner's screens and questions are the same, claimed or not", async ({
  server,
  visit,
}) => {
  async function whatAnnaReads(giversAct) {
    const { anna, ben, list, item } = await family(server)
    if (giversAct) {
      await ben.post(`/items/${item.id}/claims`, { status: "purchased" })
      await ben.post(`/items/${item.id}/comments`, { body: "Got it" })
      await ben.post("/items", { listId: list.id, title: "Scarf" })
    }
    const page = await visit(anna)
    const read = []
    async function after(action, landmark) {
      await action
      await expect(landmark).toBeVisible()
      read.push(await page.locator("body").ariaSnapshot())
    }
    await after(null, text(page, "1 item"))
    await after(text(page, "1 item").click(), row(page, "Mug"))
    await after(openRow(page, "Mug"), heading(page, "Mug"))
    await after(
      button(page, "Delete").click(),
      heading(page, "Delete this wish?")
    )
    await after(choose(page, "Delete"), heading(page, "No wishes yet"))
    await button(page, "Share").click()
    await button(page, "Remove Ben").click()
    read.push(await page.getByRole("dialog").ariaSnapshot())
    await choose(page, "Remove")
    await expect(text(page, "Ben")).toHaveCount(0)
    return read
  }
  expect(await whatAnnaReads(true)).toEqual(await whatAnnaReads(false))
})
