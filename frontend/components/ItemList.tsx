import { useState, type ReactElement } from "react"
import { FadeIn } from "./FadeIn"
import { Fold } from "./Fold"
import { RowWindow } from "./RowWindow"
import { SectionTitle } from "./SectionTitle"

type Section<Item> = {
  title: string
  detail?: string
  items: Item[]
  /** Its rows show only after a tap on its title. */
  isFolded?: boolean
  /** After its rows. A section with neither is left out. */
  footer?: ReactElement | false
}

type Entry<Item> = Item | { id: string; element: ReactElement }

type ItemListProps<Item> = {
  ListHeaderComponent?: ReactElement
  ListEmptyComponent?: ReactElement
  ListFooterComponent?: ReactElement
  items?: Item[]
  /** After the items. */
  sections?: Section<Item>[]
  renderRow(item: Item): ReactElement
}

function entryOf(id: string, element?: ReactElement | false): Entry<never>[] {
  return element ? [{ id, element }] : []
}

/** Rows under a header and in sections. A row that arrives while it is open fades in. */
export function ItemList<Item extends { id: string }>({
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  items = [],
  sections = [],
  renderRow,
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

  function entriesOf(section: Section<Item>): Entry<Item>[] {
    const { items: rows, title, detail, isFolded, footer } = section
    const body = [...rows, ...entryOf(`after ${title}`, footer)]
    if (body.length === 0) return []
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
    return [...entryOf(title, heading), ...(isOpen ? body : [])]
  }

  function render(entry: Entry<Item>): ReactElement {
    if ("element" in entry) return entry.element
    const row = renderRow(entry)
    return startedWith.has(entry.id) ? row : <FadeIn>{row}</FadeIn>
  }

  return (
    <RowWindow
      entries={[
        ...entryOf("header", ListHeaderComponent),
        ...entryOf("empty", items.length === 0 && ListEmptyComponent),
        ...items,
        ...sections.flatMap(entriesOf),
        ...entryOf("footer", ListFooterComponent),
      ]}
      render={render}
    />
  )
}
