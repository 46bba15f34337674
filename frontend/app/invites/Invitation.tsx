import type { InviteTarget } from "@wishlist/contract"
import type { ReactElement } from "react"
import { hasCode, messageOf } from "@/api/rest/api-error"
import { Button } from "@/components/Button"
import { Spinner } from "@/components/Spinner"
import { Welcome } from "@/components/Welcome"
import { useJoin } from "@/hooks/useJoin"

type InvitationProps = {
  code: string
  onJoined(target: InviteTarget): void
  onDeclined(): void
}

export function Invitation({
  code,
  onJoined,
  onDeclined,
}: InvitationProps): ReactElement {
  const { preview, join, isJoining } = useJoin(code, onJoined)

  if (preview.data) {
    const { targetType, title, ownerName } = preview.data
    const message =
      targetType === "list"
        ? `${ownerName} shared this wish list with you. They will see that you joined, and never what you reserve.`
        : `${ownerName} invited you to this secret gift exchange.`
    return (
      <Welcome title={title} message={message}>
        <Button label="Join" isBusy={isJoining} onPress={join} />
        <Button label="Not now" look="plain" onPress={onDeclined} />
      </Welcome>
    )
  }
  if (hasCode(preview.error, "invite_invalid")) {
    return (
      <Welcome
        title={messageOf(preview.error)}
        message="Check the code, or ask whoever invited you for a new one."
      >
        <Button label="OK" onPress={onDeclined} />
      </Welcome>
    )
  }
  if (!preview.error) return <Spinner />
  return (
    <Welcome title="The invite did not load" message={messageOf(preview.error)}>
      <Button
        label="Try again"
        isBusy={preview.isFetching}
        onPress={preview.refetch}
      />
      <Button label="Not now" look="plain" onPress={onDeclined} />
    </Welcome>
  )
}
