import { formatInviteCode, type Invite } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Button } from "@/components/Button"
import { Row } from "@/components/Row"
import { Words } from "@/components/Words"
import { formatDay } from "@/utils/dates"

type InviteRowProps = { invite: Invite; onMenu?(): void; onRevoke(): void }

export function InviteRow({
  invite,
  onMenu,
  onRevoke,
}: InviteRowProps): ReactElement {
  const code = formatInviteCode(invite.code)
  return (
    <Row
      testID="invite"
      title={code}
      detail={`Valid until ${formatDay(invite.expiresAt, LOCALE)}`}
      trailing={
        <Button
          isCompact
          label="Revoke"
          fullLabel={`Revoke ${code}`}
          look="neutral"
          onPress={onRevoke}
        />
      }
      onMenu={onMenu}
    >
      <Words selectable kind="detail">
        {invite.url}
      </Words>
    </Row>
  )
}
