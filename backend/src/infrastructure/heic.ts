import { once } from "node:events"
import type { Pixels } from "heic-decode"
import { startThread } from "./start-thread"

/**
 * sharp reads a HEIC file's size but not its pixels. The WebAssembly decoder
 * blocks and never returns memory, so each file gets a thread.
 */
export async function decodeHeic(upload: Buffer): Promise<Pixels> {
  const thread = startThread("heic", upload)
  try {
    const [pixels] = await once(thread, "message", {
      signal: AbortSignal.timeout(30_000),
    })
    return pixels as Pixels
  } finally {
    await thread.terminate()
  }
}
