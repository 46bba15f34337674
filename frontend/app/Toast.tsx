import { useEffect, type ReactElement } from "react"
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useOverlays } from "@/api/overlays"
import { Words } from "@/components/Words"
import { ADD_BUTTON_CLEARANCE, GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

const SHOWN_MS = 4000

export function Toast(): ReactElement {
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

  // The layer is always there, since it only learns of a keyboard that opens after it.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && (
        <View
          role="alert"
          style={[
            styles.pill,
            {
              backgroundColor: colors.text,
              marginBottom: bottom + ADD_BUTTON_CLEARANCE,
            },
          ]}
        >
          <Words kind="label" color="ground" style={styles.text}>
            {toast.message}
          </Words>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    justifyContent: "flex-end",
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
