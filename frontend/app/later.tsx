import { useEffect, type ComponentType, type ReactElement } from "react"
import { create } from "zustand"
import { Spinner } from "@/components/Spinner"

type Screens = typeof import("./later-screens")

const useLater = create<{ screens?: Screens; failure?: unknown }>(() => ({}))

/** Fetches the screens that a list paints without. A failure shows only when one is opened. */
export async function loadLaterScreens(): Promise<void> {
  useLater.setState({ screens: await import("./later-screens") })
}

/** Unlike React's `lazy`, it draws at once when the code is there, and tries again after a failure. */
export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  function Later(props: object): ReactElement {
    const { screens, failure } = useLater()
    useEffect(() => {
      loadLaterScreens().catch((error) => useLater.setState({ failure: error }))
    }, [])
    if (!screens && failure) throw failure
    const Screen = screens?.[name] as ComponentType | undefined
    return Screen ? <Screen {...props} /> : <Spinner />
  }
  return Later as Screens[Name]
}
