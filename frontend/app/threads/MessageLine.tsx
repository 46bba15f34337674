import type { Message } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { LinkedWords } from "@/components/LinkedWords"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { GUTTER } from "@/constants/layout"
import { formatMoment } from "@/utils/dates"
import { nameOf } from "@/utils/words"

type MessageLineProps = { message: Message }

export const MessageLine = memo(function MessageLine({
  message,
}: MessageLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Wrap>
        <Words kind="label" color={message.isMine ? "accent" : "text"}>
          {nameOf(message.author, message.isMine)}
        </Words>
        <Words kind="detail">{formatMoment(message.createdAt, LOCALE)}</Words>
      </Wrap>
      <LinkedWords selectable>{message.body}</LinkedWords>
    </View>
  )
})

const styles = StyleSheet.create({
  line: { paddingHorizontal: GUTTER, paddingTop: 12, gap: 2 },
})
