import {
  button,
  choose,
  doubleTap,
  expect,
  family,
  heading,
  openRow,
  row,
  slowCpu,
  test,
} from "./support/fixtures"

const SMALL = { viewport: { width: 375, height: 667 } }

for (const [gapMs, slowdown] of [
  [120, 1],
  [250, 1],
  [180, 6],
]) {
  test(`taps ${gapMs} ms apart are one press, on a CPU slowed ${slowdown}×`, async ({
    server,
    visit,
  }) => {
    const { anna, list } = await family(server)
    const page = await visit(anna, `/list/${list.id}`, SMALL)
    const sheet = page.getByRole("dialog")
    async function onlyAsks(control, question) {
      await doubleTap(control, gapMs)
      await expect(heading(sheet, question)).toBeVisible()
      await choose(page, "Cancel")
    }

    await button(page, "More for Mug").click()
    await slowCpu(page, slowdown)
    await onlyAsks(button(sheet, "Delete"), "Delete this wish?")
    await button(page, "List menu").click()
    await onlyAsks(button(sheet, "Delete list"), "Delete this list?")

    await openRow(page, "Mug")
    await onlyAsks(button(page, "Delete"), "Delete this wish?")
    await doubleTap(button(page, "Back"), gapMs)
    await expect(row(page, "Mug")).toBeVisible()

    await button(page, "Back").click()
    await page.getByRole("tab", { name: "Settings" }).click()
    await onlyAsks(button(page, "Delete account"), "Delete your account?")
    expect((await anna.get(`/lists/${list.id}`)).items).toHaveLength(1)
  })
}
