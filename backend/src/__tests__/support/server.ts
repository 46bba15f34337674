import { afterAll, beforeAll, inject } from "vitest"
import { createDatabase } from "./cluster"
import { startOpenServer } from "./open-server"

/** On a new database of the engine under test. */
export async function startTestServer(options) {
  const clusterUrl = inject("clusterUrl")
  const storage = clusterUrl && {
    kind: "postgres",
    url: await createDatabase(clusterUrl),
  }
  return startOpenServer({ storage, ...options })
}

export function useServer(options) {
  const server = {}
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options))
  )
  afterAll(() => server.close())
  return server
}
