import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GAP, GUTTER } from "@/constants/layout"

type BlockProps = { children: ReactNode }

/** Content that is not a row, stacked inside the same side padding. */
export function Block({ children }: BlockProps): ReactElement {
  return <View style={styles.block}>{children}</View>
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: GAP },
})
