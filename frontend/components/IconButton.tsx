import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { Colors } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"

type IconButtonProps = {
  icon: IconName
  label: string
  color?: keyof Colors
  isDisabled?: boolean
  /** Every tap counts, as on a stepper. */
  isRepeatable?: boolean
  onPress(): void
}

export function IconButton({
  icon,
  label,
  color = "muted",
  isDisabled,
  isRepeatable,
  onPress,
}: IconButtonProps): ReactElement {
  const colors = useColors()
  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={colors[color]} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  disabled: { opacity: 0.35 },
})
