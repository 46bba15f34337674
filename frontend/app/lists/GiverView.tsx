import { useNavigation } from "@react-navigation/native"
import type { GiverList } from "@wishlist/contract"
import { useCallback, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { showMenu } from "@/api/overlays"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { EmptyState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { ItemList } from "@/components/ItemList"
import { Notice } from "@/components/Notice"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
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
  const colors = useColors()
  const { shown, isFreeOnly, toggle } = useFreeFilter(list.items)
  const { exchange, owner } = list
  const hasPhotos = list.items.some((item) => item.thumbnailUrl)
  const open = useCallback(
    (id: string) => navigation.navigate("Item", { id }),
    [navigation]
  )
  const suggest = (): void =>
    navigation.navigate("ItemEditor", { listId: list.id, isSuggestion: true })

  const header = (
    <>
      {exchange && (
        <Notice
          icon="incognito"
          tone="accent"
          text={`You drew ${owner.displayName}, with a budget of ${formatMoney(exchange.budget, exchange.currency, LOCALE)}. You reserve as “Secret giver”.`}
        />
      )}
      <View style={[styles.tools, { borderBottomColor: colors.divider }]}>
        {!!list.note && (
          <Words selectable color="muted">
            {list.note}
          </Words>
        )}
        {list.items.length > 0 && (
          <View style={styles.state}>
            <View style={styles.progress}>
              <GivingProgress {...progressOf(list.items)} />
            </View>
            <Chip
              role="checkbox"
              label="Still available"
              isChecked={isFreeOnly}
              onPress={toggle}
            />
          </View>
        )}
        <Wrap>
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
      </View>
      {shown.length === 0 && (
        <EmptyState
          icon="lightbulb-outline"
          title={
            list.items.length > 0 ? "Everything is taken" : "No wishes yet"
          }
          message={`Have an idea? ${owner.displayName} will not see what you suggest.`}
        />
      )}
    </>
  )

  return (
    <ItemList
      items={shown.filter((item) => !item.isSuggestion)}
      sections={[
        {
          title: "Suggestions",
          detail: `Hidden from ${owner.displayName}`,
          items: shown.filter((item) => item.isSuggestion),
        },
      ]}
      renderRow={(item) => (
        <GiftRow
          item={item}
          hasThumbnail={hasPhotos}
          isOverBudget={isOverBudget(item, exchange)}
          onOpen={open}
        />
      )}
      ListHeaderComponent={header}
    />
  )
}

const styles = StyleSheet.create({
  tools: {
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  state: { flexDirection: "row", alignItems: "center", gap: GUTTER },
  progress: { flex: 1, minWidth: "35%" },
})
