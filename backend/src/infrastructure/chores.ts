import { setTimeout as sleep } from "node:timers/promises"
import type { Logger } from "pino"

type Chore = (stop: AbortSignal) => Promise<unknown>

/** Does the chores in turn, again and again. Returns a function that stops them and waits for the one under way. */
export function repeatChores(
  log: Logger,
  pauseMs: number,
  chores: Record<string, Chore>
): () => Promise<void> {
  const stopper = new AbortController()
  const { signal } = stopper

  async function repeat(): Promise<void> {
    while (await sleep(pauseMs, true, { signal }).catch(() => false)) {
      for (const [chore, work] of Object.entries(chores)) {
        await work(signal).catch((err) =>
          log.warn({ err, chore }, "chore failed")
        )
      }
    }
  }

  const ended = repeat()
  return () => {
    stopper.abort()
    return ended
  }
}
