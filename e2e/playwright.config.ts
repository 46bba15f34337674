import { defineConfig } from "@playwright/test"
import { findChromium } from "../scripts/programs.mjs"

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
  },
  projects: [
    { name: "browser", testIgnore: ["package.spec.ts", "webkit.spec.ts"] },
    // Needs Debian's webkit2gtk-driver, xvfb and xauth, so `npm test` leaves it to CI.
    { name: "webkit", testMatch: "webkit.spec.ts" },
    // Builds the app once more, so `npm test` leaves it to CI.
    { name: "package", testMatch: "package.spec.ts", timeout: 1_200_000 },
  ],
})
