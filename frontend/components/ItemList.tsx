import { useState, type ReactElement } from "react"
import { FlatList, StyleSheet, type FlatListProps } from "react-native"
import { ADD_BUTTON_CLEARANCE } from "@/constants/layout"
import { FadeIn } from "./FadeIn"

type ItemListProps<Item> = Pick<
  FlatListProps<Item>,
  "ListHeaderComponent" | "ListEmptyComponent"
> & {
  items: Item[]
  renderRow(item: Item): ReactElement
}

/** Draws only the rows near the screen. A row that arrives while it is open fades in. */
export function ItemList<Item extends { id: string }>({
  items,
  renderRow,
  ...parts
}: ItemListProps<Item>): ReactElement {
  const [startedWith] = useState(() => new Set(items.map(({ id }) => id)))
  return (
    <FlatList
      {...parts}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        startedWith.has(item.id) ? (
          renderRow(item)
        ) : (
          <FadeIn>{renderRow(item)}</FadeIn>
        )
      }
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
