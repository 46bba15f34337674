import { useNavigation } from "@react-navigation/native"
import type { GiverItem, GiverList } from "@wishlist/contract"
import { useCallback, type ReactElement } from "react"
import { Divider } from "react-native-paper"
import { LOCALE } from "@/api/device/locale"
import { showMenu } from "@/api/overlays"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { EmptyState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { ItemList } from "@/components/ItemList"
import { Notice } from "@/components/Notice"
import { SectionTitle } from "@/components/SectionTitle"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { useFreeFilter } from "@/hooks/useFreeFilter"
import { useListExits } from "@/hooks/useLists"
import { isOverBudget, progressOf } from "@/utils/giftState"
import { formatMoney } from "@/utils/money"
import { GiftRow } from "./GiftRow"
import { GivingProgress } from "./GivingProgress"

type GiverProps = { list: GiverList }

export function GiverActions({ list }: GiverProps): ReactElement {
  const navigation = useNavigation()
  const { leaveList } = useListExits()

  function openMenu(): void {
    showMenu(list.title, [
      {
        label: "Who is on this list",
        icon: "account-multiple-outline",
        onPress: () => navigation.navigate("ListPeople", { id: list.id }),
      },
      list.isOnRoster && {
        label: "Leave list",
        icon: "logout",
        isDanger: true,
        onPress: () => leaveList(list),
      },
    ])
  }

  return (
    <IconButton icon="dots-vertical" label="List menu" onPress={openMenu} />
  )
}

export function GiverView({ list }: GiverProps): ReactElement {
  const navigation = useNavigation()
  const { shown, isFreeOnly, toggle } = useFreeFilter(list.items)
  const { exchange, owner } = list
  const firstSuggestion = shown.find((item) => item.isSuggestion)
  const open = useCallback(
    (id: string) => navigation.navigate("Item", { id }),
    [navigation]
  )
  const suggest = (): void =>
    navigation.navigate("ItemEditor", { listId: list.id, isSuggestion: true })

  function renderRow(item: GiverItem): ReactElement {
    return (
      <>
        {item === firstSuggestion && (
          <SectionTitle
            title="Suggestions"
            detail={`Hidden from ${owner.displayName}`}
          />
        )}
        <GiftRow
          item={item}
          isOverBudget={isOverBudget(item, exchange)}
          onOpen={open}
        />
      </>
    )
  }

  const header = (
    <>
      {exchange && (
        <Notice
          icon="incognito"
          tone="accent"
          text={`You drew ${owner.displayName}, with a budget of ${formatMoney(exchange.budget, exchange.currency, LOCALE)}. You reserve as “Secret giver”.`}
        />
      )}
      <Block>
        {!!list.note && (
          <Words selectable color="muted">
            {list.note}
          </Words>
        )}
        {list.items.length > 0 && (
          <GivingProgress {...progressOf(list.items)} />
        )}
        <Wrap>
          <Chip
            role="checkbox"
            label="Free only"
            isChecked={isFreeOnly}
            onPress={toggle}
          />
          <Button
            isCompact
            label="Group chat"
            icon="chat-outline"
            look="plain"
            onPress={() => navigation.navigate("Chat", { id: list.id })}
          />
          <Button
            isCompact
            label="Suggest item"
            icon="plus"
            look="plain"
            onPress={suggest}
          />
        </Wrap>
      </Block>
      <Divider />
    </>
  )

  return (
    <ItemList
      items={shown}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="lightbulb-outline"
          title={
            list.items.length > 0 ? "Everything is taken" : "No wishes yet"
          }
          message={`Have an idea? ${owner.displayName} will not see what you suggest.`}
        />
      }
    />
  )
}
