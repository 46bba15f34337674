import path from "node:path"
import { ROOT, run } from "./run.mjs"

run(["expo", "start", ...process.argv.slice(2)], {
  cwd: path.join(ROOT, "frontend"),
  env: {
    APP_VARIANT: "development",
    // Offline, Expo is signed out, and Expo Go on an iPhone refuses the project.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE,
  },
})
