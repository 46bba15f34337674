import axe from "axe-core"
import { expect, family, rows, test } from "./support/fixtures"
import { tour } from "./support/tour"

test.describe.configure({ timeout: 300_000 })

function smallTargets() {
  const layer =
    [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document
  return [
    ...layer.querySelectorAll(
      "button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]"
    ),
  ]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter(
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44
    )
    .map((control) => control.ariaLabel ?? control.textContent)
}

/** Doubles every text, as a phone's largest setting does, and returns what no longer shows whole. */
async function textLostAtDoubleSize() {
  const texts = [
    ...document.querySelectorAll("#root *, [aria-modal=true] *"),
  ].filter(
    (node) =>
      node.checkVisibility({ visibilityProperty: true }) &&
      !node.closest("[aria-hidden=true]") &&
      [...node.childNodes].some(
        (child) => child.nodeType === Node.TEXT_NODE && child.data.trim()
      )
  )
  const sizes = texts
    .map((node) => getComputedStyle(node))
    .map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }))
  const before = texts.map((node) => node.style.cssText)
  texts.forEach((node, index) => {
    for (const [name, size] of Object.entries(sizes[index]))
      node.style[name] = `${2 * parseFloat(size)}px`
  })

  // Rows that are placed by measurement need a moment to move.
  await new Promise((resolve) => setTimeout(resolve, 500))

  function isCut(node) {
    // A field scrolls its own text.
    if (node instanceof HTMLTextAreaElement) return false
    const box = node.getBoundingClientRect()
    if (
      node.scrollWidth > node.clientWidth + 1 ||
      node.scrollHeight > node.clientHeight + 4
    )
      return true
    if (box.left < 0 || box.right > innerWidth + 1) return true
    for (
      let parent = node.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const { overflowY, position } = getComputedStyle(parent)
      if (/auto|scroll/.test(overflowY)) return parent.clientHeight < 100
      if (position === "fixed") return box.bottom > innerHeight
      // A badge is meant to stand out of its icon.
      if (
        parent === node.parentElement &&
        getComputedStyle(node).position === "absolute"
      )
        continue
      if (box.bottom > parent.getBoundingClientRect().bottom + 1) return true
    }
    return false
  }
  const lost = texts.filter(isCut).map((node) => node.textContent)
  window.restoreText = () =>
    texts.forEach((node, index) => (node.style.cssText = before[index]))
  return lost
}

// SCREENSHOTS names a folder that gets a picture of every screen.
async function capture(page, name) {
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` })
}

for (const colorScheme of ["light", "dark"]) {
  test(`every screen passes axe and has 44 dp targets, in ${colorScheme}`, async ({
    server,
    visit,
  }) => {
    await tour(server, visit, { colorScheme }, async (page, name) => {
      await page.evaluate(() =>
        Promise.allSettled(
          document.getAnimations().map(({ finished }) => finished)
        )
      )
      await capture(page, `${colorScheme}-${name}`)
      await page.evaluate(axe.source)
      const { violations } = await page.evaluate(() => window.axe.run())
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
      )
      expect.soft(found, name).toEqual([])
      expect.soft(await page.evaluate(smallTargets), name).toEqual([])
    })
  })
}

test("text at 200% loses nothing on any screen", async ({ server, visit }) => {
  await tour(server, visit, {}, async (page, name) => {
    expect.soft(await page.evaluate(textLostAtDoubleSize), name).toEqual([])
    await capture(page, `large-${name}`)
    await page.evaluate(() => window.restoreText())
  })
})

test("a giver sees at least 7 wishes with price and state at once", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(
    server,
    Array(12).fill({
      title: "Merino hiking socks",
      price: "22",
      currency: "EUR",
    })
  )
  const seventh = rows(await visit(ben, `/list/${list.id}`)).nth(6)
  await expect(seventh).toBeInViewport({ ratio: 1 })
  await expect(seventh).toContainText(/€22\.00.*Free/)
})

test("a wide window gets a centred column", async ({ server, visit }) => {
  const { ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`, {
    viewport: { width: 1400, height: 900 },
  })
  const { x, width } = await rows(page).boundingBox()
  expect(width).toBeLessThanOrEqual(640)
  expect(x + width / 2).toBeCloseTo(700, 0)
})
