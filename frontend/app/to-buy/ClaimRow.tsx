import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { openShopLink } from "@/api/device/shop-links"
import { showMenu } from "@/api/overlays"
import { Badges } from "@/components/Badges"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"
import { useClaimWriter } from "@/hooks/useClaims"
import { useColors } from "@/hooks/useColors"
import { warningsOf } from "@/utils/giftState"
import { formatMoney } from "@/utils/money"
import type { Gift } from "@/utils/toBuy"
import { dotted, hostOf } from "@/utils/words"

type ClaimRowProps = {
  gift: Gift
  /** For a person with several lists. */
  namesList: boolean
}

export function ClaimRow({ gift, namesList }: ClaimRowProps): ReactElement {
  const navigation = useNavigation()
  const colors = useColors()
  const { item, list, ...claim } = gift
  const { change, release, clear } = useClaimWriter(item)
  const { qty, isPast } = claim
  const { url } = item
  const isPurchased = claim.status === "purchased"
  const toggle = (): void =>
    change(claim, { status: isPurchased ? "reserved" : "purchased" })
  const price = item.price && formatMoney(item.price, item.currency, LOCALE)
  const warnings = warningsOf(item)

  function openMenu(): void {
    showMenu(item.title, [
      list.canOpen && {
        label: "Show details",
        icon: "gift-outline",
        onPress: () => navigation.navigate("Item", { id: item.id }),
      },
      !!url && {
        label: `Open ${hostOf(url)}`,
        icon: "open-in-new",
        onPress: () => openShopLink(url),
      },
      isPurchased
        ? { label: "Undo purchase", icon: "undo", onPress: toggle }
        : { label: "Release", icon: "close", onPress: () => release(claim) },
      (isPast || item.isRemoved) && {
        label: "Clear from To buy",
        icon: "eye-off-outline",
        onPress: () => clear(claim),
      },
    ])
  }

  return (
    <Row
      role="checkbox"
      aria-checked={isPurchased}
      title={item.title}
      titleColor={isPurchased ? "muted" : "text"}
      detail={dotted(
        isPurchased &&
          (isPast ? "Purchased for an earlier occasion" : "Purchased"),
        qty > 1 ? (price ? `${qty} × ${price}` : `Quantity ${qty}`) : price,
        url && hostOf(url),
        namesList && list.title
      )}
      leading={
        <Icon
          name={isPurchased ? "check-circle" : "checkbox-blank-circle-outline"}
          size={28}
          color={colors.accent}
        />
      }
      // A stray tap must not undo what cannot be redone: a past purchase would count as new.
      onPress={isPast ? openMenu : toggle}
      onMenu={openMenu}
    >
      {warnings.length > 0 && (
        <Wrap>
          <Badges badges={warnings} />
        </Wrap>
      )}
    </Row>
  )
}
