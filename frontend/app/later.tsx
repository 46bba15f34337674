import {
  createElement,
  useEffect,
  useState,
  type ElementType,
  type ReactElement,
} from "react"
import { create } from "zustand"
import { queryClient } from "@/api/cache/query-client"
import { keepAppShell } from "@/api/device/app-shell"
import { Spinner } from "@/components/Spinner"

type Screens = typeof import("./later-screens")

const QUIET_MS = 700

const useScreens = create<Screens | null>(() => null)

async function loadScreens(): Promise<void> {
  useScreens.setState(await import("./later-screens"), true)
}

/** Fetches the rest of the app once the first screen has its data. Returns a function that cancels that. */
export function prepareLaterScreens(): () => void {
  const timer = setInterval(() => {
    if (queryClient.isFetching()) return
    clearInterval(timer)
    // A failure shows when one of the screens is opened.
    loadScreens().then(keepAppShell, () => {})
  }, QUIET_MS)
  return () => clearInterval(timer)
}

function Downloading(): ReactElement {
  const [failure, setFailure] = useState<Error>()
  useEffect(() => void loadScreens().catch(setFailure), [])
  if (failure) throw failure
  return <Spinner />
}

/**
 * Unlike React's `lazy`, it draws at once when the code is there, and tries again
 * after a failure. With a stand-in it hastens no download, so a list may use it.
 */
export function later<Name extends keyof Screens>(
  name: Name,
  standIn: ElementType = Downloading
): Screens[Name] {
  function Later(props: object): ReactElement {
    const screens = useScreens()
    return createElement(screens ? screens[name] : standIn, props)
  }
  return Later as Screens[Name]
}
