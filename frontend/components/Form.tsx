import type { ReactElement, ReactNode } from "react"
import { useFormState, type FieldValues } from "react-hook-form"
import { StyleSheet } from "react-native"
import { GUTTER } from "@/constants/layout"
import type { Editor } from "@/hooks/useEditor"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { BottomBar } from "./BottomBar"
import { Scroll } from "./Scroll"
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
      <Scroll contentContainerStyle={styles.fields}>{children}</Scroll>
      <BottomBar>
        <SubmitButton editor={editor} label="Save" isDone={isLeaving} />
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  fields: { padding: GUTTER, gap: GUTTER },
})
