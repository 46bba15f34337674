import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

type WrapProps = { children: ReactNode }

/** Side by side, and on to the next line when there is no room. */
export function Wrap({ children }: WrapProps): ReactElement {
  return <View style={styles.wrap}>{children}</View>
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
})
