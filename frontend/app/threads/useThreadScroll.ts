import type { Message } from "@wishlist/contract"
import { useRef, useState, type ComponentProps } from "react"
import type { ScrollView } from "react-native"
import type { Scroll } from "@/components/Scroll"

/** Someone this near the end is reading the newest message. */
const NEAR_END = 48

type ThreadScroll = {
  scrollProps: ComponentProps<typeof Scroll>
  isNewestInSight: boolean
}

/** Follows a thread's end while the person is there, and otherwise keeps their place. */
export function useThreadScroll(
  messages: Message[] | undefined,
  opensAtEnd: boolean
): ThreadScroll {
  const ref = useRef<ScrollView>(null)
  // As last measured, which is a moment behind what was last rendered.
  const view = useRef({ top: 0, height: 0, content: 0 })
  const measured = useRef<Message[]>(undefined)
  const [seenId, setSeenId] = useState<string>()

  function isAtEnd(): boolean {
    const { top, height, content } = view.current
    return height > 0 && top + height >= content - NEAR_END
  }

  function moved(change: Partial<typeof view.current>): void {
    Object.assign(view.current, change)
    setSeenId(isAtEnd() ? measured.current?.at(-1)?.id : undefined)
  }

  function goToEnd(): void {
    ref.current?.scrollToEnd({ animated: false })
    moved({ top: Math.max(view.current.content - view.current.height, 0) })
  }

  function onContentSizeChange(_width: number, content: number): void {
    const before = measured.current
    const wasAtEnd = isAtEnd()
    const y = view.current.top + content - view.current.content
    measured.current = messages
    moved({ content })

    const newest = messages?.at(-1)
    if (!before) {
      if (opensAtEnd) goToEnd()
    } else if (newest?.id !== before.at(-1)?.id) {
      if (wasAtEnd || newest?.isMine) goToEnd()
    } else if (messages?.[0]?.id !== before[0]?.id) {
      ref.current?.scrollTo({ y, animated: false })
      moved({ top: y })
    } else if (wasAtEnd && opensAtEnd) goToEnd()
  }

  return {
    isNewestInSight: !!seenId && seenId === messages?.at(-1)?.id,
    scrollProps: {
      ref,
      onContentSizeChange,
      // The keyboard takes its room from the top, not from the newest messages.
      onLayout({ nativeEvent: { layout } }) {
        const wasAtEnd = view.current.height ? isAtEnd() : opensAtEnd
        moved({ height: layout.height })
        if (wasAtEnd) goToEnd()
      },
      onScroll: ({ nativeEvent }) =>
        moved({ top: nativeEvent.contentOffset.y }),
      scrollEventThrottle: 16,
    },
  }
}
