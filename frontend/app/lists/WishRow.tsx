import type { OwnerItem } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { showMenu, type MenuAction } from "@/api/overlays"
import { ItemFacts } from "@/components/ItemFacts"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"
import { Thumbnail } from "./Thumbnail"

type WishRowProps = {
  item: OwnerItem
  hasThumbnail: boolean
  onOpen(id: string): void
  editsOf(item: OwnerItem): MenuAction[]
}

/** A wish as its owner sees it. Memoised, since a scrolling list asks for every row again. */
export const WishRow = memo(function WishRow({
  item,
  hasThumbnail,
  onOpen,
  editsOf,
}: WishRowProps): ReactElement {
  return (
    <Row
      testID="item"
      title={item.title}
      titleColor={item.isReceived ? "muted" : "text"}
      leading={hasThumbnail && <Thumbnail uri={item.thumbnailUrl} />}
      onPress={() => onOpen(item.id)}
      onMenu={() => showMenu(item.title, editsOf(item))}
    >
      <Wrap>
        <ItemFacts item={item} hasQuantity hasShop />
      </Wrap>
    </Row>
  )
})
