import type { OwnerItem } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { ItemFacts } from "@/components/ItemFacts"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"
import { Thumbnail } from "./Thumbnail"

type WishRowProps = {
  item: OwnerItem
  hasThumbnail: boolean
  onOpen(id: string): void
  onMenu(item: OwnerItem): void
}

/** A wish as its owner sees it. Memoised, since a scrolling list asks for every row again. */
export const WishRow = memo(function WishRow({
  item,
  hasThumbnail,
  onOpen,
  onMenu,
}: WishRowProps): ReactElement {
  return (
    <Row
      testID="item"
      title={item.title}
      leading={hasThumbnail && <Thumbnail uri={item.thumbnailUrl} />}
      onPress={() => onOpen(item.id)}
      onMenu={() => onMenu(item)}
    >
      <Wrap>
        <ItemFacts item={item} hasQuantity hasShop />
      </Wrap>
    </Row>
  )
})
