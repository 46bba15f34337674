import { useNavigation } from "@react-navigation/native"
import type { ListDetail, Member, Role } from "@wishlist/contract"
import type { ReactElement } from "react"
import { showMenu } from "@/api/overlays"
import { Block } from "@/components/Block"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { SectionTitle } from "@/components/SectionTitle"
import { StackScreen } from "@/components/StackScreen"
import { useKnownList } from "@/hooks/useLists"
import { useRoster } from "@/hooks/useRoster"
import { useListGroups, useSharer } from "@/hooks/useSharing"
import { keptListWarning } from "@/utils/listQuestions"
import { dotted } from "@/utils/words"
import { GroupChips } from "../groups/GroupChips"
import { StartGroupRow } from "../groups/StartGroupRow"
import { InviteCodes } from "../invites/InviteCodes"
import type { ScreenFor } from "../routes"
import { MemberRow } from "./MemberRow"

const STANDINGS: Record<Role, string | undefined> = {
  owner: "Owner",
  keeper: "Keeper, sees what is reserved",
  participant: undefined,
}

const HOLDER_USES = {
  owner: "For a couple’s list, which surprises you both",
  keeper: "Such as the other parent",
}

type ListProps = { list: ListDetail }

function WaysIn({ list }: ListProps): ReactElement {
  const groups = useListGroups(list.id).data ?? []
  const { pending, share } = useSharer()
  return (
    <>
      {!!list.forName && (
        <Notice
          icon="alert-outline"
          tone="amber"
          text={keptListWarning(list.forName)}
        />
      )}
      <InviteCodes
        targetType="list"
        targetId={list.id}
        title={list.title}
        eventDate={list.eventDate}
      />
      {groups.length > 0 && (
        <>
          <SectionTitle
            title="Groups"
            detail="Tap one to share with all of its members."
          />
          <Block>
            <GroupChips
              groups={groups}
              unsaved={pending}
              onChange={(group, isShared) => share(list.id, group.id, isShared)}
            />
          </Block>
        </>
      )}
      <StartGroupRow list={list} />
    </>
  )
}

function People({ list }: ListProps): ReactElement {
  const navigation = useNavigation()
  const {
    members,
    nameOf,
    holderRole,
    canPromote,
    canRemove,
    promote,
    remove,
  } = useRoster(list)

  function renderRow(member: Member): ReactElement {
    const openMenu = (): void =>
      showMenu(nameOf(member), [
        {
          label: `Make co-${holderRole}`,
          icon: "account-heart-outline",
          onPress: () => promote(member),
        },
      ])
    return (
      <MemberRow
        member={member}
        name={nameOf(member)}
        standing={STANDINGS[member.role]}
        onRemove={canRemove(member) ? () => remove(member) : undefined}
        onMenu={
          canPromote && member.role === "participant" ? openMenu : undefined
        }
      />
    )
  }

  const addHolder = (
    <Row
      title={`Add a co-${holderRole}`}
      titleColor="accent"
      detail={HOLDER_USES[holderRole]}
      leading={<RowIcon name="account-heart-outline" />}
      onPress={() => navigation.navigate("AddHolder", { id: list.id })}
    />
  )

  return (
    <Loaded query={members}>
      {(roster) => (
        <ItemList
          ListHeaderComponent={
            list.role === "participant" ? undefined : <WaysIn list={list} />
          }
          sections={[
            {
              title: "Members",
              detail:
                roster.length === 1 ? "Nobody has joined yet." : undefined,
              items: roster,
              footer: canPromote && addHolder,
            },
          ]}
          renderRow={renderRow}
        />
      )}
    </Loaded>
  )
}

/** Share, for an owner or keeper. A participant gets its roster alone. */
export function ListPeopleScreen({
  route,
}: ScreenFor<"ListPeople">): ReactElement {
  const query = useKnownList(route.params.id)
  const { data } = query
  return (
    <StackScreen
      title={data && data.role !== "participant" ? "Share" : "People"}
      subtitle={
        data && dotted(data.title, data.forName && `For ${data.forName}`)
      }
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>{(list) => <People list={list} />}</Loaded>
    </StackScreen>
  )
}
