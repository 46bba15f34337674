import { useRef, type ReactElement, type ReactNode } from "react"
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type ScrollView,
} from "react-native"
import { GUTTER } from "@/constants/layout"
import { Scroll } from "./Scroll"

type FieldScrollProps = { children: ReactNode }

/**
 * A form's fields. The one being typed in stays in view when the keyboard takes
 * room or its text grows: iOS does that for a field of one line only.
 */
export function FieldScroll({ children }: FieldScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null)
  const fields = useRef<View>(null)
  const view = useRef({ top: 0, height: 0 })

  function revealFocused(): void {
    if (Platform.OS !== "ios" || !fields.current) return
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      fields.current,
      (_left, top, _width, height) => {
        const y = top + height + GUTTER - view.current.height
        if (y > view.current.top) scroll.current?.scrollTo({ y })
      }
    )
  }

  return (
    <Scroll
      ref={scroll}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height
        revealFocused()
      }}
      onContentSizeChange={revealFocused}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y
      }}
      scrollEventThrottle={100}
    >
      <View ref={fields} collapsable={false} style={styles.fields}>
        {children}
      </View>
    </Scroll>
  )
}

const styles = StyleSheet.create({
  fields: { padding: GUTTER, gap: GUTTER },
})
