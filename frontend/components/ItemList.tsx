import { useState, type ReactElement } from "react"
import { FlatList, StyleSheet, type FlatListProps } from "react-native"
import { ADD_BUTTON_CLEARANCE } from "@/constants/layout"
import { FadeIn } from "./FadeIn"
import { Fold } from "./Fold"
import { SectionTitle } from "./SectionTitle"

export type ItemSection<Item> = {
  items: Item[]
  title: string
  detail?: string
  /** Its rows show only after a tap on its title. */
  isFolded?: boolean
}

type Entry<Item> = Item | { id: string; heading: ReactElement }

type ItemListProps<Item> = Pick<
  FlatListProps<Item>,
  "ListHeaderComponent" | "ListEmptyComponent"
> & {
  items: Item[]
  /** After the items. One that is empty is left out. */
  sections?: ItemSection<Item>[]
  renderRow(item: Item): ReactElement
}

/** Draws only the rows near the screen. A row that arrives while it is open fades in. */
export function ItemList<Item extends { id: string }>({
  items,
  sections = [],
  renderRow,
  ...parts
}: ItemListProps<Item>): ReactElement {
  const [startedWith] = useState(
    () =>
      new Set(
        [{ items }, ...sections].flatMap((part) =>
          part.items.map(({ id }) => id)
        )
      )
  )
  const [opened, setOpened] = useState<Record<string, boolean>>({})

  function entriesOf(section: ItemSection<Item>): Entry<Item>[] {
    const { items: rows, title, detail, isFolded } = section
    if (rows.length === 0) return []
    const isOpen = !isFolded || !!opened[title]
    const heading = isFolded ? (
      <Fold
        title={`${title} (${rows.length})`}
        isOpen={isOpen}
        onPress={() => setOpened({ ...opened, [title]: !isOpen })}
      />
    ) : (
      <SectionTitle title={title} detail={detail} />
    )
    return [{ id: title, heading }, ...(isOpen ? rows : [])]
  }

  function renderEntry({ item }: { item: Entry<Item> }): ReactElement {
    if ("heading" in item) return item.heading
    const row = renderRow(item)
    return startedWith.has(item.id) ? row : <FadeIn>{row}</FadeIn>
  }

  return (
    <FlatList
      {...parts}
      data={[...items, ...sections.flatMap(entriesOf)]}
      keyExtractor={({ id }) => id}
      renderItem={renderEntry}
      initialNumToRender={10}
      // A row or two at a time, and often, so that no frame of a scroll is long.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      scrollEventThrottle={16}
      windowSize={4}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
})
