import fs from "node:fs"
import path from "node:path"

export function syncPath(file: string): void {
  // Windows cannot open a folder, and needs no sync of one.
  const isFolder = fs.statSync(file).isDirectory()
  if (isFolder && process.platform === "win32") return
  const fd = fs.openSync(file, isFolder ? "r" : "r+")
  try {
    fs.fsyncSync(fd)
  } finally {
    fs.closeSync(fd)
  }
}

/** Moves a finished file or folder into place, so that a crash leaves all of it or none. */
export function publish(draft: string, target: string): void {
  const inside = fs.statSync(draft).isDirectory()
    ? fs.readdirSync(draft, { recursive: true, encoding: "utf8" })
    : []
  for (const name of [...inside, ""]) syncPath(path.join(draft, name))
  fs.renameSync(draft, target)
  syncPath(path.dirname(target))
}
