import type { ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { SectionTitle } from "@/components/SectionTitle"
import { StackScreen } from "@/components/StackScreen"
import { useKnownList } from "@/hooks/useLists"
import { useMyId } from "@/hooks/useProfile"
import { useRoster } from "@/hooks/useRoster"
import { formatDay } from "@/utils/dates"
import { nameOf } from "@/utils/words"
import { InviteCodes } from "../invites/InviteCodes"
import type { ScreenFor } from "../routes"

/** The owner's Share sheet. A giver gets its roster alone. */
export function ListPeopleScreen({
  route,
}: ScreenFor<"ListPeople">): ReactElement {
  const { id } = route.params
  const list = useKnownList(id).data
  const { members, remove } = useRoster(id)
  const myId = useMyId()
  const isOwner = list?.role === "owner"

  return (
    <StackScreen
      title={isOwner ? "Share" : "People"}
      subtitle={list?.title}
      fetchedAt={members.dataUpdatedAt}
    >
      <Loaded query={members}>
        {(roster) => (
          <FlatList
            data={roster}
            tabIndex={0}
            initialNumToRender={16}
            ListHeaderComponent={
              <>
                {isOwner && (
                  <InviteCodes
                    targetType="list"
                    targetId={id}
                    title={list.title}
                  />
                )}
                <SectionTitle
                  title="Members"
                  detail={
                    roster.length === 1 ? "Nobody has joined yet." : undefined
                  }
                />
              </>
            }
            renderItem={({ item: member }) => (
              <Row
                title={nameOf(member, member.id === myId)}
                detail={
                  member.role === "owner"
                    ? "Owner"
                    : `Joined ${formatDay(member.joinedAt, LOCALE)}`
                }
                trailing={
                  isOwner &&
                  member.role !== "owner" && (
                    <Button
                      isCompact
                      label="Remove"
                      fullLabel={`Remove ${member.displayName}`}
                      look="neutral"
                      onPress={() => remove(member)}
                    />
                  )
                }
              />
            )}
          />
        )}
      </Loaded>
    </StackScreen>
  )
}
