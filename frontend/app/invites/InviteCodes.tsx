import {
  DEFAULT_INVITE_DAYS,
  formatInviteCode,
  INVITE_DAYS,
  LIMITS,
  type Invite,
  type InviteTarget,
} from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { CAN_SHARE, openShareMenu } from "@/api/device/sharing"
import { showMenu } from "@/api/overlays"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { Words } from "@/components/Words"
import { useInvites } from "@/hooks/useInvites"
import { daysUntil } from "@/utils/dates"
import { shareText } from "@/utils/shareText"
import { counted } from "@/utils/words"
import { copyText } from "../copyText"
import { InviteRow } from "./InviteRow"
import { QrCode } from "./QrCode"

const WEEK = 7

type InviteCodesProps = InviteTarget & {
  title: string
  eventDate?: string | null
  /** Only the buttons that send. */
  isBrief?: boolean
  /** Nobody can join now, so invites can only be revoked. */
  isClosed?: boolean
}

/** Leads with sending. The first tap makes the invite, so nobody has to choose an expiry. */
export function InviteCodes({
  title,
  eventDate,
  isBrief,
  isClosed,
  ...target
}: InviteCodesProps): ReactElement {
  const { invites, create, withInvite, revoke } = useInvites(target)
  const [pictured, setPictured] = useState<string>()
  const scannable = invites.data?.find(({ code }) => code === pictured)

  const send = (invite: Invite): void =>
    void openShareMenu(shareText(title, invite))
  const copyLink = ({ url }: Invite): void => void copyText(url, "Link")
  const picture = ({ code }: Invite): void => setPictured(code)

  function openMenu(invite: Invite): void {
    const code = formatInviteCode(invite.code)
    showMenu(code, [
      CAN_SHARE && {
        label: "Send",
        icon: "share-variant-outline",
        onPress: () => send(invite),
      },
      {
        label: "Copy link",
        icon: "link-variant",
        onPress: () => copyLink(invite),
      },
      {
        label: "Copy code",
        icon: "content-copy",
        onPress: () => void copyText(code, "Code"),
      },
      { label: "QR code", icon: "qrcode", onPress: () => picture(invite) },
    ])
  }

  function chooseValidity(): void {
    const eventDays = eventDate ? daysUntil(eventDate) + WEEK : 0
    const showIfOpen = scannable && picture
    showMenu("How long is the new invite valid?", [
      ...INVITE_DAYS.map((days) => ({
        label: counted(days, "day"),
        onPress: () => create(days, showIfOpen),
      })),
      eventDays > 0 && {
        label: "Until a week after the event",
        onPress: () =>
          create(Math.min(eventDays, LIMITS.inviteDays), showIfOpen),
      },
    ])
  }

  const sending = (
    <Block>
      {CAN_SHARE && (
        <Button
          label="Send invite"
          icon="share-variant-outline"
          onPress={() => withInvite(send)}
        />
      )}
      <ButtonRow>
        <Button
          label="Copy link"
          icon="link-variant"
          look={CAN_SHARE ? "tonal" : "primary"}
          onPress={() => withInvite(copyLink)}
        />
        <Button
          label={scannable ? "Hide QR code" : "QR code"}
          icon="qrcode"
          look="tonal"
          onPress={() =>
            scannable ? setPictured(undefined) : withInvite(picture)
          }
        />
      </ButtonRow>
      {scannable && <QrCode url={scannable.url} />}
      <Words kind="detail">
        {scannable
          ? `Scan it with a phone’s camera to join.\nOr enter the code ${formatInviteCode(scannable.code)}.`
          : "Anyone who has the link can join, with no app to install."}
      </Words>
    </Block>
  )

  return (
    <Loaded query={invites}>
      {(live) =>
        isBrief ? (
          sending
        ) : (
          <>
            {!isClosed && sending}
            {live.map((invite) => (
              <InviteRow
                key={invite.code}
                invite={invite}
                onMenu={isClosed ? undefined : () => openMenu(invite)}
                onRevoke={() => revoke(invite)}
              />
            ))}
            {!isClosed && (
              <Row
                title={
                  live.length > 0 ? "New invite" : "Choose how long it is valid"
                }
                titleColor="accent"
                detail={
                  live.length > 0
                    ? "With a new code, valid for as long as you choose"
                    : `Otherwise an invite lasts ${DEFAULT_INVITE_DAYS} days`
                }
                onPress={chooseValidity}
              />
            )}
          </>
        )
      }
    </Loaded>
  )
}
