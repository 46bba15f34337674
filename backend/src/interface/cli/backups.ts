import { SetupError } from "../../domain/setup-error"
import type { Contents } from "../../infrastructure/backup/format"
import { restoreBackup } from "../../infrastructure/backup/restore"
import { writeBackup } from "../../infrastructure/backup/write"
import { openEngine } from "../../infrastructure/database/open"
import { jsonLogger } from "../../infrastructure/logger"
import type { Settings } from "../../settings"

function inWords({ accounts, lists, photos }: Contents): string {
  const some = (count: number, noun: string): string =>
    `${count} ${noun}${count === 1 ? "" : "s"}`
  return `${some(accounts, "account")}, ${some(lists, "list")} and ${some(photos, "photo")}`
}

function failWith(outcome: string): (error: Error) => never {
  return (error) => {
    if (error instanceof SetupError) throw error
    throw new SetupError(`${outcome}: ${error.message}`)
  }
}

export async function backUp(
  { storage }: Settings,
  file: string
): Promise<void> {
  const contents = await writeBackup(storage, file, jsonLogger("warn")).catch(
    failWith("No backup was written")
  )
  console.log(`Wrote ${file}: ${inWords(contents)}`)
}

export async function restore(
  { storage }: Settings,
  file: string
): Promise<void> {
  const engine = await openEngine(storage, jsonLogger("warn"))
  const contents = await restoreBackup(engine.pool, file)
    .catch(failWith(`Nothing was restored from ${file}`))
    .finally(engine.close)
  console.log(`Restored ${file}: ${inWords(contents)}`)
}
