import { useCallback, useState } from "react"
import { showToast } from "@/api/overlays"
import { hasCode, messageOf } from "@/api/rest/api-error"

export type Write = (work: () => Promise<unknown>) => void

/** Runs a change against the server. A failure, such as being offline, becomes a toast. */
export function useWrite(): { write: Write; isWriting: boolean } {
  // Not a React Query mutation, whose pending state comes a task after the tap.
  const [underWay, setUnderWay] = useState(0)
  const write = useCallback<Write>(async (work) => {
    setUnderWay((count) => count + 1)
    try {
      await work()
    } catch (error) {
      if (!hasCode(error, "signed_out")) showToast(messageOf(error))
    }
    setUnderWay((count) => count - 1)
  }, [])
  return { write, isWriting: underWay > 0 }
}
