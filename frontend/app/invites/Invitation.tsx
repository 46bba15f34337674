import type { InviteTarget } from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { hasCode, messageOf } from "@/api/rest/api-error"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { Field } from "@/components/Field"
import { Spinner } from "@/components/Spinner"
import { Welcome } from "@/components/Welcome"
import { Wrap } from "@/components/Wrap"
import { useJoin, type Offer } from "@/hooks/useJoin"

type InvitationProps = {
  code: string
  onJoined(target: InviteTarget): void
  onDeclined(): void
}

function describeOffer({
  targetType,
  ownerName,
  exchangeState,
}: Offer): string {
  if (exchangeState === "closed") return "This gift exchange is over."
  if (exchangeState === "drawn")
    return `Names have already been drawn in this gift exchange. You can join if ${ownerName} resets the draw.`
  return {
    list: `${ownerName} shared this wish list with you, and will see that you joined. Only givers see what you reserve.`,
    group: `${ownerName} invited you to this group. You get every wish list that is shared with it, and only givers see what you reserve.`,
    exchange: `${ownerName} invited you to this secret gift exchange.`,
  }[targetType]
}

export function Invitation({
  code,
  onJoined,
  onDeclined,
}: InvitationProps): ReactElement {
  const { offer, error, retry, join, isBusy } = useJoin(code, onJoined)
  const [isMe, setIsMe] = useState(new Set<string>())
  const decline = <Button label="Not now" look="plain" onPress={onDeclined} />
  const acknowledge = <Button label="OK" onPress={onDeclined} />

  function toggle(name: string): void {
    const names = new Set(isMe)
    setIsMe(names.delete(name) ? names : names.add(name))
  }

  if (offer) {
    const { title, keptLists, exchangeState = "open" } = offer
    const names = [...new Set(keptLists.map(({ forName }) => forName))]
    const mine = keptLists.filter(({ forName }) => isMe.has(forName))
    return (
      <Welcome title={title} message={describeOffer(offer)}>
        {names.length > 0 && (
          <Field
            label="Is one of these you?"
            hint={
              mine.length > 0
                ? "The list that is kept for you stays hidden from you for good, so that your gifts are a surprise."
                : "Someone keeps a list for each of them. If none is you, just join."
            }
          >
            <Wrap>
              {names.map((name) => (
                <Chip
                  key={name}
                  role="checkbox"
                  label={`I am ${name}`}
                  isChecked={isMe.has(name)}
                  onPress={() => toggle(name)}
                />
              ))}
            </Wrap>
          </Field>
        )}
        {exchangeState === "open" ? (
          <>
            <Button
              label="Join"
              isBusy={isBusy}
              onPress={() => join(mine.map(({ id }) => id))}
            />
            {decline}
          </>
        ) : (
          acknowledge
        )}
      </Welcome>
    )
  }
  if (!error) return <Spinner />
  if (hasCode(error, "invite_invalid")) {
    return (
      <Welcome
        title={messageOf(error)}
        message="Check the code, or ask whoever invited you for a new one."
      >
        {acknowledge}
      </Welcome>
    )
  }
  return (
    <Welcome title="The invite did not load" message={messageOf(error)}>
      <Button label="Try again" isBusy={isBusy} onPress={retry} />
      {decline}
    </Welcome>
  )
}
