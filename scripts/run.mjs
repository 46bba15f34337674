import { spawnSync } from "node:child_process"
import path from "node:path"
import { fileURLToPath } from "node:url"

export const ROOT = fileURLToPath(new URL("..", import.meta.url))

// When npm installs from git it passes on its own options, such as --global, which npx would obey.
const INSTALL_OPTIONS =
  /^npm_config_(global|prefix|global_prefix|local_prefix|location|omit|dry_run|json)$/i

/**
 * Runs a program of the workspace or of the system, and exits if it fails.
 * @param {string[]} command
 * @param {import("node:child_process").SpawnSyncOptions} [options]
 */
export function run([program = "", ...args], options = {}) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !INSTALL_OPTIONS.test(name)
  )
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    stdio: "inherit",
    shell: process.platform === "win32",
    ...options,
    env: {
      ...Object.fromEntries(inherited),
      PATH: [path.join(ROOT, "node_modules/.bin"), process.env.PATH].join(
        path.delimiter
      ),
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...options.env,
    },
  })
  if (status === 0) return
  console.error(
    `Failed: ${[program, ...args].join(" ")}${error ? ` (${error.message})` : ""}`
  )
  process.exit(status ?? 1)
}
