import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"

type AddButtonProps = { label: string; onPress(): void }

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon name="plus" size={28} color={colors.onAccent} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.28)",
  },
})
