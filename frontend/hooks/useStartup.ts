import { loadAsync } from "expo-font"
import { addEventListener } from "expo-linking"
import * as SplashScreen from "expo-splash-screen"
import { useEffect, useState } from "react"
import { Platform } from "react-native"
import { arriveAt, restoreArrival } from "@/api/auth/arrival"
import { watchOtherTabs } from "@/api/auth/other-tabs"
import { resumeSession } from "@/api/auth/session"
import { currentToken } from "@/api/auth/session-store"
import { finishSignOuts } from "@/api/auth/sign-out"
import { watchConnectivity } from "@/api/rest/connectivity"
import { keepLive } from "@/api/socket/keep-live"
import { FONT_FILES } from "@/constants/fonts"

void SplashScreen.preventAutoHideAsync()

/** True once the first screen can be drawn. Nothing here waits for the server. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    const fonts = loadAsync(FONT_FILES).catch(() => {})
    void Promise.allSettled([
      restoreArrival(),
      resumeSession(),
      // A browser draws the text again when its font arrives.
      Platform.OS !== "web" && fonts,
    ]).then(() => setIsReady(true))
    // Once signed in, the navigator takes the links.
    const links = addEventListener(
      "url",
      ({ url }) => currentToken() ?? arriveAt(url)
    )
    const stops = [
      watchConnectivity(),
      watchOtherTabs(),
      finishSignOuts(),
      keepLive(),
    ]
    return () => {
      links.remove()
      for (const stop of stops) stop()
    }
  }, [])

  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return isReady
}
