import { execFileSync } from "node:child_process"
import path from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"
import { expect, test } from "@playwright/test"
import { clientFor, family } from "../backend/src/__tests__/support/client"
import { HEIC } from "../backend/src/__tests__/support/photos"
import {
  cleanUp,
  runCommand,
  scratchFolder,
  spawnServer,
} from "../backend/src/__tests__/support/process"

const ROOT = fileURLToPath(new URL("..", import.meta.url))
const npm = (cwd, ...args) =>
  execFileSync("npm", args, {
    cwd,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "pipe"],
  })

const SOURCES = {
  "an npm pack tarball": (folder) =>
    path.join(
      folder,
      npm(ROOT, "pack", "--pack-destination", folder).trim().split("\n").at(-1)
    ),
  "a git URL": () => `git+${pathToFileURL(ROOT)}`,
}

test.afterAll(cleanUp)

test("stopping `npm start` frees the data folder for the next start", async () => {
  const env = { DATA_DIR: scratchFolder() }
  const program = ["npm", "--prefix", ROOT, "start"]
  const first = await spawnServer(env, { program })
  const { anna } = await family(first)
  await first.stop()
  const second = await spawnServer(env, { program })
  expect(await clientFor(second.url, anna.token).get("/lists")).toHaveLength(1)
  await second.stop()
})

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command serves the API and the web app`, async ({
    page,
  }) => {
    const folder = scratchFolder()
    npm(folder, "init", "--yes")
    npm(folder, "install", source(folder))
    const program = [path.join(folder, "node_modules/.bin/group-gift-wishlist")]
    expect((await runCommand(["--help"], {}, program)).stdout).toContain(
      "Usage: group-gift-wishlist"
    )

    const server = await spawnServer({}, { program })
    const { anna, item, code } = await family(server)
    expect(await anna.outcome("PUT", `/items/${item.id}/image`, HEIC)).toBe(
      "200"
    )
    await page.goto(`${server.url}/join/${code}`)
    await expect(
      page.getByRole("heading", { name: "Anna invited you" })
    ).toBeVisible()
  })
}
