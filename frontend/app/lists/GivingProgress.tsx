import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Words } from "@/components/Words"
import { useColors } from "@/hooks/useColors"
import type { Progress } from "@/utils/giftState"
import { dotted } from "@/utils/words"

/** For givers only. The owner's replies do not hold these numbers. */
export function GivingProgress({
  itemCount,
  takenCount,
  purchasedCount,
}: Progress): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.progress}>
      <View
        aria-hidden
        style={[styles.bar, { backgroundColor: colors.divider }]}
      >
        <View
          style={{ flex: purchasedCount, backgroundColor: colors.accent }}
        />
        <View
          style={{
            flex: takenCount - purchasedCount,
            backgroundColor: colors.amberBar,
          }}
        />
        <View style={{ flex: itemCount - takenCount }} />
      </View>
      <Words kind="detail">
        {dotted(
          `${takenCount} of ${itemCount} taken`,
          purchasedCount > 0 && `${purchasedCount} purchased`
        )}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: 4, marginTop: 4 },
  bar: { flexDirection: "row", height: 5, borderRadius: 3, overflow: "hidden" },
})
