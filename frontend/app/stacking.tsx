import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ReactElement } from "react"

export type Stacking = {
  screenOptions: NativeStackNavigationOptions
  screenLayout?(props: { children: ReactElement }): ReactElement
}

/** Each screen draws its own header. */
export const STACKING: Stacking = { screenOptions: { headerShown: false } }
