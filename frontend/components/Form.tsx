import type { ReactElement, ReactNode } from "react"
import { useFormState, type FieldValues } from "react-hook-form"
import type { Editor } from "@/hooks/useEditor"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { BottomBar } from "./BottomBar"
import { FieldScroll } from "./FieldScroll"
import { SubmitButton } from "./SubmitButton"

type FormProps<Values extends FieldValues> = {
  editor: Editor<Values>
  isLeaving: boolean
  /** Changes that are not in a field, such as a photo. */
  hasOtherChanges?: boolean
  children: ReactNode
}

export function Form<Values extends FieldValues>({
  editor,
  isLeaving,
  hasOtherChanges = false,
  children,
}: FormProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control: editor.form.control })
  useLeaveGuard((isDirty || hasOtherChanges) && !isLeaving)
  return (
    <>
      <FieldScroll>{children}</FieldScroll>
      <BottomBar>
        <SubmitButton editor={editor} label="Save" isDone={isLeaving} />
      </BottomBar>
    </>
  )
}
