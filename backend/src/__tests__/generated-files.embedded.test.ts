import fs from "node:fs"
import { expect, test } from "vitest"
import { generatedFiles } from "../../scripts/generated-files"

test("the API docs, the types and the SQL's edition are what `npm run generate` writes", async () => {
  const files = await generatedFiles()
  expect(files).not.toEqual([])
  const outdated = files.filter(
    ([path, text]) => fs.readFileSync(path, "utf8") !== text
  )
  expect(outdated.map(([path]) => path)).toEqual([])
})
