import { useNavigation } from "@react-navigation/native"
import { LIMITS, type Exchange } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { Problem } from "@/components/Problem"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Words } from "@/components/Words"
import type { ExchangeActions } from "@/hooks/useExchangeActions"
import { useExchangeDraw } from "@/hooks/useExchangeDraw"
import { describeListless } from "@/utils/describeExchange"

type OrganizerToolsProps = { exchange: Exchange; actions: ExchangeActions }

function Draw({
  exchange,
}: Pick<OrganizerToolsProps, "exchange">): ReactElement {
  const { run, isDrawing, problem } = useExchangeDraw(exchange)
  const listless = describeListless(exchange, LOCALE)
  return (
    <Block>
      {!!listless && (
        <Words kind="detail" color="amber">
          {listless}
        </Words>
      )}
      <Problem message={problem} />
      <Button label="Run draw" isBusy={isDrawing} onPress={run} />
    </Block>
  )
}

export function OrganizerTools({
  exchange,
  actions,
}: OrganizerToolsProps): ReactElement {
  const navigation = useNavigation()
  const { id, state, memberCount } = exchange
  const openInvites = (): void => navigation.navigate("ExchangeInvites", { id })

  if (state === "drawn") {
    return (
      <>
        <Row
          title="Invites"
          detail="Nobody can join unless you reset the draw"
          leading={<RowIcon name="account-plus-outline" />}
          onPress={openInvites}
        />
        <Block>
          <ButtonRow>
            <Button
              label="Reset draw"
              look="neutral"
              isBusy={actions.isWriting}
              onPress={actions.reset}
            />
            <Button
              label="Close exchange"
              look="neutral"
              isBusy={actions.isWriting}
              onPress={actions.close}
            />
          </ButtonRow>
        </Block>
      </>
    )
  }
  return (
    <>
      <Row
        title="Invite members"
        detail={
          memberCount < LIMITS.membersForDraw
            ? `A draw needs at least ${LIMITS.membersForDraw}`
            : "With a link or a code"
        }
        leading={<RowIcon name="account-plus-outline" />}
        onPress={openInvites}
      />
      <Row
        title="Exclusions"
        detail="Who must not draw whom, such as couples"
        leading={<RowIcon name="cancel" />}
        onPress={() => navigation.navigate("Exclusions", { id })}
      />
      <Draw exchange={exchange} />
    </>
  )
}
