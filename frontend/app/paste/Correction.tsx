import { useEffect, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "@/components/Button"
import { TextField } from "@/components/TextField"
import { GAP, GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { useEditor } from "@/hooks/useEditor"
import type { ItemForm } from "@/utils/formSchemas"
import { LinkField, PriceField, TitleField } from "./WishFields"
import { WISH_SCHEMA } from "./previewRows"

type CorrectionProps = {
  form: ItemForm
  /** On every keystroke, so that nothing is lost when the row scrolls away. */
  onChange(form: ItemForm): void
  onDone(): void
}

export function Correction({
  form,
  onChange,
  onDone,
}: CorrectionProps): ReactElement {
  const colors = useColors()
  const editor = useEditor(WISH_SCHEMA, form, async () => onDone())
  const { subscribe } = editor.form
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange({ ...values }),
      }),
    [subscribe, onChange]
  )
  return (
    <View style={[styles.fields, { backgroundColor: colors.neutralSoft }]}>
      <TitleField editor={editor} />
      <LinkField editor={editor} />
      <PriceField editor={editor} />
      <TextField multiline editor={editor} name="note" label="Note" />
      <Button label="Done" look="tonal" onPress={editor.submit} />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { padding: GUTTER, gap: GAP },
})
