import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { IconName } from "@/constants/icons"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Words } from "./Words"

type PickerButtonProps = {
  label: string
  value: string | undefined
  placeholder?: string
  icon?: IconName
  onPress(): void
}

/** Looks like a field, and opens a sheet or a calendar. */
export function PickerButton({
  label,
  value,
  placeholder = "Choose",
  icon = "chevron-down",
  onPress,
}: PickerButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={() => onPress()}
      style={[
        styles.picker,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Words color={value ? "text" : "muted"}>{value ?? placeholder}</Words>
      <Icon name={icon} size={20} color={colors.muted} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
})
