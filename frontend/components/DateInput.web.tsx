import type { CSSProperties, ReactElement, SyntheticEvent } from "react"
import { REGULAR } from "@/constants/fonts"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import type { DateInputProps } from "./DateInput"

const FIELD: CSSProperties = {
  ...REGULAR,
  boxSizing: "border-box",
  width: "100%",
  minHeight: 48,
  padding: "0 15px",
  fontSize: 16,
  border: "1px solid",
  borderRadius: RADIUS,
}

/** The browser's own field, whose value is a calendar date with no time zone. */
export function DateInput({
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const colors = useColors()
  const style = {
    ...FIELD,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  }

  // A half-typed date reads as empty, and has to be refused instead of dropped.
  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    onChange(
      currentTarget.validity.badInput
        ? "incomplete"
        : currentTarget.value || null
    )
  }

  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value ?? ""}
      onChange={report}
      onBlur={report}
      style={style}
    />
  )
}
