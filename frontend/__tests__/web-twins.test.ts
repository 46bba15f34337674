import fs from "node:fs"
import path from "node:path"

const twins = ["api", "app", "components", "constants", "hooks", "utils"]
  .map((folder) => path.join(__dirname, "..", folder))
  .flatMap((folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .map((file) => path.join(folder, file))
  )
  .filter((file) => /\.web\.tsx?$/.test(file))

// Metro tries every .ts name before any .tsx one, so a.ts silently wins over a.web.tsx.
test("each web twin has the extension of the module it stands for", () => {
  expect(twins).not.toEqual([])
  expect(
    twins.filter((file) => !fs.existsSync(file.replace(/\.web(?=\.tsx?$)/, "")))
  ).toEqual([])
})
