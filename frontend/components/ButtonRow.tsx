import { Children, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GAP } from "@/constants/layout"

type ButtonRowProps = { children: ReactNode }

/** Buttons of equal width, side by side. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={styles.share}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  share: { flex: 1 },
})
