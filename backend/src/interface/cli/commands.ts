import fs from "node:fs"
import closeWithGrace from "close-with-grace"
import { SetupError } from "../../domain/setup-error"
import {
  restoreBackup,
  writeBackup,
} from "../../infrastructure/database/backup"
import type { Engine } from "../../infrastructure/database/engine"
import { migrate } from "../../infrastructure/database/migrate"
import { openEngine } from "../../infrastructure/database/open"
import { jsonLogger } from "../../infrastructure/logger"
import { startServer, type Server } from "../../server"
import type { Settings } from "../../settings"
import { seedDemo } from "./demo"

export type Command = {
  /** The name of its one argument, if it takes one. */
  argument?: string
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

async function withEngine(
  settings: Settings,
  file: string,
  work: (engine: Engine) => Promise<void>
): Promise<void> {
  const engine = await openEngine(settings.storage, jsonLogger("warn"))
  try {
    await work(engine)
  } catch (error) {
    if (error instanceof SetupError) throw error
    throw new SetupError(
      `Nothing was changed, since ${file} could not be used: ${(error as Error).message}`
    )
  } finally {
    await engine.close()
  }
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
        logLevel: "warn",
      })
      const guide = await seedDemo(server.services)
      keepServing(server)
      console.log(guide)
    },
  },
  backup: {
    argument: "file",
    summary: "Write all data, images included, to a new file",
    async run(settings, file) {
      // Opening it would make a new database, and an empty backup that looks fine.
      const { storage } = settings
      if (storage.kind === "folder" && !fs.existsSync(storage.path)) {
        throw new SetupError(
          `There is no data in ${storage.path}. Check DATA_DIR.`
        )
      }
      await withEngine(settings, file, async ({ pool }) => {
        await migrate(pool)
        await writeBackup(pool, file)
      })
      console.log(`Wrote ${file}`)
    },
  },
  restore: {
    argument: "file",
    summary: "Load a backup into an empty database",
    async run(settings, file) {
      await withEngine(settings, file, ({ pool }) => restoreBackup(pool, file))
      console.log(`Restored ${file}`)
    },
  },
}
