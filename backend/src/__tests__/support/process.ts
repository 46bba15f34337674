import { spawn, type ChildProcess } from "node:child_process"
import { once } from "node:events"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { fileURLToPath } from "node:url"
import { until } from "./client"

const fromHere = (file) => fileURLToPath(new URL(file, import.meta.url))
const FROM_SOURCE = [
  process.execPath,
  "--import",
  "tsx",
  fromHere("../../main.ts"),
]
export const FROM_BUILD = [
  process.execPath,
  fromHere("../../../../dist/server/main.mjs"),
]
// The build starts seconds sooner. Whoever sets this has just made it.
const PROGRAM = process.env.TEST_THE_BUILD ? FROM_BUILD : FROM_SOURCE

const folders = []
const children = new Set<ChildProcess>()

/** Stops every process started here and removes every scratch folder. */
export async function cleanUp() {
  await Promise.all(
    [...children].map((child) => child.kill("SIGKILL") && once(child, "close"))
  )
  for (const folder of folders.splice(0))
    fs.rmSync(folder, { recursive: true, force: true })
}

export function scratchFolder() {
  folders.push(fs.mkdtempSync(path.join(os.tmpdir(), "wishlist-")))
  return folders.at(-1)
}

function launch(args, env, command) {
  const [program, ...programArgs] = command
  const child = spawn(program, [...programArgs, ...args], {
    // Settings of the person running the tests must not point these at real data.
    env: {
      PATH: process.env.PATH,
      PORT: "0",
      RATE_LIMIT_SCALE: "1000",
      DATA_DIR: scratchFolder(),
      ...env,
    },
  })
  children.add(child)
  const output = { stdout: "", stderr: "" }
  child.stdout.on("data", (text) => (output.stdout += text))
  child.stderr.on("data", (text) => (output.stderr += text))
  const ended = once(child, "close").then(([exitCode]) => {
    children.delete(child)
    return { exitCode, ...output }
  })
  return { child, output, ended }
}

export function runCommand(args, env = {}, program = PROGRAM) {
  return launch(args, env, program).ended
}

/** The server as its own process. Sign-in codes are read from what it prints. */
export async function spawnServer(
  env = {},
  { program = PROGRAM, args = [] } = {}
) {
  const { child, output, ended } = launch(args, env, program)
  const [, url] = await until(() => {
    if (child.exitCode !== null) throw new Error(output.stderr)
    return /ready at (\S+)\n/.exec(output.stdout)
  }, 60_000)
  const used = new Map()
  return {
    url,
    output,
    pid: child.pid,
    async codeFor(email) {
      const heading = `Mail to ${email}:`
      const at = await until(
        () => output.stdout.indexOf(heading, used.get(email)) + 1
      )
      used.set(email, at)
      return (
        await until(() => /code is (\d{6})/.exec(output.stdout.slice(at)))
      )[1]
    },
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      return ended
    },
  }
}
