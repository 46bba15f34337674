import { useNavigation } from "@react-navigation/native"
import type { OwnerItem, OwnerList } from "@wishlist/contract"
import { useCallback, type ReactElement } from "react"
import useLatestCallback from "use-latest-callback"
import { showMenu } from "@/api/overlays"
import { AddButton } from "@/components/AddButton"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { ItemList } from "@/components/ItemList"
import { Notice } from "@/components/Notice"
import { Words } from "@/components/Words"
import { OWNER_PROMISE } from "@/constants/labels"
import { useDeleteItem } from "@/hooks/useItem"
import { useListExits } from "@/hooks/useLists"
import { useReorder } from "@/hooks/useReorder"
import { WishRow } from "./WishRow"

type OwnerProps = { list: OwnerList }

export function OwnerActions({ list }: OwnerProps): ReactElement {
  const navigation = useNavigation()
  const { discardList } = useListExits()
  const { id } = list

  function openMenu(): void {
    showMenu(list.title, [
      {
        label: "Edit list",
        icon: "pencil-outline",
        onPress: () =>
          navigation.navigate("ListEditor", { list: { ...list, items: [] } }),
      },
      list.items.length > 1 && {
        label: "Reorder wishes",
        icon: "sort",
        onPress: () => navigation.navigate("Reorder", { id }),
      },
      {
        label: "Delete list",
        icon: "trash-can-outline",
        isDanger: true,
        onPress: () => discardList(list),
      },
    ])
  }

  return (
    <>
      <Button
        isCompact
        label="Share"
        look="tonal"
        onPress={() => navigation.navigate("ListPeople", { id })}
      />
      <IconButton icon="dots-vertical" label="List menu" onPress={openMenu} />
    </>
  )
}

export function OwnerView({ list }: OwnerProps): ReactElement {
  const navigation = useNavigation()
  const deleteItem = useDeleteItem()
  const { movesFor } = useReorder(list)
  const edit = (item?: OwnerItem): void =>
    navigation.navigate("ItemEditor", {
      listId: list.id,
      isSuggestion: false,
      item,
    })

  const openMenu = useLatestCallback((item: OwnerItem) =>
    showMenu(item.title, [
      { label: "Edit", icon: "pencil-outline", onPress: () => edit(item) },
      ...movesFor(item),
      {
        label: "Delete",
        icon: "trash-can-outline",
        isDanger: true,
        onPress: () => deleteItem(item),
      },
    ])
  )
  const open = useCallback(
    (id: string) => navigation.navigate("Item", { id }),
    [navigation]
  )
  const hasPhotos = list.items.some((item) => item.thumbnailUrl)

  return (
    <>
      <ItemList
        items={list.items}
        renderRow={(item) => (
          <WishRow
            item={item}
            hasThumbnail={hasPhotos}
            onOpen={open}
            onMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          <>
            <Notice icon="eye-off-outline" tone="accent" text={OWNER_PROMISE} />
            {!!list.note && (
              <Block>
                <Words selectable color="muted">
                  {list.note}
                </Words>
              </Block>
            )}
            {list.items.length === 0 && (
              <EmptyState
                icon="gift-outline"
                title="No wishes yet"
                message="A title is enough. Or paste a link from a shop."
              >
                <Button label="Add your first wish" onPress={edit} />
              </EmptyState>
            )}
          </>
        }
      />
      {list.items.length > 0 && <AddButton label="Add a wish" onPress={edit} />}
    </>
  )
}
