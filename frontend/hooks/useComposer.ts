import { skipToken, useQuery } from "@tanstack/react-query"
import { newMessageSchema, type Message } from "@wishlist/contract"
import { useEffect, useEffectEvent } from "react"
import { keys } from "@/api/cache/keys"
import { patch, queryClient } from "@/api/cache/query-client"
import { storeMessage } from "@/api/cache/updates"
import { api } from "@/api/rest/client"
import { createOnce, newKey } from "@/api/rest/idempotency"
import { useEditor, type Editor } from "./useEditor"
import { THREAD_ROUTES, type ThreadId } from "./useThread"

type Draft = { body: string }

/** A message that was handed to the network, and is still in the box. */
type Sending = {
  key: string
  typed: string
  body: string
  /** The thread's newest message before the first try. */
  afterId: string | undefined
  isAnswered?: boolean
}

function hasArrived({ body, afterId }: Sending, messages: Message[]): boolean {
  return messages
    .slice(messages.findIndex(({ id }) => id === afterId) + 1)
    .some((message) => message.isMine && message.body === body)
}

/**
 * The draft and its sending are in the cache, so they outlast a reload and go with
 * the list or the session. The box empties on the reply or, if that is lost, when
 * the message shows up in the thread.
 */
export function useComposer(
  { kind, id }: ThreadId,
  messages: Message[]
): Editor<Draft, Draft> {
  const draftKey = keys.draft(kind, id)
  const sendingKey = [...draftKey, "sending"]

  const editor = useEditor(
    newMessageSchema,
    { body: queryClient.getQueryData<string>(draftKey) ?? "" },
    async (message, { form }) => {
      const first = queryClient.getQueryData<Sending | null>(sendingKey) ?? {
        key: newKey(),
        afterId: messages.at(-1)?.id,
      }
      queryClient.setQueryData<Sending>(sendingKey, {
        ...first,
        typed: form.getValues("body"),
        body: message.body,
      })
      const sent = await createOnce(first.key, (key) =>
        api.post(THREAD_ROUTES[kind], { path: { id }, body: message, key })
      )
      patch<Sending>(sendingKey, (sending) => ({
        ...sending,
        isAnswered: true,
      }))
      storeMessage(kind, id, sent)
    }
  )
  const { form } = editor

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          queryClient.setQueryData(keys.draft(kind, id), values.body),
      }),
    [form, kind, id]
  )

  const { data: sending } = useQuery<Sending | null>({
    queryKey: sendingKey,
    queryFn: skipToken,
  })
  const takeOut = useEffectEvent((sent: string) => {
    queryClient.setQueryData(sendingKey, null)
    // Whatever was typed while it was on its way stays.
    const typed = form.getValues("body")
    form.reset({
      body: typed.startsWith(sent) ? typed.slice(sent.length) : typed,
    })
  })
  const arrived =
    sending &&
    (sending.isAnswered || hasArrived(sending, messages)) &&
    sending.typed
  useEffect(() => {
    if (arrived) takeOut(arrived)
  }, [arrived])

  return { ...editor, failure: sending ? editor.failure : null }
}
