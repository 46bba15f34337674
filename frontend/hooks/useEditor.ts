import { zodResolver } from "@hookform/resolvers/zod"
import { useRef, useState } from "react"
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form"
import type { z } from "zod"
import { showToast } from "@/api/overlays"
import {
  ApiError,
  hasCode,
  logIfUnexpected,
  messageOf,
} from "@/api/rest/api-error"
import { createOnce, newKey, type Post } from "@/api/rest/idempotency"

/** For this long after a save, saving the same values is the rest of a double tap. */
const ECHO_MS = 1000

export type Editor<Form extends FieldValues, Output = unknown> = {
  form: UseFormReturn<Form, unknown, Output>
  submit(): void
  isSaving: boolean
  /** Why the last save failed, unless a field already says so. */
  failure: string | null
}

export type SaveTools<Form extends FieldValues, Output> = {
  form: UseFormReturn<Form, unknown, Output>
  /** The fields that were changed here, so that an edit leaves another device's changes alone. */
  changed: Partial<Output>
  /**
   * Gives a creating POST its Idempotency-Key, which lasts until the whole save succeeds.
   * If an earlier try got through with other values, `edit` is given the difference.
   */
  create<T>(
    post: Post<T>,
    edit?: (id: string, difference: Partial<Output>) => Promise<T>
  ): Promise<T>
}

type Intention<Output> = {
  key: string
  tries: Output[]
  /** What it made, once the server has said so. */
  madeId?: string
}

function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b)
}

/** The fields of `output` in which `now` differs from any of the earlier versions. */
function differing<Output>(
  output: Output,
  earlier: unknown[],
  now: unknown = output
): Partial<Output> {
  const fields = Object.entries(output as object).filter(([name]) =>
    earlier.some(
      (version) =>
        !isSame((version as FieldValues)[name], (now as FieldValues)[name])
    )
  )
  return Object.fromEntries(fields) as Partial<Output>
}

/** A form that checks its input with the contract's schema, saves once, and keeps it when a save fails. */
export function useEditor<Form extends FieldValues, Output>(
  schema: z.ZodType<Output, Form>,
  initial: NoInfer<Form>,
  save: (output: Output, tools: SaveTools<Form, Output>) => Promise<unknown>
): Editor<Form, Output> {
  const form = useForm<Form, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Form>,
  })
  const [isSaving, setIsSaving] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)
  // Outside React's state, which a slow phone updates after the second tap.
  const isSubmitting = useRef(false)
  const settled = useRef({ values: initial, at: 0 })
  // A try whose reply was lost may have been saved, so the next one has to overwrite it.
  const intention = useRef<Intention<Output>>(null)

  async function changesIn(output: Output): Promise<Partial<Output>> {
    const { values } = settled.current
    // Typing in one field can set another, as "$5" sets the currency.
    const before = await schema.safeParseAsync(values)
    return before.success
      ? differing(output, [before.data])
      : differing(output, [values], form.getValues())
  }

  function showFailure(error: unknown): void {
    logIfUnexpected(error)
    if (hasCode(error, "offline")) showToast(messageOf(error))
    const refused = Object.entries(
      error instanceof ApiError ? error.fields : {}
    ).filter(([name]) => name in initial)
    for (const [name, message] of refused)
      form.setError(name as Path<Form>, { message })
    if (refused.length === 0) setFailure(messageOf(error))
  }

  async function attempt(output: Output): Promise<void> {
    setIsSaving(true)
    setFailure(null)
    const current = (intention.current ??= { key: newKey(), tries: [] })
    current.tries.push(output)
    const difference = differing(output, current.tries)
    await save(output, {
      form,
      changed: { ...(await changesIn(output)), ...difference },
      create(post, edit) {
        if (!edit) return createOnce(current.key, post)
        const correct = (id: string): ReturnType<typeof edit> =>
          edit((current.madeId = id), difference)
        // After a correction, a replay of the first try would not undo it.
        return current.madeId
          ? correct(current.madeId)
          : createOnce(current.key, post, correct)
      },
    })
    intention.current = null
    settled.current = { values: form.getValues(), at: Date.now() }
  }

  async function submit(): Promise<void> {
    const { values, at } = settled.current
    const isEcho = Date.now() - at < ECHO_MS && isSame(values, form.getValues())
    if (isSubmitting.current || isEcho) return
    isSubmitting.current = true
    await form.handleSubmit(attempt)().catch(showFailure)
    isSubmitting.current = false
    setIsSaving(false)
  }

  return { form, submit: () => void submit(), isSaving, failure }
}
