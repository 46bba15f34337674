import { QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useColorScheme } from "react-native"
import { queryClient } from "@/api/cache/query-client"
import { DARK, LIGHT } from "@/constants/colors"
import { useStartup } from "@/hooks/useStartup"
import { Entrance } from "./Entrance"
import { FaultBoundary } from "./FaultBoundary"
import { Frame } from "./Frame"
import { Sheet } from "./Sheet"
import { Toast } from "./Toast"

export function App(): ReactElement | null {
  const isReady = useStartup()
  const colors = useColorScheme() === "dark" ? DARK : LIGHT
  if (!isReady) return null

  return (
    <QueryClientProvider client={queryClient}>
      <Frame colors={colors} overlay={<Sheet />}>
        <StatusBar style="auto" />
        <FaultBoundary>
          <Entrance />
        </FaultBoundary>
        <Toast />
      </Frame>
    </QueryClientProvider>
  )
}
