import type { GestureResponderEvent } from "react-native"
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@/constants/layout"

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 }

/**
 * Runs a press, unless it is the second half of a double tap. It goes by when the
 * finger left the glass, which a busy phone reports truly however late it does so.
 */
export function unlessSecondTap(
  event: GestureResponderEvent | undefined,
  press: () => void
): void {
  // A screen reader's press has no place.
  if (event?.nativeEvent.pageX === undefined) return press()
  const { timestamp, pageX, pageY } = event.nativeEvent
  const isSecond =
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP_REACH
  if (isSecond) return
  last = { timestamp, pageX, pageY }
  press()
}
