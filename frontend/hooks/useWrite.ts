import { useState } from "react"
import { showToast } from "@/api/overlays"
import { hasCode, logIfUnexpected, messageOf } from "@/api/rest/api-error"
import { createOnce, newKey, type Post } from "@/api/rest/idempotency"
import { DOUBLE_TAP_MS } from "@/constants/layout"

type Work = () => Promise<unknown>

export type Write = (work: Work, subject?: string) => void

type Writer = {
  /** Ignored while a write with the same subject is under way. */
  write: Write
  /** For taps that each count, such as moves and switches. Runs after those before it. */
  writeInTurn(work: Work): void
  /** Gives a creating POST its Idempotency-Key, which lasts until one try succeeds. */
  create<T>(post: Post<T>): Promise<T>
}

async function attempt(work: Work): Promise<void> {
  try {
    await work()
  } catch (error) {
    logIfUnexpected(error)
    if (!hasCode(error, "signed_out")) showToast(messageOf(error))
  }
}

function createWriter(onCount: (step: number) => void): Writer {
  const underWay = new Set<string>()
  let key = newKey()
  let turn = Promise.resolve()

  return {
    async write(work, subject = "") {
      if (underWay.has(subject)) return
      underWay.add(subject)
      onCount(1)
      await Promise.all([
        attempt(work),
        // A reply can come between the halves of a double tap.
        new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
      ])
      underWay.delete(subject)
      onCount(-1)
    },
    writeInTurn(work) {
      onCount(1)
      turn = turn.then(() => attempt(work)).then(() => onCount(-1))
    },
    async create(post) {
      const created = await createOnce(key, post)
      key = newKey()
      return created
    },
  }
}

/** Runs changes against the server. A failure, such as being offline, becomes a toast. */
export function useWrite(): Writer & { isWriting: boolean } {
  // The guard is outside React's state, which a slow phone updates after the second tap.
  const [count, setCount] = useState(0)
  const [writer] = useState(() =>
    createWriter((step) => setCount((before) => before + step))
  )
  return { ...writer, isWriting: count > 0 }
}
