import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useOverlays } from "@/api/overlays"
import { Words } from "@/components/Words"
import { ADD_BUTTON_CLEARANCE, GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

const SHOWN_MS = 4000

export function Toast(): ReactElement | null {
  const toast = useOverlays((overlays) => overlays.toast)
  const colors = useColors()
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      SHOWN_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View
      role="alert"
      style={[styles.place, { bottom: bottom + ADD_BUTTON_CLEARANCE }]}
    >
      <View style={[styles.pill, { backgroundColor: colors.text }]}>
        <Words kind="label" color="ground" style={styles.text}>
          {toast.message}
        </Words>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: 22,
  },
  text: { textAlign: "center" },
})
