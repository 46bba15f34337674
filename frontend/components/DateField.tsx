import type { ReactElement } from "react"
import { useController, type FieldValues, type Path } from "react-hook-form"
import type { Editor } from "@/hooks/useEditor"
import { DateInput } from "./DateInput"
import { Field } from "./Field"

type DateFieldProps<Form extends FieldValues> = {
  editor: Editor<Form>
  name: Path<Form>
  label: string
}

export function DateField<Form extends FieldValues>({
  editor,
  name,
  label,
}: DateFieldProps<Form>): ReactElement {
  const { field, fieldState } = useController({
    control: editor.form.control,
    name,
  })
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <DateInput label={label} value={field.value} onChange={field.onChange} />
    </Field>
  )
}
