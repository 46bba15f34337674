import type { Logger } from "pino"
import type { Engine } from "./engine"
import { latestSchema } from "./migrate"
import { connectPostgres } from "./postgres"

export type Storage =
  | { kind: "postgres"; url: string }
  | { kind: "folder"; path: string }
  | { kind: "memory" }

export async function openEngine(
  storage: Storage,
  log: Logger
): Promise<Engine> {
  if (storage.kind === "postgres") return connectPostgres(storage.url, log)
  // Loaded on demand, to keep it out of the memory of a server on PostgreSQL.
  const { openEmbedded, openInMemory } = await import("./embedded")
  if (storage.kind === "memory") return openInMemory(log)
  return openEmbedded(storage.path, latestSchema(), log)
}
