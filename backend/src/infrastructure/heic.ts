import { once } from "node:events"
import { createRequire } from "node:module"
import { Worker } from "node:worker_threads"

export type Pixels = { width: number; height: number; data: Uint8ClampedArray }

// Text, so that it runs the same from the source and from the bundle.
const DECODER = `
  const { parentPort, workerData } = require("node:worker_threads")
  require(workerData.library)({ buffer: workerData.upload })
    .then((pixels) => parentPort.postMessage(pixels, [pixels.data.buffer]))`

let previous: Promise<unknown> = Promise.resolve()

async function decodeInWorker(upload: Buffer): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve("heic-decode")
  const worker = new Worker(DECODER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { library, upload },
  })
  try {
    const [pixels] = await once(worker, "message", {
      signal: AbortSignal.timeout(30_000),
    })
    return pixels as Pixels
  } finally {
    await worker.terminate()
  }
}

/**
 * sharp reads a HEIC file's size but not its pixels. The WebAssembly decoder
 * blocks and never returns memory, so each file gets a thread, one at a time.
 */
export function decodeHeic(upload: Buffer): Promise<Pixels> {
  const decoded = previous.then(() => decodeInWorker(upload))
  previous = decoded.catch(() => {}).then(() => {})
  return decoded
}
