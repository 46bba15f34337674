import type { GiverItem } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { showMenu, type MenuAction } from "@/api/overlays"
import { Badges } from "@/components/Badges"
import { Button } from "@/components/Button"
import { ItemFacts } from "@/components/ItemFacts"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"
import { useClaimActions } from "@/hooks/useClaims"
import { badgesOf, myClaim, OVER_BUDGET } from "@/utils/giftState"
import { nameOf } from "@/utils/words"
import { GiftMarks } from "./GiftMarks"
import { Thumbnail } from "./Thumbnail"

type GiftRowProps = {
  item: GiverItem
  hasThumbnail: boolean
  isOverBudget: boolean
  onOpen(id: string): void
  /** Given to a keeper. */
  editsOf?(item: GiverItem): MenuAction[]
}

/** An item as a giver sees it. Memoised, so that one claim redraws one row. */
export const GiftRow = memo(function GiftRow({
  item,
  hasThumbnail,
  isOverBudget,
  onOpen,
  editsOf,
}: GiftRowProps): ReactElement {
  const { actions, isBusy } = useClaimActions(item)
  const [first] = actions
  return (
    <Row
      testID="item"
      title={item.title}
      titleColor={first ? "text" : "muted"}
      detail={
        item.suggestedBy &&
        `Suggestion from ${nameOf(item.suggestedBy, item.isMine)}`
      }
      leading={hasThumbnail && <Thumbnail uri={item.thumbnailUrl} />}
      trailing={
        first && (
          <Button
            isCompact
            label={first.label.split(" ")[0]!}
            fullLabel={`${first.label} ${item.title}`}
            look={myClaim(item) ? "neutral" : "tonal"}
            isBusy={isBusy}
            onPress={first.onPress}
          />
        )
      }
      onPress={() => onOpen(item.id)}
      onMenu={
        (first || editsOf) &&
        (() => showMenu(item.title, [...actions, ...(editsOf?.(item) ?? [])]))
      }
    >
      {/* The state has a line of its own, since "Free" beside a price reads as one. */}
      <Wrap>
        <ItemFacts item={item} />
        {isOverBudget && <Pill {...OVER_BUDGET} />}
        <GiftMarks item={item} />
      </Wrap>
      <Wrap>
        <Badges badges={badgesOf(item)} />
      </Wrap>
    </Row>
  )
})
