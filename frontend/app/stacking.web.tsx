import { useIsFocused } from "@react-navigation/native"
import type { CSSProperties, ReactElement } from "react"
import type { Stacking } from "./stacking"

const SHOWN: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  flex: 1,
  minHeight: 0,
}
const COVERED: CSSProperties = { ...SHOWN, visibility: "hidden" }

function Layer({ children }: { children: ReactElement }): ReactElement {
  const isOnTop = useIsFocused()
  return (
    <div inert={!isOnTop} style={isOnTop ? SHOWN : COVERED}>
      {children}
    </div>
  )
}

// The stack would take a covered screen out of the layout, and a long list would
// lose its place. As a transparent modal it stays laid out, and Layer hides it.
export const STACKING: Stacking = {
  screenOptions: { headerShown: false, presentation: "transparentModal" },
  screenLayout: ({ children }) => <Layer>{children}</Layer>,
}
