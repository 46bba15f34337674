import type { Member } from "@wishlist/contract"
import type { ReactElement, ReactNode } from "react"
import { LOCALE } from "@/api/device/locale"
import { Button } from "@/components/Button"
import { Initial } from "@/components/Initial"
import { Row } from "@/components/Row"
import { useMyId } from "@/hooks/useProfile"
import { formatDay } from "@/utils/dates"
import { nameOf } from "@/utils/words"

type MemberRowProps = {
  member: Omit<Member, "role">
  /** Told apart from any namesake's. */
  name: string
  /** Without one, the row says when they joined. */
  standing?: string
  action?: ReactNode
  onRemove?(): void
  onMenu?(): void
}

export function MemberRow({
  member,
  name,
  standing,
  action,
  onRemove,
  onMenu,
}: MemberRowProps): ReactElement {
  const isMe = member.id === useMyId()
  return (
    <Row
      testID="member"
      title={nameOf({ displayName: name }, isMe)}
      detail={standing ?? `Joined ${formatDay(member.joinedAt, LOCALE)}`}
      leading={<Initial name={member.displayName} />}
      trailing={
        onRemove ? (
          <Button
            isCompact
            label="Remove"
            fullLabel={`Remove ${name}`}
            look="neutral"
            onPress={onRemove}
          />
        ) : (
          action
        )
      }
      onMenu={onMenu}
    />
  )
}
