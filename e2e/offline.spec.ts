import { once } from "node:events"
import net from "node:net"
import {
  button,
  expect,
  family,
  heading,
  openRow,
  row,
  shareList,
  stored,
  test,
  text,
  toast,
} from "./support/fixtures"

/** Stands between browser and server, so that the server can go away while the network stays. */
async function switchableLine(server) {
  const open = new Set()
  let isUp = true
  const line = net.createServer((client) => {
    if (!isUp) return client.destroy()
    const upstream = net.connect(new URL(server.url).port, "127.0.0.1")
    for (const end of [client, upstream]) open.add(end.on("error", () => {}))
    client.pipe(upstream).pipe(client)
  })
  await once(line.listen(0, "127.0.0.1").unref(), "listening")
  return {
    origin: `http://127.0.0.1:${line.address().port}`,
    set(state) {
      isUp = state === "up"
      for (const end of open) end.destroy()
    },
  }
}

test("after a restart with the server unreachable, cached lists open, and then catch up", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, item } = await family(server)
  const other = await shareList(anna, [ben], [{ title: "Kite" }], {
    title: "Other list",
  })
  const line = await switchableLine(server)
  const page = await visit(ben, "/", { origin: line.origin })
  for (const [title, wish] of [
    ["Other list", "Kite"],
    [/^Birthday$/, "Mug"],
  ]) {
    await text(page, title).click()
    await expect(row(page, wish)).toBeVisible()
    await button(page, "Back").click()
  }
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await expect.poll(() => stored(page)).toMatch(/Kite.*Mug/)

  line.set("down")
  await page.goto(`/list/${list.id}`)
  await expect(row(page, "Mug")).toContainText("Free")
  await expect(page.getByRole("status")).toContainText("Offline. Last updated")
  await button(page, "Reserve Mug").click()
  await expect(toast(page, "You’re offline")).toBeVisible()
  await openRow(page, "Mug")
  await expect(heading(page, "Mug")).toBeVisible()
  await page.waitForTimeout(1500)
  await page.reload()
  await expect(row(page, "Mug")).toBeVisible()

  await clara.post(`/items/${item.id}/claims`)
  await anna.delete(`/lists/${other.list.id}/members/${ben.id}`)
  line.set("up")
  await expect(row(page, "Mug")).toContainText("Reserved by Clara", {
    timeout: 20_000,
  })
  await expect.poll(() => stored(page)).not.toMatch(/Kite|Other list/)

  const kept = await page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(
      ({ url }) => url
    )
  )
  expect(kept.filter((url) => !/\.(js|html|ttf|png|ico)\b/.test(url))).toEqual(
    []
  )
})

test("a dropped socket comes back and refetches what it missed", async ({
  server,
  visit,
}) => {
  const { ben, clara, list, item } = await family(server)
  const page = await visit(ben, `/list/${list.id}`)
  await expect.poll(() => server.hub.byScope.has(list.id)).toBe(true)
  server.hub.restartAll()
  await clara.post(`/items/${item.id}/claims`)
  await expect(row(page, "Mug")).toContainText("Reserved by Clara")
})

test("a member who is removed loses the list on screen and on disk", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`)
  await openRow(page, "Mug")
  await expect.poll(() => stored(page)).toContain("Mug")
  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  await expect(heading(page, "Not available")).toBeVisible()
  await expect.poll(() => stored(page)).not.toContain("Mug")
})
