import type { ReactElement } from "react"
import { StyleSheet, Text } from "react-native"
import glyphs from "@/assets/icons.json"
import type { IconName } from "@/constants/icons"

type IconProps = { name: IconName; color?: string; size?: number }

/** Decoration only: whatever shows one also has words for a screen reader. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "icons" },
})
