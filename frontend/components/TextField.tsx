import type { ReactElement } from "react"
import { useController, type FieldValues, type Path } from "react-hook-form"
import { StyleSheet } from "react-native"
import { TextInput, type TextInputProps } from "react-native-paper"
import { RADIUS } from "@/constants/layout"
import { paperTheme } from "@/constants/theme"
import { useColors } from "@/hooks/useColors"
import type { Editor } from "@/hooks/useEditor"
import { Field } from "./Field"

type TextFieldProps<Form extends FieldValues> = Omit<
  TextInputProps,
  "label"
> & {
  editor: Editor<Form>
  name: Path<Form>
  label: string
  hint?: string
  /** The label is then for screen readers only. */
  isBare?: boolean
  /** Called after a change that added several characters at once. */
  onPasted?(): void
}

export function TextField<Form extends FieldValues>({
  editor,
  name,
  label,
  hint,
  isBare,
  onPasted,
  onBlur,
  style,
  ...input
}: TextFieldProps<Form>): ReactElement {
  const colors = useColors()
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: editor.form.control, name })
  const text: string = value ?? ""
  return (
    <Field
      label={isBare ? undefined : label}
      hint={hint}
      problem={fieldState.error?.message}
    >
      <TextInput
        ref={ref}
        theme={paperTheme(colors)}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={fieldState.invalid}
        error={fieldState.invalid}
        value={text}
        onChangeText={(typed) => {
          onChange(typed)
          if (typed.length > text.length + 1) onPasted?.()
        }}
        onBlur={onBlur}
        onSubmitEditing={input.multiline ? undefined : editor.submit}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        contentStyle={input.multiline && styles.lines}
        style={[styles.input, { backgroundColor: colors.surface }, style]}
        {...input}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 48 },
  outline: { borderRadius: RADIUS },
  lines: { paddingTop: 12, paddingBottom: 12, maxHeight: 160 },
})
