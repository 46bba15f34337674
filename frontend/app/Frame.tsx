import type { ReactElement, ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import type { Colors } from "@/constants/colors"
import { COLUMN_WIDTH } from "@/constants/layout"
import { ColorsContext } from "@/hooks/useColors"

// Without a first guess, nothing is drawn until the insets have been measured.
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
}

type FrameProps = {
  colors: Colors
  /** Covers the whole window. */
  overlay?: ReactNode
  children: ReactNode
}

/** The colours, and the column that every screen stands in. */
export function Frame({ colors, overlay, children }: FrameProps): ReactElement {
  const isWide = useWindowDimensions().width > COLUMN_WIDTH
  return (
    <SafeAreaProvider
      initialMetrics={METRICS}
      style={{ backgroundColor: colors.ground }}
    >
      <ColorsContext value={colors}>
        <View
          style={[
            styles.column,
            isWide && styles.framed,
            { borderColor: colors.divider },
          ]}
        >
          {children}
        </View>
        {overlay}
      </ColorsContext>
    </SafeAreaProvider>
  )
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: COLUMN_WIDTH,
  },
  framed: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
})
