import { useIsFocused } from "@react-navigation/native"
import { useDeferredValue, type CSSProperties, type ReactElement } from "react"
import type { Stacking } from "./stacking"
import { stackingRouter } from "./stackingRouter"

const SHOWN: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
}
const COVERED: CSSProperties = { ...SHOWN, visibility: "hidden" }

/** Hides a covered screen or tab but keeps it laid out, or a long list would lose its place. */
function Layer({ children }: { children: ReactElement }): ReactElement {
  const isOnTop = useIsFocused()
  // A link opens a list over its tab, which can wait until the list is painted.
  const isDrawn = useDeferredValue(true, isOnTop)
  return (
    <div inert={!isOnTop} style={isOnTop ? SHOWN : COVERED}>
      {isDrawn && children}
    </div>
  )
}

// The stack takes a covered screen out of the layout, unless a transparent modal covers it.
export const STACKING: Stacking = {
  UNSTABLE_router: stackingRouter,
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <Layer>{children}</Layer>,
}
