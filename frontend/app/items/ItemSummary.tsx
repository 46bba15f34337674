import type { OwnerItem } from "@wishlist/contract"
import type { ReactElement, ReactNode } from "react"
import { openShopLink } from "@/api/device/shop-links"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { ItemFacts } from "@/components/ItemFacts"
import { LinkedWords } from "@/components/LinkedWords"
import { Photo } from "@/components/Photo"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { hostOf } from "@/utils/words"

type ItemSummaryProps = { item: OwnerItem; children?: ReactNode }

/** The item's own fields, which owner and givers see alike. */
export function ItemSummary({
  item,
  children,
}: ItemSummaryProps): ReactElement {
  const { url } = item
  return (
    <>
      {!!item.imageUrl && (
        <Photo
          uri={item.imageUrl}
          size="full"
          label={`Photo of ${item.title}`}
        />
      )}
      <Block>
        <Words selectable kind="display" level={2}>
          {item.title}
        </Words>
        <Wrap>
          <ItemFacts item={item} hasQuantity isLarge />
        </Wrap>
        {!!item.note && <LinkedWords selectable>{item.note}</LinkedWords>}
        {!!url && (
          <Button
            label={`Open ${hostOf(url)}`}
            icon="open-in-new"
            look="neutral"
            onPress={() => openShopLink(url)}
          />
        )}
        {children}
      </Block>
    </>
  )
}
