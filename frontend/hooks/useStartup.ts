import { useFonts } from "expo-font"
import { addEventListener } from "expo-linking"
import * as SplashScreen from "expo-splash-screen"
import { useEffect, useState } from "react"
import { arriveAt, restoreArrival } from "@/api/auth/arrival"
import { resumeSession } from "@/api/auth/session"
import { currentToken } from "@/api/auth/session-store"
import { watchConnectivity } from "@/api/rest/connectivity"
import { FONT_FILES } from "@/constants/fonts"

void SplashScreen.preventAutoHideAsync()

/** True once the first screen can be drawn. Nothing here waits for the server. */
export function useStartup(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES)
  const [isRestored, setIsRestored] = useState(false)
  const isReady = isRestored && (hasFonts || fontError !== null)

  useEffect(() => {
    void Promise.allSettled([restoreArrival(), resumeSession()]).then(() =>
      setIsRestored(true)
    )
    // Once signed in, the navigator takes the links.
    const links = addEventListener(
      "url",
      ({ url }) => currentToken() ?? arriveAt(url)
    )
    const stopWatching = watchConnectivity()
    return () => {
      links.remove()
      stopWatching()
    }
  }, [])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady
}
