import { useRoute } from "@react-navigation/native"
import type { ListDetail } from "@wishlist/contract"
import type { ReactElement, ReactNode } from "react"
import { Platform, StyleSheet, View } from "react-native"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Scroll } from "@/components/Scroll"
import { Words } from "@/components/Words"
import { GAP } from "@/constants/layout"
import { useMarkThreadRead } from "@/hooks/useInbox"
import { useMessages, type ThreadId } from "@/hooks/useThread"
import type { ScreenFor } from "../routes"
import { Composer } from "./Composer"
import { MessageLine } from "./MessageLine"
import { useThreadScroll } from "./useThreadScroll"

type ThreadProps = ThreadId & {
  /** The list that it is on. */
  list: ListDetail
  emptyText: string
  inputLabel: string
  /** Scrolls with the messages, above them. A thread without one opens at its end. */
  header?: ReactNode
}

export function Thread({
  kind,
  id,
  list,
  emptyText,
  inputLabel,
  header,
}: ThreadProps): ReactElement {
  const query = useMessages({ kind, id })
  const { params } = useRoute<ScreenFor<"Item">["route"]>()
  const { scrollProps, isNewestInSight } = useThreadScroll(
    query.data,
    !header || !!params.isAtComments
  )
  useMarkThreadRead(id, isNewestInSight && !query.isFetching && !query.error)

  return (
    <>
      <Scroll {...scrollProps} style={styles.scroll}>
        {header}
        {query.hasNextPage && (
          <Button
            label="Show older messages"
            look="plain"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
        <Loaded query={query}>
          {(messages) => (
            <View role="log" style={styles.log}>
              {messages.length === 0 && (
                <Block>
                  <Words kind="detail">{emptyText}</Words>
                </Block>
              )}
              {messages.map((message) => (
                <MessageLine key={message.id} message={message} />
              ))}
            </View>
          )}
        </Loaded>
      </Scroll>
      <Composer
        list={list}
        thread={{ kind, id }}
        messages={query.data ?? []}
        label={inputLabel}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // Some browsers would keep the place too, and so move it twice.
  scroll: { ...Platform.select({ web: { overflowAnchor: "none" } as object }) },
  log: { paddingBottom: GAP },
})
