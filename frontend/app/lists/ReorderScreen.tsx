import type { ListDetail } from "@wishlist/contract"
import { useEffect, useState, type ReactElement } from "react"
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

type Dragging = typeof import("./SortableWishes")

/** 200 kB of script that nothing else needs. React's `lazy` would hold its spinner for 300 ms. */
function useDragging(): Dragging | undefined {
  const [loaded, setLoaded] = useState<{ code?: Dragging; failure?: unknown }>(
    {}
  )
  useEffect(() => {
    import("./SortableWishes").then(
      (code) => setLoaded({ code }),
      (failure) => setLoaded({ failure })
    )
  }, [])
  if (loaded.failure) throw loaded.failure
  return loaded.code
}

/** Dragging needs every row drawn, so a long list is reordered a part at a time. */
const PART = 30

function Wishes({ list }: { list: ListDetail }): ReactElement {
  const { move, movesFor } = useReorder(list)
  const dragging = useDragging()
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

  if (!dragging) return <Spinner />
  return (
    <>
      <dragging.SortableWishes
        key={start}
        items={wishes.slice(start, start + PART)}
        onMove={(id, index) => move(id, start + index)}
        onMenu={(item) => showMenu(item.title, movesFor(item))}
      />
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
