import type { GiverItemDetail, GiverList } from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Badges } from "@/components/Badges"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Pill } from "@/components/Pill"
import { SectionTitle } from "@/components/SectionTitle"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { useClaimActions } from "@/hooks/useClaims"
import { formatMoment } from "@/utils/dates"
import {
  badgesOf,
  describeHistory,
  isOverBudget,
  myClaim,
  OVER_BUDGET,
} from "@/utils/giftState"
import { dotted, nameOf } from "@/utils/words"
import { ItemSummary } from "./ItemSummary"

const RECENT_HISTORY = 4

type GiftDetailsProps = {
  item: GiverItemDetail
  exchange: GiverList["exchange"]
}

/** All that a giver sees of an item above its comments. */
export function GiftDetails({
  item,
  exchange,
}: GiftDetailsProps): ReactElement {
  const { actions, isBusy } = useClaimActions(item)
  const [isHistoryWhole, setIsHistoryWhole] = useState(false)
  const history = isHistoryWhole
    ? item.history
    : item.history.slice(-RECENT_HISTORY)
  const isShared = item.quantity > 1 || item.claims.length > 1

  return (
    <>
      <ItemSummary item={item}>
        {item.suggestedBy && (
          <Words kind="detail">
            Suggestion from {nameOf(item.suggestedBy, item.isMine)}
          </Words>
        )}
        <Wrap>
          <Badges badges={badgesOf(item)} />
          {isOverBudget(item, exchange) && <Pill {...OVER_BUDGET} />}
        </Wrap>
        {isShared &&
          item.claims.map(({ id, giver, isMine, qty, status }) => (
            <Words
              key={id}
            >{`${nameOf(giver, isMine)}: ${qty} ${status}`}</Words>
          ))}
        <Wrap>
          {actions.map(({ label, icon, onPress }, index) => (
            <Button
              key={index}
              label={label}
              icon={icon}
              look={index === 0 && !myClaim(item) ? "primary" : "tonal"}
              isBusy={isBusy}
              onPress={onPress}
            />
          ))}
        </Wrap>
      </ItemSummary>

      {history.length > 0 && (
        <>
          <SectionTitle title="History" />
          {history.length < item.history.length && (
            <Button
              label="Show earlier history"
              look="plain"
              onPress={() => setIsHistoryWhole(true)}
            />
          )}
          <Block>
            {history.map((entry) => (
              <Words key={entry.id} kind="detail">
                {dotted(
                  describeHistory(entry),
                  formatMoment(entry.createdAt, LOCALE)
                )}
              </Words>
            ))}
          </Block>
        </>
      )}
      <SectionTitle title="Comments" />
    </>
  )
}
