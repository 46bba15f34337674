import type { ReactElement } from "react"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { Scroll } from "@/components/Scroll"
import { StackScreen } from "@/components/StackScreen"
import { OWNER_PROMISE } from "@/constants/labels"
import { useDeleteItem, useLiveItem } from "@/hooks/useItem"
import { useKnownList } from "@/hooks/useLists"
import type { ScreenFor } from "../routes"
import { Thread } from "../threads/Thread"
import { GiftDetails } from "./GiftDetails"
import { ItemSummary } from "./ItemSummary"

export function ItemScreen({
  route,
  navigation,
}: ScreenFor<"Item">): ReactElement {
  const query = useLiveItem(route.params.id)
  const { data } = query
  const list = useKnownList(data?.listId).data
  const deleteItem = useDeleteItem()
  const gift = data && "claims" in data ? data : undefined
  const isSuggestion = gift?.isSuggestion ?? false
  const isAuthor = !gift || (gift.isMine && !gift.isRemoved)

  const actions = data && isAuthor && (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() =>
          navigation.navigate("ItemEditor", {
            listId: data.listId,
            isSuggestion,
            item: data,
          })
        }
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => deleteItem(data, navigation.goBack)}
      />
    </>
  )

  return (
    <StackScreen
      title={isSuggestion ? "Suggestion" : "Wish"}
      subtitle={list?.title}
      actions={actions}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {(item) =>
          gift ? (
            <Thread
              kind="item"
              id={item.id}
              inputLabel="Comment"
              emptyText="No comments yet. Only givers can read them."
              header={
                <GiftDetails
                  item={gift}
                  exchange={list?.role === "participant" ? list.exchange : null}
                />
              }
            />
          ) : (
            <Scroll>
              <Notice
                icon="eye-off-outline"
                tone="accent"
                text={OWNER_PROMISE}
              />
              <ItemSummary item={item} />
            </Scroll>
          )
        }
      </Loaded>
    </StackScreen>
  )
}
