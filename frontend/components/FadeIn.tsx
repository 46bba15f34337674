import type { ReactElement } from "react"
import type { ViewProps } from "react-native"
import Animated, {
  FadeIn as Entering,
  ReduceMotion,
} from "react-native-reanimated"

const ENTERING = Entering.duration(300).reduceMotion(ReduceMotion.System)

export function FadeIn(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTERING} {...props} />
}
