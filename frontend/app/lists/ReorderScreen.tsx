import type { ListDetail } from "@wishlist/contract"
import { lazy, Suspense, useState, type ReactElement } from "react"
import { showMenu } from "@/api/overlays"
import { BottomBar } from "@/components/BottomBar"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Spinner } from "@/components/Spinner"
import { StackScreen } from "@/components/StackScreen"
import { useKnownList } from "@/hooks/useLists"
import { useReorder } from "@/hooks/useReorder"
import { openWishes } from "@/utils/describeList"
import type { ScreenFor } from "../routes"

// Dragging takes 200 kB of script that nothing else needs.
const SortableWishes = lazy(async () => ({
  default: (await import("./SortableWishes")).SortableWishes,
}))

/** Dragging needs every row drawn, so a long list is reordered a part at a time. */
const PART = 30

function Wishes({ list }: { list: ListDetail }): ReactElement {
  const { move, movesFor } = useReorder(list)
  const [chosen, setChosen] = useState(0)
  const wishes = openWishes(list)
  const starts = wishes.flatMap((_, index) => (index % PART ? [] : index))
  const start = starts.includes(chosen) ? chosen : 0
  const nameOf = (first: number): string =>
    `${first + 1} to ${Math.min(first + PART, wishes.length)}`

  function choosePart(): void {
    showMenu(
      "Wishes to reorder",
      starts.map((first) => ({
        label: nameOf(first),
        isSelected: first === start,
        onPress: () => setChosen(first),
      }))
    )
  }

  return (
    <>
      <Suspense fallback={<Spinner />}>
        <SortableWishes
          key={start}
          items={wishes.slice(start, start + PART)}
          onMove={(id, index) => move(id, start + index)}
          onMenu={(item) => showMenu(item.title, movesFor(item))}
        />
      </Suspense>
      {starts.length > 1 && (
        <BottomBar>
          <Button
            label={`Wishes ${nameOf(start)} of ${wishes.length}`}
            look="neutral"
            icon="chevron-down"
            onPress={choosePart}
          />
        </BottomBar>
      )}
    </>
  )
}

export function ReorderScreen({
  route,
  navigation,
}: ScreenFor<"Reorder">): ReactElement {
  const query = useKnownList(route.params.id)
  return (
    <StackScreen
      title="Reorder wishes"
      subtitle="Drag a wish by its handle"
      fetchedAt={query.dataUpdatedAt}
      actions={<Button label="Done" look="plain" onPress={navigation.goBack} />}
    >
      <Loaded query={query}>{(list) => <Wishes list={list} />}</Loaded>
    </StackScreen>
  )
}
