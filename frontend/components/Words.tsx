import type { ReactElement } from "react"
import { Platform, StyleSheet, Text, type TextProps } from "react-native"
import type { Colors } from "@/constants/colors"
import { REGULAR, SEMIBOLD } from "@/constants/fonts"
import { useColors } from "@/hooks/useColors"

/* eslint-disable react-native/no-unused-styles -- A kind is looked up by name. */
const KINDS = StyleSheet.create({
  display: { ...SEMIBOLD, fontSize: 26, lineHeight: 32 },
  heading: { ...SEMIBOLD, fontSize: 19, lineHeight: 24 },
  title: { ...SEMIBOLD, fontSize: 16, lineHeight: 21 },
  body: { ...REGULAR, fontSize: 16, lineHeight: 23 },
  detail: { ...REGULAR, fontSize: 14, lineHeight: 19 },
  label: { ...SEMIBOLD, fontSize: 15, lineHeight: 20 },
  small: { ...SEMIBOLD, fontSize: 12.5, lineHeight: 17 },
})

type WordsProps = TextProps & {
  kind?: keyof typeof KINDS
  color?: keyof Colors
  /** Makes it a heading of that level. */
  level?: 1 | 2
}

/** Not Paper's Text, which builds its styles anew for each of a long list's many texts. */
export function Words({
  kind = "body",
  color = kind === "detail" || kind === "small" ? "muted" : "text",
  level,
  style,
  ...props
}: WordsProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      {...props}
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles.text, KINDS[kind], { color: colors[color] }, style]}
    />
  )
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    textAlign: "left",
    // A browser would not break a long word.
    ...Platform.select({ web: { overflowWrap: "anywhere" } as object }),
  },
})
