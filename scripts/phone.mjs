import path from "node:path"
import { ROOT, run } from "./run.mjs"

run(["expo", "start", ...process.argv.slice(2)], {
  cwd: path.join(ROOT, "frontend"),
  env: { APP_VARIANT: "development" },
})
