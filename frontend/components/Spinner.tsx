import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { useColors } from "@/hooks/useColors"

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useColors().accent}
      style={styles.spinner}
    />
  )
}

const styles = StyleSheet.create({
  spinner: { margin: 48 },
})
