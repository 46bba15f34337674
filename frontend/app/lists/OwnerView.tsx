import type { OwnerList } from "@wishlist/contract"
import type { ReactElement } from "react"
import { AddButton } from "@/components/AddButton"
import { ItemList } from "@/components/ItemList"
import { Notice } from "@/components/Notice"
import { JOINT_PROMISE, OWNER_PROMISE } from "@/constants/labels"
import { ListNote } from "./ListNote"
import { NextOccasionOffer } from "./NextOccasionOffer"
import { NoWishes } from "./NoWishes"
import { useWishActions } from "./useWishActions"
import { WishRow } from "./WishRow"

type OwnerViewProps = { list: OwnerList }

export function OwnerView({ list }: OwnerViewProps): ReactElement {
  const { open, add, editsOf } = useWishActions(list)
  const wanted = list.items.filter((item) => !item.isReceived)
  const received = list.items.filter((item) => item.isReceived)
  const hasPhotos = list.items.some((item) => item.thumbnailUrl)

  return (
    <>
      <ItemList
        ListHeaderComponent={
          <>
            <Notice
              icon="eye-off-outline"
              tone="accent"
              text={list.holders.length > 1 ? JOINT_PROMISE : OWNER_PROMISE}
            />
            <NextOccasionOffer list={list} />
            <ListNote note={list.note} />
          </>
        }
        ListEmptyComponent={<NoWishes list={list} onAdd={add} />}
        items={wanted}
        sections={[{ title: "Received", items: received, isFolded: true }]}
        renderRow={(item) => (
          <WishRow
            item={item}
            hasThumbnail={hasPhotos}
            onOpen={open}
            editsOf={editsOf}
          />
        )}
      />
      {wanted.length > 0 && <AddButton label="Add a wish" onPress={add} />}
    </>
  )
}
