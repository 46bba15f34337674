import { useNavigation } from "@react-navigation/native"
import type { OwnClaim } from "@wishlist/contract"
import type { ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { openShopLink } from "@/api/device/shop-links"
import { showMenu } from "@/api/overlays"
import { EmptyState } from "@/components/EmptyState"
import { Icon } from "@/components/Icon"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { SectionTitle } from "@/components/SectionTitle"
import { Wrap } from "@/components/Wrap"
import { useClaimWriter, useOwnClaims } from "@/hooks/useClaims"
import { useColors } from "@/hooks/useColors"
import { formatCalendarDate } from "@/utils/dates"
import { removalBadge } from "@/utils/giftState"
import { formatMoney } from "@/utils/money"
import { dotted, hostOf } from "@/utils/words"

function ClaimRow({ claim }: { claim: OwnClaim }): ReactElement {
  const navigation = useNavigation()
  const colors = useColors()
  const { item, list, qty } = claim
  const { change, release, isBusy } = useClaimWriter(list.id, item.id)
  const isPurchased = claim.status === "purchased"
  const toggle = (): void =>
    change(claim, { status: isPurchased ? "reserved" : "purchased" })
  const price = item.price && formatMoney(item.price, item.currency, LOCALE)

  function openMenu(): void {
    showMenu(item.title, [
      list.canOpen && {
        label: "Show details",
        icon: "gift-outline",
        onPress: () => navigation.navigate("Item", { id: item.id }),
      },
      !!item.url && {
        label: `Open ${hostOf(item.url)}`,
        icon: "open-in-new",
        onPress: () => openShopLink(item.url!),
      },
      isPurchased
        ? { label: "Undo purchase", icon: "undo", onPress: toggle }
        : { label: "Release", icon: "close", onPress: () => release(claim) },
    ])
  }

  return (
    <Row
      role="checkbox"
      aria-checked={isPurchased}
      title={item.title}
      titleColor={isPurchased ? "muted" : "text"}
      detail={dotted(
        isPurchased && "Purchased",
        qty > 1 ? (price ? `${qty} × ${price}` : `Quantity ${qty}`) : price,
        item.url && hostOf(item.url)
      )}
      leading={
        <Icon
          name={isPurchased ? "check-circle" : "checkbox-blank-circle-outline"}
          size={28}
          color={colors.accent}
        />
      }
      onPress={() => isBusy || toggle()}
      onMenu={openMenu}
    >
      {item.isRemoved && (
        <Wrap>
          <Pill {...removalBadge(item)} />
        </Wrap>
      )}
    </Row>
  )
}

function ListHeading({ list }: Pick<OwnClaim, "list">): ReactElement {
  const date = list.eventDate && formatCalendarDate(list.eventDate, LOCALE)
  return (
    <SectionTitle
      title={`For ${list.owner.displayName}`}
      detail={dotted(list.title, date)}
    />
  )
}

export function ToBuyScreen(): ReactElement {
  const query = useOwnClaims()
  return (
    <Screen isTab title="To buy" fetchedAt={query.dataUpdatedAt}>
      <Loaded query={query}>
        {(claims) => (
          <FlatList
            data={claims}
            initialNumToRender={14}
            renderItem={({ item: claim, index }) => (
              <>
                {claim.list.id !== claims[index - 1]?.list.id && (
                  <ListHeading list={claim.list} />
                )}
                <ClaimRow claim={claim} />
              </>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="basket-outline"
                title="Nothing to buy"
                message="Reserve a gift on someone’s list, and it appears here to be ticked off."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
