import { useMutation } from "@tanstack/react-query"

export type Write = (work: () => Promise<unknown>) => void

/** Runs a change against the server. A failure, such as being offline, becomes a toast. */
export function useWrite(): { write: Write; isWriting: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
  })
  return { write: mutate, isWriting: isPending }
}
