import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { exclusionsSchema, LIMITS } from "@wishlist/contract"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { family, startExchange } from "../../__tests__/support/client"
import { picture } from "../../__tests__/support/photos"
import {
  cleanUp,
  scratchFolder,
  spawnServer,
} from "../../__tests__/support/process"
import { withEmptyDatabase } from "../../__tests__/support/server"
import { ROUTES } from "../routes"

let server, anna, ben, list, item, exchange

beforeAll(async () => {
  server = await spawnServer({
    DATA_DIR: withEmptyDatabase(scratchFolder()),
    NODE_OPTIONS: "--max-old-space-size=192",
  })
  ;({ anna, ben, list, item } = await family(server))
  exchange = await startExchange(anna, [ben])
})
afterAll(cleanUp)

const filled = (bytes, entry) =>
  `[${`${entry},`.repeat(bytes / (entry.length + 1) - 1)}${entry}]`
const BOMBS = {
  "nested lists": (bytes) => "[".repeat(bytes / 2) + "]".repeat(bytes / 2),
  "empty objects": (bytes) => filled(bytes, "{}"),
  "nests of small depth": (bytes) => filled(bytes, "[[[[]]]]"),
  "different keys": (bytes) =>
    `[{${Array.from({ length: bytes / 12 }, (_, n) => `"${n}":0`)}}]`,
  "one long text": (bytes) => `[{"title":"${"あ ".repeat(bytes / 4)}"}]`,
  "many long texts": (bytes) =>
    filled(bytes, `{"title":"${"a ".repeat(60_000)}"}`),
  "as many wrong entries as may be sent": () =>
    filled(3 * LIMITS.exclusions, "{}"),
}

describe.each(
  ROUTES.filter(({ bodyLimit, consumes }) => bodyLimit && !consumes)
)("$method $url, in a heap of 192 MB", ({ method, url, bodyLimit }) => {
  test.each(Object.keys(BOMBS))("refuses %s", async (kind) => {
    const path = url.replace(
      ":id",
      url.startsWith("/lists") ? list.id : exchange.id
    )
    const body = BOMBS[kind](bodyLimit - 1024)
    const outcomes = [1, 2, 3].map(() => anna.outcome(method, path, body))
    expect(await Promise.all(outcomes)).toEqual(
      Array(3).fill("400 invalid_input")
    )
  })
})

test("checking a long list stops at its first wrong entry", () => {
  expect(
    exclusionsSchema.safeParse(Array(1000).fill(0)).error.issues
  ).toHaveLength(1)
})

test("the largest real bodies are read in that heap", async () => {
  const pair = () => ({ giverId: randomUUID(), receiverId: randomUUID() })
  expect(
    await anna.outcome(
      "PUT",
      `${exchange.path}/exclusions`,
      Array.from({ length: LIMITS.exclusions }, pair)
    )
  ).toBe("400 not_a_member")
  const wish = {
    title: '"[{,\\'.repeat(LIMITS.itemTitle / 5),
    note: "🎁".repeat(LIMITS.note),
    url: "https://shop.example/".padEnd(LIMITS.url, "a"),
  }
  const { id } = await anna.post("/lists", { title: "Long", occasion: "other" })
  expect(
    await anna.post(`/lists/${id}/items`, Array(1000).fill(wish))
  ).toHaveLength(1000)
})

// Images are decoded outside the heap, and only Linux tells a process's peak.
describe.runIf(process.platform === "linux")("photos", () => {
  const upload = (bytes) =>
    anna.outcome("PUT", `/items/${item.id}/image`, bytes)
  const png = { progressive: true, compressionLevel: 1 }

  async function megabytesFor(work) {
    const peak = () =>
      /VmHWM:\s*(\d+)/.exec(
        fs.readFileSync(`/proc/${server.pid}/status`, "utf8")
      )[1] / 1024
    await upload(await picture().png().toBuffer())
    fs.writeFileSync(`/proc/${server.pid}/clear_refs`, "5")
    const before = peak()
    await work()
    return peak() - before
  }

  test("four of 52 megapixels at once take the memory of one", async () => {
    const huge = await picture(7200, 7200).png(png).toBuffer()
    const used = await megabytesFor(async () =>
      expect(await Promise.all([huge, huge, huge, huge].map(upload))).toEqual(
        Array(4).fill("200")
      )
    )
    expect(used).toBeLessThan(500)
  })

  test("one that would take more is refused unread", async () => {
    const costly = [
      await picture(200_000, 10).png().toBuffer(),
      await picture(6400, 6400).toColourspace("rgb16").png(png).toBuffer(),
    ]
    const used = await megabytesFor(async () => {
      for (const bytes of costly)
        expect(await upload(bytes)).toBe("413 too_large")
    })
    expect(used).toBeLessThan(100)
  })
})
