import fs from "node:fs"
import { build } from "esbuild"
import manifest from "../../package.json"

// Runs in the repository's root. Libraries stay outside the bundle, as the package's dependencies.

for (const folder of ["dist/server", "dist/migrations"])
  fs.rmSync(folder, { recursive: true, force: true })
fs.cpSync("backend/migrations", "dist/migrations", { recursive: true })

await build({
  entryPoints: ["backend/src/main.ts"],
  outdir: "dist/server",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(manifest.dependencies),
})
