import { SetupError } from "../../domain/setup-error"
import { describeSettings, readSettings } from "../../settings"
import { COMMANDS, type Command } from "./commands"

function usage(
  name: string,
  { argument, isArgumentOptional }: Command
): string {
  if (!argument) return name
  return isArgumentOptional ? `${name} [${argument}]` : `${name} <${argument}>`
}

function help(): string {
  const row = (name: string, text: string): string =>
    `  ${name.padEnd(18)}${text}`
  return [
    "Usage: group-gift-wishlist [command]",
    "",
    "Commands:",
    ...Object.entries(COMMANDS).map(([name, command]) =>
      row(usage(name, command), command.summary)
    ),
    "",
    "Settings, as environment variables:",
    ...describeSettings().map(([name, description]) => row(name, description)),
  ].join("\n")
}

export async function runCommandLine(
  args: string[],
  environment: NodeJS.ProcessEnv
): Promise<void> {
  if (args.some((arg) => ["--help", "-h", "help"].includes(arg)))
    return console.log(help())
  const [name = "serve", ...rest] = args
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined
  if (!command)
    throw new SetupError(`There is no command "${name}". See --help.`)
  const most = command.argument ? 1 : 0
  if (
    rest.length > most ||
    (rest.length < most && !command.isArgumentOptional)
  ) {
    throw new SetupError(
      `${name} takes ${command.argument ? `one ${command.argument}` : "no arguments"}. See --help.`
    )
  }
  await command.run(readSettings(environment), rest[0] ?? "")
}
