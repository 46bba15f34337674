import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useColorScheme } from "react-native"
import { queryClient } from "@/api/cache/query-client"
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme"
import { useStartup } from "@/hooks/useStartup"
import { Entrance } from "./Entrance"
import { FaultBoundary } from "./FaultBoundary"
import { Frame } from "./Frame"
import { Sheet } from "./Sheet"
import { Toast } from "./Toast"

export function App(): ReactElement | null {
  const isReady = useStartup()
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME
  if (!isReady) return null

  return (
    <QueryClientProvider client={queryClient}>
      <Frame theme={theme} overlay={<Sheet />}>
        <StatusBar style="auto" />
        <FaultBoundary>
          <Entrance />
        </FaultBoundary>
        <Toast />
      </Frame>
    </QueryClientProvider>
  )
}
