import { useState, type ReactElement } from "react"
import { useController, type FieldValues, type Path } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import type { Editor } from "@/hooks/useEditor"
import { formatCalendarDate } from "@/utils/dates"
import { Calendar } from "./Calendar"
import { Field } from "./Field"
import { IconButton } from "./IconButton"
import { PickerButton } from "./PickerButton"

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
  const [isPicking, setIsPicking] = useState(false)
  const value: string | null = field.value

  return (
    <Field label={label} problem={fieldState.error?.message}>
      <View style={styles.line}>
        <PickerButton
          label={label}
          icon="calendar-blank"
          placeholder="No date"
          value={value ? formatCalendarDate(value, LOCALE) : undefined}
          onPress={() => setIsPicking(true)}
        />
        {!!value && (
          <IconButton
            icon="close"
            label="Clear the date"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isPicking && (
        <Calendar
          label={label}
          value={value}
          onClose={(picked) => {
            setIsPicking(false)
            if (picked) field.onChange(picked)
          }}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
})
