import type { GiverItem } from "@wishlist/contract"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon } from "@/components/Icon"
import { Words } from "@/components/Words"
import { useColors } from "@/hooks/useColors"
import { counted, dotted } from "@/utils/words"

type GiftMarksProps = { item: GiverItem }

/** Says that there is more to read before reserving, such as "she already has these". */
export function GiftMarks({ item }: GiftMarksProps): ReactElement | null {
  const { muted, accent } = useColors()
  const { note, url, commentCount = 0 } = item
  const label = dotted(
    note && "Has a note",
    url && "Has a shop link",
    commentCount > 0 && counted(commentCount, "comment")
  )
  if (!label) return null
  return (
    <View accessible role="img" aria-label={label} style={styles.marks}>
      {!!note && <Icon name="note-text-outline" size={16} color={muted} />}
      {!!url && <Icon name="link-variant" size={16} color={muted} />}
      {commentCount > 0 && (
        <>
          <Icon name="comment-outline" size={16} color={accent} />
          <Words kind="small" color="accent">
            {commentCount}
          </Words>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", gap: 4 },
})
