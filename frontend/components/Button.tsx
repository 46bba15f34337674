import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import type { Colors } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Words } from "./Words"

const LOOKS = {
  primary: ["onAccent", "accent"],
  tonal: ["accent", "accentSoft"],
  neutral: ["text", "neutralSoft"],
  danger: ["danger", "dangerSoft"],
  plain: ["accent"],
} satisfies Record<string, [ink: keyof Colors, fill?: keyof Colors]>

type ButtonProps = {
  label: string
  /** For a screen reader, where the label alone would not say what it acts on. */
  fullLabel?: string
  look?: keyof typeof LOOKS
  icon?: IconName
  isBusy?: boolean
  /** Slimmer, for a row. Its touch target stays the same. */
  isCompact?: boolean
  onPress(): void
}

/** Unlike Paper's, its label wraps, so large text loses nothing. */
export function Button({
  label,
  fullLabel,
  look = "primary",
  icon,
  isBusy,
  isCompact,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const [ink, fill] = LOOKS[look] as [keyof Colors, (keyof Colors)?]
  return (
    <Tappable
      aria-label={fullLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          isCompact && styles.compact,
          isCompact && !fill && styles.bare,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} size={19} color={colors[ink]} />}
          <Words kind="label" color={ink} style={styles.label}>
            {label}
          </Words>
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-label="Working"
            color={colors[ink]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  face: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
    justifyContent: "center",
  },
  compact: { minHeight: 36, paddingHorizontal: 12, paddingVertical: 6 },
  bare: { paddingHorizontal: 4 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 7,
  },
  hidden: { opacity: 0 },
  label: { textAlign: "center" },
})
