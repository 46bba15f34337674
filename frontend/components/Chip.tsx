import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Words } from "./Words"

type ChipProps = {
  label: string
  role: "radio" | "checkbox"
  isChecked: boolean
  onPress(): void
}

export function Chip({
  label,
  role,
  isChecked,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isChecked ? colors.accent : colors.neutralSoft },
        ]}
      >
        {isChecked && <Icon name="check" size={16} color={colors.onAccent} />}
        <Words kind="label" color={isChecked ? "onAccent" : "text"}>
          {label}
        </Words>
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
  },
})
