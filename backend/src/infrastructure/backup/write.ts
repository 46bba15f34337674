import fs from "node:fs"
import { Readable, type Writable } from "node:stream"
import { pipeline } from "node:stream/promises"
import { constants, createGzip } from "node:zlib"
import type { Logger } from "pino"
import { SetupError } from "../../domain/setup-error"
import { openExistingFolder } from "../database/data-folder"
import { publish } from "../database/flush"
import { openEngine, type Storage } from "../database/open"
import { dump } from "./dump"
import { linesOf, type Contents, type Header } from "./format"
import { copyFromRunningServer } from "./socket"

async function copyLines(
  storage: Storage,
  output: Writable,
  log: Logger
): Promise<void> {
  const isFolder = storage.kind === "folder"
  if (isFolder && (await copyFromRunningServer(storage.path, output))) return
  const engine = await (isFolder
    ? openExistingFolder(storage.path, log)
    : openEngine(storage, log))
  try {
    await dump(engine.pool, output)
  } finally {
    await engine.close()
  }
}

/** The file gets its name only once it is whole and on the disk. */
export async function writeBackup(
  storage: Storage,
  file: string,
  log: Logger
): Promise<Contents> {
  if (fs.existsSync(file))
    throw new SetupError(`${file} already exists. Choose another name.`)
  const draft = `${file}.${process.pid}.part`
  const fd = fs.openSync(draft, "wx", 0o600)
  // Most of it is photos in hexadecimal, where a search for repeats is time lost.
  const gzip = createGzip({ strategy: constants.Z_RLE, chunkSize: 1 << 18 })
  const written = pipeline(gzip, fs.createWriteStream(draft, { fd }))
  const copied = copyLines(storage, gzip, log)
  copied.catch((error: Error) => gzip.destroy(error))
  try {
    // Both have to end before the draft goes.
    await Promise.allSettled([written, copied])
    await Promise.all([copied, written])
    publish(draft, file)
  } finally {
    fs.rmSync(draft, { force: true })
  }
  const [header] = await Readable.from(linesOf(file)).take(1).toArray()
  return (JSON.parse(header) as Header).holds
}
