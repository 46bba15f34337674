import type { GestureResponderEvent } from "react-native"
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@/constants/layout"

/** A browser gives a tap to whatever is there once it has time, be it a link or a field. */
function shieldSpot({ clientX, clientY }: MouseEvent): void {
  const shield = document.createElement("div")
  Object.assign(shield.style, {
    position: "fixed",
    zIndex: 100_000,
    left: `${clientX - DOUBLE_TAP_REACH}px`,
    top: `${clientY - DOUBLE_TAP_REACH}px`,
    width: `${2 * DOUBLE_TAP_REACH}px`,
    height: `${2 * DOUBLE_TAP_REACH}px`,
    cursor: "pointer",
    touchAction: "manipulation",
    webkitTapHighlightColor: "transparent",
  })
  let timer: ReturnType<typeof setTimeout>
  function liftSoon(): void {
    clearTimeout(timer)
    timer = setTimeout(() => shield.remove(), DOUBLE_TAP_MS)
  }
  // On a slow phone, a tap's click comes long after its touch.
  shield.onpointerdown = liftSoon
  // The focus stays where it is, and so does the keyboard.
  shield.onmousedown = (event) => event.preventDefault()
  document.body.append(shield)
  // The time counts from when the first tap's result is drawn.
  requestAnimationFrame(liftSoon)
}

/** Runs a press, and covers its spot for as long as a second tap may follow. */
export function unlessSecondTap(
  event: GestureResponderEvent,
  press: () => void
): void {
  const click: unknown = event.nativeEvent
  // A key or a screen reader clicks with no count, and at no place.
  if (click instanceof MouseEvent && click.detail > 0) shieldSpot(click)
  press()
}
