import type { ReactElement } from "react"
import { useController, type FieldValues, type Path } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import type { Editor } from "@/hooks/useEditor"
import { DateInput } from "./DateInput"
import { Field } from "./Field"
import { IconButton } from "./IconButton"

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
      <View style={styles.line}>
        <View style={styles.input}>
          <DateInput
            label={label}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
        {!!field.value && (
          <IconButton
            icon="close"
            label="Clear the date"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start" },
  input: { flex: 1, gap: 6 },
})
