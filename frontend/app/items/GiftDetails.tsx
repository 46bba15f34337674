import type { GiverItem, GiverList, HistoryEntry } from "@wishlist/contract"
import { isWanted } from "@wishlist/contract/plain"
import { useState, type ReactElement, type ReactNode } from "react"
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
  item: GiverItem
  history: HistoryEntry[]
  exchange: GiverList["exchange"]
  /** What a keeper can do besides giving. */
  children?: ReactNode
}

/** All that a giver sees of an item above its comments. */
export function GiftDetails({
  item,
  history,
  exchange,
  children,
}: GiftDetailsProps): ReactElement {
  const { actions, isBusy } = useClaimActions(item)
  const [isHistoryWhole, setIsHistoryWhole] = useState(false)
  const shown = isHistoryWhole ? history : history.slice(-RECENT_HISTORY)
  // Otherwise the badge names the one giver.
  const listsClaims =
    item.isReceived || item.quantity > 1 || item.claims.length > 1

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
        {listsClaims &&
          item.claims.map(({ id, giver, isMine, qty, status }) => (
            <Words
              key={id}
            >{`${nameOf(giver, isMine)}: ${qty} ${status}`}</Words>
          ))}
        {item.hasLapsed && isWanted(item) && (
          <Words>
            Your earlier reservation has ended. Others read that this may
            already be bought, until you reserve it again or say no.
          </Words>
        )}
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
          {children}
        </Wrap>
      </ItemSummary>

      {history.length > 0 && (
        <>
          <SectionTitle title="History" />
          {shown.length < history.length && (
            <Button
              label="Show earlier history"
              look="plain"
              onPress={() => setIsHistoryWhole(true)}
            />
          )}
          <Block>
            {shown.map((entry) => (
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
