import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { Pill } from "@/components/Pill"
import { Scroll } from "@/components/Scroll"
import { StackScreen } from "@/components/StackScreen"
import { Wrap } from "@/components/Wrap"
import { OWNER_PROMISE } from "@/constants/labels"
import {
  useDeleteItem,
  useLiveItem,
  useReceivedAction,
  type ItemInList,
} from "@/hooks/useItem"
import { RECEIVED } from "@/utils/giftState"
import { whoseList } from "@/utils/people"
import { dotted } from "@/utils/words"
import type { ScreenFor } from "../routes"
import { Thread } from "../threads/Thread"
import { GiftDetails } from "./GiftDetails"
import { ItemSummary } from "./ItemSummary"

function isSuggestion({ item }: ItemInList): boolean {
  return "claims" in item && item.isSuggestion
}

/** A wish belongs to all who hold the list, and a suggestion to its author. */
function mayEdit({ item, list }: ItemInList): boolean {
  if (!("claims" in item)) return true
  if (item.isRemoved) return false
  return item.isSuggestion ? !!item.isMine : list.role === "keeper"
}

function ItemBody(shown: ItemInList): ReactElement {
  const { item, list, history } = shown
  const received = useReceivedAction()(item)
  const receivedButton = mayEdit(shown) && !isSuggestion(shown) && (
    <Button {...received} look="neutral" />
  )

  if (list.role === "owner" || !("claims" in item)) {
    return (
      <Scroll>
        <Notice icon="eye-off-outline" tone="accent" text={OWNER_PROMISE} />
        <ItemSummary item={item}>
          {item.isReceived && (
            <Wrap>
              <Pill {...RECEIVED} />
            </Wrap>
          )}
          <Wrap>{receivedButton}</Wrap>
        </ItemSummary>
      </Scroll>
    )
  }
  return (
    <Thread
      kind="item"
      id={item.id}
      list={list}
      inputLabel="Comment"
      emptyText="No comments yet. Only givers can read them."
      header={
        <GiftDetails item={item} history={history} exchange={list.exchange}>
          {receivedButton}
        </GiftDetails>
      }
    />
  )
}

export function ItemScreen({
  route,
  navigation,
}: ScreenFor<"Item">): ReactElement {
  const query = useLiveItem(route.params.id)
  const { data } = query
  const deleteItem = useDeleteItem()

  const actions = data && mayEdit(data) && (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() =>
          navigation.navigate("ItemEditor", {
            listId: data.list.id,
            isSuggestion: isSuggestion(data),
            item: data.item,
          })
        }
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={() => deleteItem(data.item, navigation.goBack)}
      />
    </>
  )

  return (
    <StackScreen
      title={data && isSuggestion(data) ? "Suggestion" : "Wish"}
      subtitle={data && dotted(whoseList(data.list), data.list.title)}
      actions={actions}
      fetchedAt={query.fetchedAt}
    >
      <Loaded query={query}>{(shown) => <ItemBody {...shown} />}</Loaded>
    </StackScreen>
  )
}
