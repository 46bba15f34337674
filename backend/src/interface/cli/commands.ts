import closeWithGrace from "close-with-grace"
import { startServer, type Server } from "../../server"
import type { Settings } from "../../settings"
import { backUp, restore } from "./backups"
import { check } from "./check"
import { seedDemo } from "./demo"

export type Command = {
  /** The name of its one argument, if it takes one. */
  argument?: string
  isArgumentOptional?: boolean
  summary: string
  run(settings: Settings, argument: string): Promise<void>
}

// npm passes a signal on to its shell, which ends without passing it on to us.
function whenNpmEnds(stop: () => void): void {
  if (!process.env.npm_lifecycle_event) return
  const parent = process.ppid
  const watch = setInterval(() => {
    if (process.ppid === parent) return
    clearInterval(watch)
    stop()
  }, 200).unref()
}

function keepServing(server: Server): void {
  const { close } = closeWithGrace(
    { delay: 10_000, logger: false },
    async ({ err }) => {
      if (err) server.app.log.fatal({ err }, "shutting down after a fault")
      await server.close()
    }
  )
  whenNpmEnds(close)
  console.log(`Gift Wishlist is ready at ${server.services.publicUrl}`)
}

export const COMMANDS: Record<string, Command> = {
  serve: {
    summary: "Run the server and the web app (the default)",
    async run(settings) {
      keepServing(await startServer(settings))
      if (!settings.smtp)
        console.log("SMTP_URL is not set, so sign-in codes are printed here.")
    },
  },
  demo: {
    summary: "Run with a throwaway sample family",
    async run(settings) {
      const server = await startServer({
        ...settings,
        storage: { kind: "memory" },
        smtp: undefined,
        signUp: "open",
        logLevel: "warn",
      })
      const guide = await seedDemo(server.services)
      keepServing(server)
      console.log(guide)
    },
  },
  check: {
    argument: "address",
    isArgumentOptional: true,
    summary:
      "Try the settings, the database, the public address and a test mail",
    run: check,
  },
  backup: {
    argument: "file",
    summary: "Write all data, images included, to a new file",
    run: backUp,
  },
  restore: {
    argument: "file",
    summary: "Load a backup into an empty database",
    run: restore,
  },
}
