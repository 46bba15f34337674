import {
  DEFAULT_INVITE_DAYS,
  INVITE_DAYS,
  type InviteTarget,
  type NewInvite,
} from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Choices } from "@/components/Choices"
import { Loaded } from "@/components/Loaded"
import { SectionTitle } from "@/components/SectionTitle"
import { useInvites } from "@/hooks/useInvites"
import { counted } from "@/utils/words"
import { InviteRow } from "./InviteRow"

const VALIDITIES = Object.fromEntries(
  INVITE_DAYS.map((days) => [days, counted(days, "day")])
)

type InviteCodesProps = InviteTarget & { title: string }

export function InviteCodes({
  title,
  ...target
}: InviteCodesProps): ReactElement {
  const { invites, create, isWriting, ...actions } = useInvites(target, title)
  const [days, setDays] = useState(String(DEFAULT_INVITE_DAYS))
  return (
    <>
      <Block>
        <Choices
          label="A new invite is valid for"
          options={VALIDITIES}
          value={days}
          onChange={setDays}
        />
        <Button
          label="Create invite"
          icon="account-plus-outline"
          look={invites.data?.length ? "tonal" : "primary"}
          isBusy={isWriting}
          onPress={() => create(Number(days) as NewInvite["days"])}
        />
      </Block>
      <Loaded query={invites}>
        {(live) => (
          <>
            {live.length > 0 && (
              <SectionTitle
                title="Invites"
                detail="Anyone who has one can join, with no app to install."
              />
            )}
            {live.map((invite) => (
              <InviteRow key={invite.code} invite={invite} actions={actions} />
            ))}
          </>
        )}
      </Loaded>
    </>
  )
}
