import type { ReactElement } from "react"
import { FlatList, StyleSheet } from "react-native"
import { ADD_BUTTON_CLEARANCE } from "@/constants/layout"

export type RowWindowProps<Entry> = {
  entries: Entry[]
  render(entry: Entry): ReactElement
}

/** Scrolls a long list, and draws only the entries near the screen. */
export function RowWindow<Entry extends { id: string }>({
  entries,
  render,
}: RowWindowProps<Entry>): ReactElement {
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => render(item)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
})
