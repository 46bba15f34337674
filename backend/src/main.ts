#!/usr/bin/env node
import { SetupError } from "./domain/setup-error"
import { runCommandLine } from "./interface/cli/arguments"

try {
  await runCommandLine(process.argv.slice(2), process.env)
} catch (error) {
  if (!(error instanceof SetupError)) throw error
  console.error(error.message)
  process.exit(1)
}
