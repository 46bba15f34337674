import type { ReactElement } from "react"
import { Platform, StyleSheet, type TextProps } from "react-native"
import { Text } from "react-native-paper"
import type { Colors } from "@/constants/colors"
import { useColors } from "@/hooks/useColors"

const KINDS = {
  display: ["headlineSmall", "text"],
  heading: ["titleLarge", "text"],
  title: ["titleMedium", "text"],
  body: ["bodyLarge", "text"],
  detail: ["bodyMedium", "muted"],
  label: ["labelLarge", "text"],
  small: ["labelMedium", "muted"],
} as const

type WordsProps = TextProps & {
  kind?: keyof typeof KINDS
  color?: keyof Colors
  /** Makes it a heading of that level. */
  level?: 1 | 2
}

export function Words({
  kind = "body",
  color,
  level,
  style,
  children,
  ...props
}: WordsProps): ReactElement {
  const [variant, usualColor] = KINDS[kind]
  const colors = useColors()
  return (
    <Text
      {...props}
      {...(level && { role: "heading", "aria-level": level })}
      variant={variant}
      style={[styles.text, { color: colors[color ?? usualColor] }, style]}
    >
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  // Paper would force left-to-right on Arabic, and a browser would not break a long word.
  text: {
    flexShrink: 1,
    writingDirection: "auto",
    ...Platform.select({ web: { overflowWrap: "anywhere" } as object }),
  },
})
