import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import { LIMITS, newMessageSchema, type Message } from "@wishlist/contract"
import { useEffect } from "react"
import { currentToken } from "@/api/auth/session-store"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { storeMessage, type ThreadPage } from "@/api/cache/updates"
import { rest } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"

/** An item's comments or a list's chat. The screen holds the topic that keeps it live. */
export type ThreadId = { kind: "item" | "list"; id: string }

function pathOf({ kind, id }: ThreadId): string {
  return kind === "item" ? `/items/${id}/comments` : `/lists/${id}/messages`
}

export function useMessages(
  thread: ThreadId
): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery({
    queryKey: keys.thread(thread.kind, thread.id),
    async queryFn({ pageParam }): Promise<ThreadPage> {
      const messages = await rest.get<Message[]>(pathOf(thread), {
        before: pageParam,
      })
      return { messages, hasOlder: messages.length === LIMITS.messagePage }
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ messages, hasOlder }) =>
      hasOlder ? messages[0]?.id : null,
    select: ({ pages }) =>
      [...pages].reverse().flatMap((page) => page.messages),
  })
}

export function useComposer(
  thread: ThreadId
): Editor<{ body: string }, { body: string }> {
  const { kind, id } = thread
  const draft = queryClient.getQueryData<string>(keys.draft(kind, id)) ?? ""
  const editor = useEditor(
    newMessageSchema,
    { body: draft },
    async (message, { getValues, reset }) => {
      const sent = getValues("body")
      storeMessage(kind, id, await rest.post<Message>(pathOf(thread), message))
      // Whatever was typed while it was on its way stays.
      const typed = getValues("body")
      reset({ body: typed.startsWith(sent) ? typed.slice(sent.length) : typed })
    }
  )
  const { getValues } = editor.form

  // A draft lives in the cache, so that it outlasts the screen and not the session.
  useEffect(() => {
    const token = currentToken()
    return () => {
      if (token === currentToken())
        queryClient.setQueryData(keys.draft(kind, id), getValues("body"))
    }
  }, [kind, id, getValues])

  return editor
}
