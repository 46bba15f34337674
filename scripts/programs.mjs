import fs from "node:fs"
import path from "node:path"

const PATH = (process.env.PATH ?? "").split(path.delimiter)
const DEBIAN_POSTGRES = "/usr/lib/postgresql"

/**
 * @param {string[]} folders
 * @param {string[]} names
 * @returns {string | undefined}
 */
function find(folders, names) {
  return folders
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file))
}

/** @returns {string | undefined} The folder with PostgreSQL's server programs. */
export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_POSTGRES)
    ? fs.readdirSync(DEBIAN_POSTGRES)
    : []
  const debian = versions
    .reverse()
    .map((version) => path.join(DEBIAN_POSTGRES, version, "bin"))
  const initdb = find([...debian, ...PATH], ["initdb"])
  return initdb && path.dirname(initdb)
}

/** @returns {string | undefined} */
export function findChromium() {
  return (
    process.env.CHROMIUM ??
    find(PATH, ["chromium", "chromium-browser", "google-chrome"])
  )
}
