import { execFileSync } from "node:child_process"
import fs from "node:fs/promises"
import path from "node:path"
import { promisify } from "node:util"
import zlib from "node:zlib"
import { INVITE_PAGES, PAGE_ROOTS } from "@wishlist/contract"
import { generateSW } from "workbox-build"
import { writeFirstPages } from "./web/first-page"
import { brokenImportRules } from "./web/import-rules"
import { FRONTEND, OUTPUT } from "./web/sources"

function exportApp(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--platform",
      "web",
      "--output-dir",
      OUTPUT,
    ],
    {
      cwd: FRONTEND,
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
        EXPO_UNSTABLE_TREE_SHAKING: "1",
      },
    }
  )
}

/** The worker keeps the app's shell. It has no rule for API replies or an invite's page, so it never stores one. */
async function writeServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,ttf,png,ico}"],
    // By default it would pass over the fonts, whose paths hold "node_modules".
    globIgnores: [...Object.values(INVITE_PAGES), "icons/*"],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    swDest: path.join(OUTPUT, "sw.js"),
    maximumFileSizeToCacheInBytes: 8e6,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [
      new RegExp(`^/(${PAGE_ROOTS.join("|")})?(/|\\?|$)`),
    ],
    importScripts: ["/notification-taps.js"],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  })
}

async function compress(file: string): Promise<void> {
  const bytes = await fs.readFile(file)
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes))
  // Browsers ask for Brotli only on https and localhost.
  await fs.writeFile(
    `${file}.gz`,
    await promisify(zlib.gzip)(bytes, { level: 9 })
  )
}

async function buildWeb(): Promise<void> {
  const faults = await brokenImportRules()
  if (faults.length > 0) throw new Error(faults.join("\n"))
  exportApp()
  await writeFirstPages()
  await writeServiceWorker()
  const files = await fs.readdir(OUTPUT, { recursive: true })
  await Promise.all(
    files
      .filter((file) => /\.(js|ttf|html)$/.test(file))
      .map((file) => compress(path.join(OUTPUT, file)))
  )
}

void buildWeb()
