import { createHash } from "node:crypto"
import fs from "node:fs"
import path from "node:path"
import { ROOT, run } from "./run.mjs"

// Installs and builds, skipping each step whose inputs are unchanged. It is plain
// JavaScript because it runs before anything is installed.

const PNPM = "pnpm@12.31.0"
const NOT_INPUTS = new Set([
  "node_modules",
  "__tests__",
  ".expo",
  "android",
  "ios",
  "dist",
])

const STEPS = [
  {
    title: "Installing packages",
    stamp: "node_modules/.installed",
    inputs: ["pnpm-lock.yaml", "pnpm-workspace.yaml"],
    command: [
      "npx",
      "-y",
      PNPM,
      "install",
      "--frozen-lockfile",
      "--config.confirm-modules-purge=false",
    ],
  },
  {
    title: "Building the server",
    stamp: "dist/server/.built",
    inputs: ["pnpm-lock.yaml", "contract", "backend"],
    command: ["tsx", "backend/scripts/build.ts"],
  },
  {
    title: "Building the web app",
    stamp: "dist/web/.built",
    inputs: ["pnpm-lock.yaml", "contract", "frontend"],
    command: ["tsx", "frontend/scripts/build-web.ts"],
  },
]

/**
 * @param {string} relative
 * @returns {string[]}
 */
function filesIn(relative) {
  const full = path.join(ROOT, relative)
  if (!fs.statSync(full).isDirectory()) return [relative]
  const names = fs.readdirSync(full).filter((name) => !NOT_INPUTS.has(name))
  return names.sort().flatMap((name) => filesIn(`${relative}/${name}`))
}

/**
 * @param {string[]} inputs
 * @returns {string}
 */
function fingerprint(inputs) {
  const hash = createHash("sha256")
  for (const file of inputs.flatMap(filesIn))
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)))
  return hash.digest("hex")
}

// npm runs this as `prepare` when it packs or installs from git. So does the pnpm that it starts.
const isInsidePnpm =
  process.env.npm_lifecycle_event === "prepare" &&
  process.env.npm_config_user_agent?.startsWith("pnpm")

for (const { title, stamp, inputs, command } of isInsidePnpm ? [] : STEPS) {
  const stampPath = path.join(ROOT, stamp)
  const current = fingerprint(inputs)
  if (
    fs.existsSync(stampPath) &&
    fs.readFileSync(stampPath, "utf8") === current
  )
    continue
  console.error(`${title}...`)
  // To stderr, since `npm pack` prints the tarball's name on stdout.
  run(command, { stdio: ["ignore", 2, 2] })
  fs.writeFileSync(stampPath, current)
}
