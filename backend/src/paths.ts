import { fileURLToPath } from "node:url"

// The build keeps these beside the bundle's folder, as migrations/ is beside src/.
export const MIGRATIONS_DIR = fileURLToPath(
  new URL("../migrations", import.meta.url)
)
export const SQL_DIR = fileURLToPath(new URL("../sql", import.meta.url))
export const WEB_DIR = fileURLToPath(new URL("../web", import.meta.url))
