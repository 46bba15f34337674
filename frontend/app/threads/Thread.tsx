import { useRef, type ReactElement, type ReactNode } from "react"
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollView,
} from "react-native"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Scroll } from "@/components/Scroll"
import { Words } from "@/components/Words"
import { GAP } from "@/constants/layout"
import { useMarkThreadRead } from "@/hooks/useInbox"
import { useMessages, type ThreadId } from "@/hooks/useThread"
import { Composer } from "./Composer"
import { MessageLine } from "./MessageLine"

type ThreadProps = ThreadId & {
  emptyText: string
  inputLabel: string
  /** Scrolls with the messages, above them. A thread without one opens at its end. */
  header?: ReactNode
}

function isAtEnd({
  contentOffset,
  layoutMeasurement,
  contentSize,
}: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height > contentSize.height - 80
}

export function Thread({
  kind,
  id,
  emptyText,
  inputLabel,
  header,
}: ThreadProps): ReactElement {
  const query = useMessages({ kind, id })
  useMarkThreadRead(id)
  const scroll = useRef<ScrollView>(null)
  const view = useRef({ isFollowing: !header, newestId: "" })

  // Follows new messages, unless the person has scrolled away to read.
  function follow(): void {
    const newest = query.data?.at(-1)
    if (!query.data || newest?.id === view.current.newestId) return
    const isOwnNews = newest?.isMine && view.current.newestId !== ""
    if (view.current.isFollowing || isOwnNews)
      scroll.current?.scrollToEnd({ animated: false })
    view.current.newestId = newest?.id ?? "none"
  }

  return (
    <>
      <Scroll
        ref={scroll}
        onContentSizeChange={follow}
        onScroll={({ nativeEvent }) =>
          (view.current.isFollowing = isAtEnd(nativeEvent))
        }
        scrollEventThrottle={100}
      >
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
      <Composer thread={{ kind, id }} label={inputLabel} />
    </>
  )
}

const styles = StyleSheet.create({
  log: { paddingBottom: GAP },
})
