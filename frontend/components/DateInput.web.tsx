import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
} from "react"
import { REGULAR } from "@/constants/fonts"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import type { DateInputProps } from "./DateInput"

const INCOMPLETE = "incomplete"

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
  const input = useRef<HTMLInputElement>(null)
  // Not given to React, which would keep it in the `value` attribute: iOS's "Reset" goes back to that.
  useEffect(() => {
    if (value !== INCOMPLETE && input.current?.value !== value)
      input.current!.value = value ?? ""
  }, [value])
  const style = {
    ...FIELD,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  }

  // A half-typed date reads as empty, and has to be refused instead of dropped.
  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    onChange(
      currentTarget.validity.badInput ? INCOMPLETE : currentTarget.value || null
    )
  }

  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      onChange={report}
      onBlur={report}
      style={style}
    />
  )
}
