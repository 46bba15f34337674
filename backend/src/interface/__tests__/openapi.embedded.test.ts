import fs from "node:fs"
import { expect, test } from "vitest"
import { openApiDocument, routeTable } from "../../../scripts/openapi"

const read = (name) =>
  fs.readFileSync(new URL(`../../../../docs/${name}`, import.meta.url), "utf8")
const cells = (table) => table.replace(/ +/g, " ").replace(/-{3,}/g, "---")

test("the API docs are what `npm run generate` writes", async () => {
  expect(JSON.parse(read("openapi.json"))).toEqual(
    JSON.parse(JSON.stringify(await openApiDocument()))
  )
  expect(cells(read("api.md"))).toContain(cells(routeTable()))
})
