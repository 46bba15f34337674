import {
  button,
  choose,
  expect,
  family,
  heading,
  row,
  test,
} from "./support/fixtures"

const SMALL = { viewport: { width: 375, height: 667 } }

/** A finger does not wait for the page, so neither does the second tap. */
async function doubleTap(control, { gap, slowdown }) {
  const page = control.page()
  await control.tap({ trial: true })
  const { x, y, width, height } = await control.boundingBox()
  const chrome = await page.context().newCDPSession(page)
  await chrome.send("Emulation.setCPUThrottlingRate", { rate: slowdown })
  const tap = (slip) =>
    ["touchStart", "touchEnd"].map((type) =>
      chrome.send("Input.dispatchTouchEvent", {
        type,
        touchPoints:
          type === "touchEnd"
            ? []
            : [{ x: x + width / 2 + slip, y: y + height / 2 + slip }],
      })
    )
  const first = tap(0)
  await new Promise((resolve) => setTimeout(resolve, gap))
  await Promise.all([...first, ...tap(5)])
  await chrome.send("Emulation.setCPUThrottlingRate", { rate: 1 })
}

for (const pace of [
  { gap: 120, slowdown: 1 },
  { gap: 250, slowdown: 1 },
  { gap: 120, slowdown: 6 },
  { gap: 250, slowdown: 6 },
]) {
  test(`taps ${pace.gap} ms apart, with the CPU slowed ${pace.slowdown} times, are one press`, async ({
    server,
    visit,
  }) => {
    const { anna, list } = await family(server)
    const page = await visit(anna, `/list/${list.id}`, SMALL)
    const sheet = page.getByRole("dialog")
    async function onlyAsks(control, question) {
      await doubleTap(control, pace)
      await expect(heading(sheet, question)).toBeVisible()
      await choose(page, "Cancel")
    }

    await button(page, "More for Mug").click()
    await onlyAsks(button(sheet, "Delete"), "Delete this wish?")
    await button(page, "List menu").click()
    await onlyAsks(button(sheet, "Delete list"), "Delete this list?")

    await row(page, "Mug").getByRole("button").first().click()
    await onlyAsks(button(page, "Delete"), "Delete this wish?")
    await doubleTap(button(page, "Back"), pace)
    await expect(row(page, "Mug")).toBeVisible()

    await page.goto("/my/settings")
    await onlyAsks(button(page, "Delete account"), "Delete your account?")
    expect((await anna.get(`/lists/${list.id}`)).items).toHaveLength(1)
  })
}
