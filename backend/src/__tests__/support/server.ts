import fs from "node:fs"
import { afterAll, beforeAll, inject } from "vitest"
import { createDatabase } from "./cluster"
import { startOpenServer } from "./open-server"

/** Makes a folder that of a migrated embedded database. */
export function withEmptyDatabase(folder) {
  fs.cpSync(inject("emptyFolder"), folder, { recursive: true })
  return folder
}

/** On a new database of the engine under test. */
export async function startTestServer(options) {
  if (options?.storage) return startOpenServer(options)
  const clusterUrl = inject("clusterUrl")
  if (clusterUrl) {
    const url = await createDatabase(clusterUrl)
    return startOpenServer({ ...options, storage: { kind: "postgres", url } })
  }
  const path = withEmptyDatabase(fs.mkdtempSync(inject("emptyFolder")))
  const server = await startOpenServer({
    ...options,
    storage: { kind: "folder", path },
  })
  const remove = () => fs.rmSync(path, { recursive: true, force: true })
  return { ...server, close: () => server.close().then(remove) }
}

export function useServer(options) {
  const server = {}
  beforeAll(
    async () => void Object.assign(server, await startTestServer(options))
  )
  afterAll(() => server.close())
  return server
}
