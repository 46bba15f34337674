import type { OwnerItem } from "@wishlist/contract"
import type { ReactElement } from "react"
import { ItemFacts } from "@/components/ItemFacts"
import { Photo } from "@/components/Photo"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"

type WishRowProps = {
  item: OwnerItem
  onPress(): void
  onMenu(): void
}

/** A wish as its owner sees it. */
export function WishRow({ item, ...controls }: WishRowProps): ReactElement {
  return (
    <Row
      testID="item"
      title={item.title}
      leading={
        !!item.thumbnailUrl && <Photo uri={item.thumbnailUrl} size="row" />
      }
      {...controls}
    >
      <Wrap>
        <ItemFacts item={item} hasQuantity hasShop />
      </Wrap>
    </Row>
  )
}
