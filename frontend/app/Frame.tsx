import type { ComponentProps, ReactElement, ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { PaperProvider } from "react-native-paper"
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context"
import { Icon } from "@/components/Icon"
import type { IconName } from "@/constants/icons"
import { COLUMN_WIDTH } from "@/constants/layout"
import type { AppTheme } from "@/constants/theme"

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
}

// Without a first guess, nothing is drawn until the insets have been measured.
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
}

type FrameProps = {
  theme: AppTheme
  /** Covers the whole window. */
  overlay?: ReactNode
  children: ReactNode
}

/** The theme, and the column that every screen stands in. */
export function Frame({ theme, overlay, children }: FrameProps): ReactElement {
  const isWide = useWindowDimensions().width > COLUMN_WIDTH
  return (
    <SafeAreaProvider
      initialMetrics={METRICS}
      style={{ backgroundColor: theme.tokens.ground }}
    >
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <View
          style={[
            styles.column,
            isWide && styles.framed,
            { borderColor: theme.tokens.divider },
          ]}
        >
          {children}
        </View>
        {overlay}
      </PaperProvider>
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
