import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useColors } from "@/hooks/useColors"

type GivingProgressProps = Record<
  "itemCount" | "takenCount" | "purchasedCount",
  number
>

/** For givers only, beside words that say the same. The owner's replies do not hold these numbers. */
export function GivingProgress({
  itemCount,
  takenCount,
  purchasedCount,
}: GivingProgressProps): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={{ flex: purchasedCount, backgroundColor: colors.accent }} />
      <View
        style={{
          flex: takenCount - purchasedCount,
          backgroundColor: colors.amberBar,
        }}
      />
      <View style={{ flex: itemCount - takenCount }} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 4,
    marginVertical: 3,
    borderRadius: 2,
    overflow: "hidden",
  },
})
