import { button, expect, family, signUp, test, toast } from "./support/fixtures"

test("a switch moves at once, and back if the server refuses", async ({
  server,
  visit,
}) => {
  const ben = await signUp(server, "Ben")
  const page = await visit(ben, "/my/settings")
  const chat = page.getByRole("switch", { name: "Comments and chat" })
  await expect(chat).toBeChecked()

  const held = new Promise((hold) => page.route("**/me", hold, { times: 1 }))
  await chat.click()
  await expect(chat).not.toBeChecked()
  await (
    await held
  ).fulfill({
    status: 429,
    json: { code: "rate_limited", message: "Slow down" },
  })
  await expect(toast(page, "Slow down")).toBeVisible()
  await expect(chat).toBeChecked()

  await chat.click()
  await expect
    .poll(async () => (await ben.get("/me")).notifications.conversations)
    .toBe(false)
  await expect(chat).not.toBeChecked()
})

test("deleting an account names the joint lists that pass on", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server)
  await anna.patch(`/lists/${list.id}/members/${ben.id}`, { role: "owner" })
  const page = await visit(anna, "/my/settings")
  await button(page, "Delete account").click()
  await expect(page.getByRole("dialog")).toContainText(
    "“Birthday” passes to Ben."
  )
})
