import DateTimePicker from "@react-native-community/datetimepicker"
import { useState, type ReactElement } from "react"
import { Keyboard, Platform } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { useColors } from "@/hooks/useColors"
import {
  formatCalendarDate,
  fromCalendarDate,
  toCalendarDate,
} from "@/utils/dates"
import { PickerButton } from "./PickerButton"

export type DateInputProps = {
  label: string
  value: string | null
  onChange(value: string | null): void
}

/** The system's calendar: a dialog on Android, and under the field on iOS. */
export function DateInput({
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const colors = useColors()
  const [openedOn, setOpenedOn] = useState<Date | null>(null)

  function toggle(): void {
    Keyboard.dismiss()
    setOpenedOn(openedOn ? null : value ? fromCalendarDate(value) : new Date())
  }

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-blank"
        placeholder="No date"
        value={value ? formatCalendarDate(value, LOCALE) : undefined}
        onPress={toggle}
      />
      {openedOn && (
        <DateTimePicker
          testID="calendar"
          value={openedOn}
          display={Platform.OS === "ios" ? "inline" : "default"}
          accentColor={colors.accent}
          onDismiss={() => setOpenedOn(null)}
          onValueChange={(_event, date) => {
            setOpenedOn(Platform.OS === "ios" ? date : null)
            onChange(toCalendarDate(date))
          }}
        />
      )}
    </>
  )
}
