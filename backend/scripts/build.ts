import fs from "node:fs"
import { build } from "esbuild"
import manifest from "../../package.json"

// Runs in the repository's root. Libraries stay outside the bundle, as the package's dependencies.

for (const folder of ["server", "migrations", "sql"])
  fs.rmSync(`dist/${folder}`, { recursive: true, force: true })
for (const folder of ["migrations", "sql"])
  fs.cpSync(`backend/${folder}`, `dist/${folder}`, { recursive: true })

await build({
  entryPoints: {
    main: "backend/src/main.ts",
    "pglite-thread": "backend/src/infrastructure/threads/pglite.ts",
    "heic-thread": "backend/src/infrastructure/threads/heic.ts",
  },
  outdir: "dist/server",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(manifest.dependencies),
})
