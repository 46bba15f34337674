import type { ComponentProps, ReactElement } from "react"
import { Platform, ScrollView } from "react-native"

type ScrollProps = ComponentProps<typeof ScrollView> & {
  ref?: React.Ref<ScrollView>
}

/** A keyboard can scroll it in a browser, and a tap on a button is not spent on closing the keypad. */
export function Scroll(props: ScrollProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      {...props}
    />
  )
}
