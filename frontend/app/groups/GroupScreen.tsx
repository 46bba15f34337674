import { useNavigation } from "@react-navigation/native"
import type { Group, ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { showMenu } from "@/api/overlays"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { StackScreen } from "@/components/StackScreen"
import { Words } from "@/components/Words"
import { useGroupActions, useLiveGroup } from "@/hooks/useGroups"
import { inOrderOfDay } from "@/utils/describeList"
import { tellApart } from "@/utils/people"
import { counted } from "@/utils/words"
import { ListRow } from "../lists/ListRow"
import { MemberRow } from "../lists/MemberRow"
import type { ScreenFor } from "../routes"
import { AddListRow } from "./AddListRow"

type GroupProps = { group: Group }

function GroupActions({ group }: GroupProps): ReactElement {
  const navigation = useNavigation()
  const { leave, discard } = useGroupActions(group)
  const { id, name, isFounder } = group

  function openMenu(): void {
    showMenu(name, [
      isFounder && {
        label: "Rename group",
        icon: "pencil-outline",
        onPress: () =>
          navigation.navigate("GroupEditor", { group: { id, name } }),
      },
      isFounder
        ? {
            label: "Delete group",
            icon: "trash-can-outline",
            isDanger: true,
            onPress: discard,
          }
        : {
            label: "Leave group",
            icon: "logout",
            isDanger: true,
            onPress: leave,
          },
    ])
  }

  return (
    <>
      {isFounder && (
        <Button
          isCompact
          label="Invite"
          look="tonal"
          onPress={() => navigation.navigate("GroupInvites", { id })}
        />
      )}
      <IconButton icon="dots-vertical" label="Group menu" onPress={openMenu} />
    </>
  )
}

function GroupView({ group }: GroupProps): ReactElement {
  const navigation = useNavigation()
  const { remove } = useGroupActions(group)
  const nameOf = tellApart(group.members, LOCALE)

  function renderRow(
    row: ListSummary | Group["members"][number]
  ): ReactElement {
    if ("title" in row) return <ListRow list={row} />
    const isFounder = row.id === group.founder.id
    return (
      <MemberRow
        member={row}
        name={nameOf(row)}
        standing={
          isFounder ? "Started the group, and invites to it" : undefined
        }
        onRemove={
          group.isFounder && !isFounder
            ? () => remove(row.id, nameOf(row))
            : undefined
        }
      />
    )
  }

  const firstStep = (
    <Block>
      <Words color="muted">
        Send everyone the same link. Each of them gets every list that is shared
        here.
      </Words>
      <Button
        label="Invite people"
        icon="account-plus-outline"
        onPress={() => navigation.navigate("GroupInvites", { id: group.id })}
      />
    </Block>
  )

  return (
    <ItemList
      ListHeaderComponent={group.memberCount === 1 ? firstStep : undefined}
      sections={[
        {
          title: "Lists",
          items: inOrderOfDay(group.lists),
          footer: <AddListRow group={group} />,
        },
        { title: "Members", items: group.members },
      ]}
      renderRow={renderRow}
    />
  )
}

export function GroupScreen({ route }: ScreenFor<"Group">): ReactElement {
  const query = useLiveGroup(route.params.id)
  const { data } = query
  return (
    <StackScreen
      title={data?.name ?? "Group"}
      subtitle={data && counted(data.memberCount, "member")}
      fetchedAt={query.dataUpdatedAt}
      actions={data && <GroupActions group={data} />}
    >
      <Loaded query={query}>{(group) => <GroupView group={group} />}</Loaded>
    </StackScreen>
  )
}
