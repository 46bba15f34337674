import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form"
import type { z } from "zod"
import { ApiError, messageOf } from "@/api/rest/api-error"

export type Editor<Form extends FieldValues, Output = unknown> = {
  form: UseFormReturn<Form, unknown, Output>
  submit(): void
  isSaving: boolean
  /** Why the last save failed, unless a field already says so. */
  failure: string | null
}

/** A form that checks its input with the contract's schema, and keeps it when a save fails. */
export function useEditor<Form extends FieldValues, Output>(
  schema: z.ZodType<Output, Form>,
  initial: NoInfer<Form>,
  save: (
    output: Output,
    form: UseFormReturn<Form, unknown, Output>
  ) => Promise<unknown>
): Editor<Form, Output> {
  const form = useForm<Form, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Form>,
  })
  const refusedFields = (error: unknown): [string, string][] =>
    error instanceof ApiError
      ? Object.entries(error.fields).filter(([name]) => name in initial)
      : []

  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (output: Output) => save(output, form),
    onError(failure) {
      for (const [name, message] of refusedFields(failure))
        form.setError(name as Path<Form>, { message })
    },
  })

  return {
    form,
    submit() {
      if (!isPending)
        void form.handleSubmit((output) =>
          mutateAsync(output).catch(() => {})
        )()
    },
    isSaving: isPending,
    failure:
      error && refusedFields(error).length === 0 ? messageOf(error) : null,
  }
}
