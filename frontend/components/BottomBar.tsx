import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

type BottomBarProps = { children: ReactNode }

/** Stays in reach under what scrolls, and above the keyboard. */
export function BottomBar({ children }: BottomBarProps): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.bar, { borderTopColor: colors.divider }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
})
