import path from "node:path"
import { findChromium, findPostgres } from "./programs.mjs"
import { ROOT, run } from "./run.mjs"

const skipped = [
  ...(findPostgres()
    ? []
    : ["the tests on a PostgreSQL server, since initdb was not found"]),
  ...(findChromium()
    ? []
    : [
        "the browser tests, since Chromium was not found on PATH or in CHROMIUM",
      ]),
]
if (process.env.CI && skipped.length > 0) {
  console.error(`CI may not skip ${skipped.join(", or ")}.`)
  process.exit(1)
}

run(["vitest", "run", ...(findPostgres() ? [] : ["--project", "embedded"])], {
  cwd: path.join(ROOT, "backend"),
  env: { TEST_THE_BUILD: "1" },
})
run(["jest"], { cwd: path.join(ROOT, "frontend") })
if (findChromium())
  run(["playwright", "test", "--project", "browser"], {
    cwd: path.join(ROOT, "e2e"),
  })

for (const what of skipped) console.log(`Skipped ${what}.`)
