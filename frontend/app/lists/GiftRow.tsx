import type { GiverItem } from "@wishlist/contract"
import { memo, type ReactElement } from "react"
import { showMenu } from "@/api/overlays"
import { Badges } from "@/components/Badges"
import { Button } from "@/components/Button"
import { ItemFacts } from "@/components/ItemFacts"
import { Photo } from "@/components/Photo"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { Wrap } from "@/components/Wrap"
import { useClaimActions } from "@/hooks/useClaims"
import { badgesOf, myClaim, OVER_BUDGET } from "@/utils/giftState"
import { nameOf } from "@/utils/words"

type GiftRowProps = {
  item: GiverItem
  isOverBudget: boolean
  onOpen(id: string): void
}

/** An item as a giver sees it. Memoised, so that one claim redraws one row. */
export const GiftRow = memo(function GiftRow({
  item,
  isOverBudget,
  onOpen,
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
      leading={
        !!item.thumbnailUrl && <Photo uri={item.thumbnailUrl} size="row" />
      }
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
      onMenu={first && (() => showMenu(item.title, actions))}
    >
      <Wrap>
        <Badges badges={badgesOf(item)} />
        <ItemFacts item={item} />
        {isOverBudget && <Pill {...OVER_BUDGET} />}
      </Wrap>
    </Row>
  )
})
