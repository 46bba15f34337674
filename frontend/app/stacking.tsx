import type { NativeStackNavigationOptions } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { stackingRouter } from "./stackingRouter"

export type Stacking = {
  UNSTABLE_router: typeof stackingRouter
  screenOptions: NativeStackNavigationOptions
  screenLayout?(props: { children: ReactElement }): ReactElement
}

/** Each screen draws its own header. */
export const STACKING: Stacking = {
  UNSTABLE_router: stackingRouter,
  screenOptions: { headerShown: false },
}
