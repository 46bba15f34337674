import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Screen, type ScreenProps } from "./Screen"

/** Apart from Screen, so that signing in does not have to load the navigator. */
export function StackScreen(props: ScreenProps): ReactElement {
  const navigation = useNavigation()
  return <Screen {...props} onBack={() => navigation.goBack()} />
}
