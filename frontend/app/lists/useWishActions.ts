import { useNavigation } from "@react-navigation/native"
import type { ListDetail, OwnerItem } from "@wishlist/contract"
import { useCallback } from "react"
import useLatestCallback from "use-latest-callback"
import type { MenuAction } from "@/api/overlays"
import { useDeleteItem, useReceivedAction } from "@/hooks/useItem"
import { useReorder } from "@/hooks/useReorder"

type WishActions = {
  open(id: string): void
  add(): void
  /** What an owner or keeper can do with a wish. */
  editsOf(item: OwnerItem): MenuAction[]
}

/** `open` and `editsOf` never change, so that rows are not drawn again for them. */
export function useWishActions(list: ListDetail): WishActions {
  const navigation = useNavigation()
  const deleteItem = useDeleteItem()
  const receivedAction = useReceivedAction()
  const { movesFor } = useReorder(list)
  const edit = (item?: OwnerItem): void =>
    navigation.navigate("ItemEditor", {
      listId: list.id,
      isSuggestion: false,
      item,
    })

  return {
    open: useCallback(
      (id) => navigation.navigate("Item", { id }),
      [navigation]
    ),
    add: () => edit(),
    editsOf: useLatestCallback((item): MenuAction[] => [
      { label: "Edit", icon: "pencil-outline", onPress: () => edit(item) },
      receivedAction(item),
      ...movesFor(item),
      {
        label: "Delete",
        icon: "trash-can-outline",
        isDanger: true,
        onPress: () => deleteItem(item),
      },
    ]),
  }
}
