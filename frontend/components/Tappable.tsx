import type { ReactElement, ReactNode } from "react"
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import { TOUCH_TARGET } from "@/constants/layout"
import { unlessSecondTap } from "./secondTap"

type TappableProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  /** Every tap counts, as on a stepper. */
  isRepeatable?: boolean
  onPress(): void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/**
 * Large enough for a thumb, and dims while pressed. A double tap is one press: its
 * second half reaches neither this nor whatever has taken its place.
 */
export function Tappable({
  role = "button",
  style,
  isRepeatable,
  onPress,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={(event) =>
        isRepeatable ? onPress() : unlessSecondTap(event, onPress)
      }
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
  },
  pressed: { opacity: 0.6 },
})
