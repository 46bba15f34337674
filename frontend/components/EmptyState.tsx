import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { IconName } from "@/constants/icons"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Words } from "./Words"

type EmptyStateProps = {
  icon: IconName
  title: string
  message: string
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: colors.accentSoft }]}>
        <Icon name={icon} size={34} color={colors.accent} />
      </View>
      <Words kind="heading" level={2} style={styles.centred}>
        {title}
      </Words>
      <Words color="muted" style={styles.centred}>
        {message}
      </Words>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 32,
    paddingTop: 56,
    paddingBottom: 24,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 8,
  },
  centred: { textAlign: "center", maxWidth: 340 },
  actions: { gap: 6, marginTop: 12, maxWidth: "100%" },
})
