import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { type ComponentProps, type ReactElement } from "react"
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from "react-native"
import { PaperProvider } from "react-native-paper"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { queryClient } from "@/api/cache/query-client"
import { Icon } from "@/components/Icon"
import type { IconName } from "@/constants/icons"
import { COLUMN_WIDTH } from "@/constants/layout"
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme"
import { useStartup } from "@/hooks/useStartup"
import { Entrance } from "./Entrance"
import { FaultBoundary } from "./FaultBoundary"
import { Sheet } from "./Sheet"
import { Toast } from "./Toast"

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
}

export function App(): ReactElement | null {
  const isReady = useStartup()
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME
  const isWide = useWindowDimensions().width > COLUMN_WIDTH
  if (!isReady) return null

  return (
    <SafeAreaProvider style={{ backgroundColor: theme.tokens.ground }}>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style="auto" />
          <View
            style={[
              styles.column,
              isWide && styles.framed,
              { borderColor: theme.tokens.divider },
            ]}
          >
            <FaultBoundary>
              <Entrance />
            </FaultBoundary>
            <Toast />
          </View>
          <Sheet />
        </PaperProvider>
      </QueryClientProvider>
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
