import type { OwnerItem } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { formatMoney } from "@/utils/money"
import { dotted, hostOf } from "@/utils/words"
import { Pill } from "./Pill"
import { Words } from "./Words"

type ItemFactsProps = {
  item: OwnerItem
  hasQuantity?: boolean
  hasShop?: boolean
  isLarge?: boolean
}

/** What the item's author said of it, for a Wrap. */
export function ItemFacts({
  item,
  hasQuantity,
  hasShop,
  isLarge,
}: ItemFactsProps): ReactElement {
  const isSeveral = item.quantity > 1
  const facts = dotted(
    item.price &&
      `${formatMoney(item.price, item.currency, LOCALE)}${isSeveral ? " each" : ""}`,
    hasQuantity && isSeveral && `${item.quantity} wanted`,
    item.priority === "low" && "Low priority",
    hasShop && item.url && hostOf(item.url)
  )
  return (
    <>
      {!!facts && <Words kind={isLarge ? "title" : "detail"}>{facts}</Words>}
      {item.priority === "high" && (
        <Pill label="Top wish" tone="violet" icon="star" />
      )}
    </>
  )
}
