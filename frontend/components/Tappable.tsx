import type { ReactElement, ReactNode } from "react"
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import { TOUCH_TARGET } from "@/constants/layout"

type TappableProps = Omit<PressableProps, "style" | "children"> & {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Large enough for a thumb, and dims while pressed. */
export function Tappable({
  role = "button",
  style,
  ...props
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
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
