import { useNavigation } from "@react-navigation/native"
import type { GroupSummary, ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { AddButton } from "@/components/AddButton"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Screen } from "@/components/Screen"
import { Scroll } from "@/components/Scroll"
import { Words } from "@/components/Words"
import { useGroups } from "@/hooks/useGroups"
import { useLists } from "@/hooks/useLists"
import { inOrderOfDay } from "@/utils/describeList"
import { counted } from "@/utils/words"
import { StartGroupRow } from "../groups/StartGroupRow"
import { JoinButton } from "../invites/JoinButton"
import { ListRow } from "./ListRow"

function hint(text: string): ReactElement {
  return (
    <Block>
      <Words kind="detail">{text}</Words>
    </Block>
  )
}

export function ListsScreen(): ReactElement {
  const navigation = useNavigation()
  const query = useLists()
  const groups = useGroups().data ?? []
  const create = (): void => navigation.navigate("ListEditor", {})
  const join = (): void => navigation.navigate("Join", {})

  function renderRow(row: ListSummary | GroupSummary): ReactElement {
    if ("title" in row) return <ListRow list={row} />
    return (
      <Row
        title={row.name}
        detail={counted(row.memberCount, "member")}
        leading={<RowIcon name="account-group-outline" tone="neutral" />}
        onPress={() => navigation.navigate("Group", { id: row.id })}
      />
    )
  }

  function renderLists(lists: ListSummary[]): ReactElement {
    const ordered = inOrderOfDay(lists)
    const mine = ordered.filter(({ role }) => role !== "participant")
    const shared = ordered.filter(({ role }) => role === "participant")
    // Someone with one list has no use for groups, and reads nothing of them.
    const hasUseForGroups = groups.length > 0 || lists.length > 1
    return (
      <>
        <ItemList
          sections={[
            {
              title: "My lists",
              items: mine,
              footer:
                mine.length === 0 &&
                hint("Make a list with the + button, then share it."),
            },
            {
              title: "Shared with me",
              items: shared,
              footer:
                shared.length === 0 && hint("Lists that you join appear here."),
            },
            {
              title: "Groups",
              items: groups,
              footer: hasUseForGroups && <StartGroupRow />,
            },
          ]}
          renderRow={renderRow}
        />
        <AddButton label="New list" onPress={create} />
      </>
    )
  }

  const welcome = (
    <Scroll>
      <EmptyState
        icon="gift-outline"
        title="No lists yet"
        message="Write down what you wish for and share it. You will not see who reserves what."
      >
        <Button label="Create your first list" onPress={create} />
        <Button label="I have an invite code" look="plain" onPress={join} />
      </EmptyState>
    </Scroll>
  )

  return (
    <Screen
      isTab
      title="Lists"
      fetchedAt={query.dataUpdatedAt}
      actions={<JoinButton />}
    >
      <Loaded query={query}>
        {(lists) =>
          lists.length + groups.length === 0 ? welcome : renderLists(lists)
        }
      </Loaded>
    </Screen>
  )
}
