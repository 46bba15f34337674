import { currentToken } from "@/api/auth/session-store"
import { createOnce, newKey, type Post } from "@/api/rest/idempotency"
import { keys } from "./keys"
import { queryClient } from "./query-client"

// A draft lives in the cache, so that it outlasts a reload and goes with its list or session.

type Thread = { kind: "list" | "item"; id: string }

export function readDraft({ kind, id }: Thread): string {
  return queryClient.getQueryData<string>(keys.draft(kind, id)) ?? ""
}

export function saveDraft({ kind, id }: Thread, text: string): void {
  if (currentToken()) queryClient.setQueryData(keys.draft(kind, id), text)
}

/** The Idempotency-Key is stored with the draft, which a reload brings back if no reply came. */
export async function sendDraft<T>(
  { kind, id }: Thread,
  post: Post<T>
): Promise<T> {
  const queryKey = [...keys.draft(kind, id), "key"]
  const key = queryClient.getQueryData<string>(queryKey) ?? newKey()
  queryClient.setQueryData(queryKey, key)
  const sent = await createOnce(key, post)
  queryClient.removeQueries({ queryKey })
  return sent
}
