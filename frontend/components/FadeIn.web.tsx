import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

/** A browser fades by itself, which spares a list the download of Reanimated. */
export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const isStill = matchMedia("(prefers-reduced-motion: reduce)").matches
  return <View {...props} style={[!isStill && styles.entering, style]} />
}

const styles = StyleSheet.create({
  entering: {
    animationKeyframes: [{ from: { opacity: 0 } }],
    animationDuration: "300ms",
  } as object,
})
