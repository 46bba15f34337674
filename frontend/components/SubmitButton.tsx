import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import type { Editor } from "@/hooks/useEditor"
import { Button } from "./Button"
import { Problem } from "./Problem"

type SubmitButtonProps<Form extends FieldValues> = {
  editor: Editor<Form>
  label: string
  isDone?: boolean
}

export function SubmitButton<Form extends FieldValues>({
  editor,
  label,
  isDone,
}: SubmitButtonProps<Form>): ReactElement {
  return (
    <>
      <Problem message={editor.failure} />
      <Button
        label={label}
        isBusy={editor.isSaving || isDone}
        onPress={editor.submit}
      />
    </>
  )
}
