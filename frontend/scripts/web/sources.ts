import path from "node:path"
import type { BuildOptions } from "esbuild"

export const FRONTEND = path.join(__dirname, "../..")
export const OUTPUT = path.join(FRONTEND, "../dist/web")

/** Lets esbuild read the app's sources as Metro does for the web. */
export const AS_ON_THE_WEB = {
  absWorkingDir: FRONTEND,
  bundle: true,
  write: false,
  jsx: "automatic",
  resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js"],
} satisfies BuildOptions
