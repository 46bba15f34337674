import type { GiverItem, GiverList } from "@wishlist/contract"
import type { ReactElement } from "react"
import { EmptyState } from "@/components/EmptyState"
import { ItemList } from "@/components/ItemList"
import { useFreeFilter } from "@/hooks/useFreeFilter"
import { openWishes } from "@/utils/describeList"
import { isOverBudget } from "@/utils/giftState"
import { recipientOf } from "@/utils/people"
import { GiftRow } from "./GiftRow"
import { GiverNotice } from "./GiverNotice"
import { GiverTools } from "./GiverTools"
import { ListNote } from "./ListNote"
import { NextOccasionOffer } from "./NextOccasionOffer"
import { NoWishes } from "./NoWishes"
import { useWishActions } from "./useWishActions"

type GiverViewProps = { list: GiverList }

function placeOf(item: GiverItem): "wish" | "suggestion" | "received" | "past" {
  if (item.isReceived) return "received"
  if (item.isPast) return "past"
  return item.isSuggestion ? "suggestion" : "wish"
}

/** Also a keeper's screen, whose rows can be edited as well as reserved. */
export function GiverView({ list }: GiverViewProps): ReactElement {
  const { open, add, editsOf } = useWishActions(list)
  const { shown, isFreeOnly, toggle } = useFreeFilter(list.items)
  const isKeeper = list.role === "keeper"
  const hasPhotos = list.items.some((item) => item.thumbnailUrl)
  const at = (place: ReturnType<typeof placeOf>): GiverItem[] =>
    shown.filter((item) => placeOf(item) === place)
  const suggestions = at("suggestion")

  function whenEmpty(): ReactElement | undefined {
    const hasWishes = openWishes(list).length > 0
    if (suggestions.length > 0) return undefined
    if (isKeeper && !hasWishes) return <NoWishes list={list} onAdd={add} />
    const none = list.items.length > 0 ? "No wishes left" : "No wishes yet"
    return (
      <EmptyState
        icon="lightbulb-outline"
        title={hasWishes ? "Everything is taken" : none}
        message={
          isKeeper
            ? "Have another idea? Add a wish."
            : `Have an idea? ${recipientOf(list)} will not see what you suggest.`
        }
      />
    )
  }

  return (
    <ItemList
      ListHeaderComponent={
        <>
          <GiverNotice list={list} />
          <NextOccasionOffer list={list} />
          <ListNote note={list.note} />
          <GiverTools list={list} isFiltered={isFreeOnly} onFilter={toggle} />
        </>
      }
      ListEmptyComponent={whenEmpty()}
      items={at("wish")}
      sections={[
        {
          title: "Suggestions",
          detail: list.forName ? undefined : `Hidden from ${recipientOf(list)}`,
          items: suggestions,
        },
        { title: "Received", items: at("received"), isFolded: true },
        { title: "Past suggestions", items: at("past"), isFolded: true },
      ]}
      renderRow={(item) => (
        <GiftRow
          item={item}
          hasThumbnail={hasPhotos}
          isOverBudget={isOverBudget(item, list.exchange)}
          onOpen={open}
          editsOf={
            isKeeper && !item.isSuggestion && !item.isRemoved
              ? editsOf
              : undefined
          }
        />
      )}
    />
  )
}
