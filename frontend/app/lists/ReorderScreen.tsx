import type { ListDetail } from "@wishlist/contract"
import { lazy, Suspense, type ReactElement } from "react"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Spinner } from "@/components/Spinner"
import { StackScreen } from "@/components/StackScreen"
import { useKnownList } from "@/hooks/useLists"
import { useReorder } from "@/hooks/useReorder"
import type { ScreenFor } from "../routes"

// Dragging takes 200 kB of script that nothing else needs.
const SortableWishes = lazy(async () => ({
  default: (await import("./SortableWishes")).SortableWishes,
}))

function Wishes({ list }: { list: ListDetail }): ReactElement {
  return <SortableWishes items={list.items} onMove={useReorder(list).move} />
}

/** A screen of its own, since dragging needs every row drawn and the list draws only those in view. */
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
      <Suspense fallback={<Spinner />}>
        <Loaded query={query}>{(list) => <Wishes list={list} />}</Loaded>
      </Suspense>
    </StackScreen>
  )
}
