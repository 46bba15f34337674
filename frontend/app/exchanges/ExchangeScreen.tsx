import type { Exchange } from "@wishlist/contract"
import type { ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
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
import { tellApart } from "@/utils/people"
import { nameOf } from "@/utils/words"
import type { ScreenFor } from "../routes"
import { AssignmentPanel } from "./AssignmentPanel"
import { LinkedListRow } from "./LinkedListRow"
import { OrganizerTools } from "./OrganizerTools"

type PartProps = { exchange: Exchange; actions: ExchangeActions }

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
        <LinkedListRow linkedListId={exchange.linkedListId} actions={actions} />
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
  const distinctName = tellApart(exchange.members, LOCALE)
  return (
    <FlatList
      data={exchange.members}
      keyExtractor={({ id }, index) => id ?? `${index}`}
      tabIndex={0}
      ListHeaderComponent={<Overview exchange={exchange} actions={actions} />}
      ListFooterComponent={
        isOrganizer && state !== "drawn" ? (
          <Block>
            <Button
              label="Delete exchange"
              look="danger"
              onPress={actions.delete}
            />
          </Block>
        ) : null
      }
      renderItem={({ item: member }) => {
        const isMe = member.id === myId
        const displayName = distinctName(member)
        const canGo =
          state === "open" &&
          member.id !== organizer.id &&
          (isMe || isOrganizer)
        return (
          <Row
            title={nameOf({ ...member, displayName }, isMe)}
            detail={member.id === organizer.id ? "Organizer" : undefined}
            trailing={
              canGo && (
                <Button
                  isCompact
                  label={isMe ? "Leave" : "Remove"}
                  fullLabel={isMe ? undefined : `Remove ${displayName}`}
                  look="neutral"
                  onPress={
                    isMe
                      ? actions.leave
                      : () => actions.remove(member.id!, displayName)
                  }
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
