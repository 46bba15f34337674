import { useNavigation } from "@react-navigation/native"
import { LIMITS, type Exchange } from "@wishlist/contract"
import type { ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Problem } from "@/components/Problem"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { SectionTitle } from "@/components/SectionTitle"
import { StackScreen } from "@/components/StackScreen"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import {
  useExchangeActions,
  type ExchangeActions,
} from "@/hooks/useExchangeActions"
import { useLiveExchange } from "@/hooks/useExchanges"
import { useMyId } from "@/hooks/useProfile"
import { describeExchange, EXCHANGE_BADGES } from "@/utils/describeExchange"
import { nameOf } from "@/utils/words"
import type { ScreenFor } from "../routes"
import { AssignmentPanel } from "./AssignmentPanel"
import { LinkedListRow } from "./LinkedListRow"

type PartProps = { exchange: Exchange; actions: ExchangeActions }

function OrganizerTools({
  exchange: { id, state, memberCount },
  actions,
}: PartProps): ReactElement {
  const navigation = useNavigation()
  if (state === "drawn") {
    return (
      <Block>
        <Wrap>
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
        </Wrap>
      </Block>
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
        onPress={() => navigation.navigate("ExchangeInvites", { id })}
      />
      <Row
        title="Exclusions"
        detail="Who must not draw whom, such as couples"
        leading={<RowIcon name="cancel" />}
        onPress={() => navigation.navigate("Exclusions", { id })}
      />
      <Block>
        <Problem message={actions.drawProblem} />
        <Button
          label="Run draw"
          isBusy={actions.isDrawing}
          onPress={actions.draw}
        />
      </Block>
    </>
  )
}

function Overview({ exchange, actions }: PartProps): ReactElement {
  const { state, isOrganizer, organizer } = exchange
  return (
    <>
      <Block>
        <Wrap>
          <Pill {...EXCHANGE_BADGES[state]} />
          <Words>{describeExchange(exchange, LOCALE)}</Words>
        </Wrap>
        {state === "open" && !isOrganizer && (
          <Words color="muted">
            {organizer.displayName} draws the names once everyone has joined.
          </Words>
        )}
      </Block>
      {state !== "open" && (
        <AssignmentPanel exchange={exchange} onNudge={actions.nudge} />
      )}
      {state !== "closed" && (
        <LinkedListRow
          linkedListId={exchange.linkedListId}
          onLink={actions.link}
        />
      )}
      {state !== "closed" && isOrganizer && (
        <OrganizerTools exchange={exchange} actions={actions} />
      )}
      <SectionTitle title="Members" />
    </>
  )
}

function ExchangeView({ exchange }: Pick<PartProps, "exchange">): ReactElement {
  const actions = useExchangeActions(exchange)
  const myId = useMyId()
  const { isOrganizer, organizer, state } = exchange
  return (
    <FlatList
      data={exchange.members}
      keyExtractor={({ id }, index) => id ?? `${index}`}
      tabIndex={0}
      ListHeaderComponent={<Overview exchange={exchange} actions={actions} />}
      renderItem={({ item: member }) => {
        const isMe = member.id === myId
        const canGo =
          state === "open" &&
          member.id !== organizer.id &&
          (isMe || isOrganizer)
        return (
          <Row
            title={nameOf(member, isMe)}
            detail={member.id === organizer.id ? "Organizer" : undefined}
            trailing={
              canGo && (
                <Button
                  isCompact
                  label={isMe ? "Leave" : "Remove"}
                  fullLabel={isMe ? undefined : `Remove ${member.displayName}`}
                  look="neutral"
                  onPress={isMe ? actions.leave : () => actions.remove(member)}
                />
              )
            }
          />
        )
      }}
    />
  )
}

export function ExchangeScreen({
  route,
  navigation,
}: ScreenFor<"Exchange">): ReactElement {
  const query = useLiveExchange(route.params.id)
  const { data } = query
  const canEdit = data?.isOrganizer && data.state !== "closed"
  return (
    <StackScreen
      title={data?.name ?? "Exchange"}
      fetchedAt={query.dataUpdatedAt}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit exchange"
            onPress={() =>
              navigation.navigate("ExchangeEditor", { exchange: data })
            }
          />
        )
      }
    >
      <Loaded query={query}>
        {(exchange) => <ExchangeView exchange={exchange} />}
      </Loaded>
    </StackScreen>
  )
}
