import fs from "node:fs"
import { fileURLToPath } from "node:url"
import openapiTypes, { astToString } from "openapi-typescript"
import { format, resolveConfig } from "prettier"
import {
  EDITION_PATH,
  readDefinitions,
  type Edition,
} from "../src/infrastructure/database/definitions"
import { migrate } from "../src/infrastructure/database/migrate"
import { openEngine } from "../src/infrastructure/database/open"
import { jsonLogger } from "../src/infrastructure/logger"
import { routineTypes, tableTypes } from "./database-types"
import { openApiDocument, routeTable } from "./openapi"

const inRepository = (name: string): string =>
  fileURLToPath(new URL(`../../${name}`, import.meta.url))

function currentEdition(): Edition {
  const stored = JSON.parse(fs.readFileSync(EDITION_PATH, "utf8")) as Edition
  const { checksum } = readDefinitions()
  return {
    edition: stored.edition + Number(checksum !== stored.checksum),
    checksum,
  }
}

async function apiFiles(): Promise<Record<string, string>> {
  const document = JSON.stringify(await openApiDocument(), null, 1)
  const page = inRepository("docs/api.md")
  return {
    [inRepository("docs/openapi.json")]: document,
    [page]: fs
      .readFileSync(page, "utf8")
      .replace(/^\| Route .*\n(\|.*\n)+/m, () => `${routeTable()}\n`),
    [inRepository("frontend/api/rest/schema.d.ts")]:
      `// Written by \`npm run generate\`, from docs/openapi.json.\n\n${astToString(await openapiTypes(document))}`,
  }
}

async function databaseFiles(): Promise<Record<string, string>> {
  const engine = await openEngine({ kind: "memory" }, jsonLogger("warn"))
  try {
    await migrate(engine.pool)
    // The connection's usual role may not even see the tables.
    await engine.pool.query("reset role")
    return {
      [EDITION_PATH]: JSON.stringify(currentEdition()),
      [inRepository("backend/src/application/tables.ts")]: await tableTypes(
        engine.pool
      ),
      [inRepository("backend/src/application/routines.ts")]: await routineTypes(
        engine.pool
      ),
    }
  } finally {
    await engine.close()
  }
}

/** The path and the text of each file that follows from the routes and the SQL. */
export async function generatedFiles(): Promise<[string, string][]> {
  const files = { ...(await apiFiles()), ...(await databaseFiles()) }
  return Promise.all(
    Object.entries(files).map(async ([filepath, text]) => [
      filepath,
      await format(text, { ...(await resolveConfig(filepath)), filepath }),
    ])
  )
}
