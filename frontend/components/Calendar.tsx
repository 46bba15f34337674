import type { ReactElement } from "react"
import {
  DatePickerModal,
  en,
  registerTranslation,
} from "react-native-paper-dates"
import { LOCALE } from "@/api/device/locale"
import { fromCalendarDate, toCalendarDate } from "@/utils/dates"

// Months follow the person's locale, and the buttons stay in the app's language.
registerTranslation(LOCALE, en)

type CalendarProps = {
  label: string
  value: string | null
  onClose(picked?: string): void
}

export function Calendar({
  label,
  value,
  onClose,
}: CalendarProps): ReactElement {
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      label={label}
      saveLabel="Done"
      uppercase={false}
      startYear={new Date().getFullYear() - 1}
      endYear={new Date().getFullYear() + 10}
      date={value ? fromCalendarDate(value) : undefined}
      onDismiss={() => onClose()}
      onConfirm={({ date }) => onClose(date && toCalendarDate(date))}
    />
  )
}
