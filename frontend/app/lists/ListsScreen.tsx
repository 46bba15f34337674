import { useNavigation } from "@react-navigation/native"
import type { ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { SectionList, StyleSheet } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { AddButton } from "@/components/AddButton"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Screen } from "@/components/Screen"
import { Scroll } from "@/components/Scroll"
import { SectionTitle } from "@/components/SectionTitle"
import { Words } from "@/components/Words"
import { OCCASION_ICONS } from "@/constants/labels"
import { ADD_BUTTON_CLEARANCE } from "@/constants/layout"
import { useLists } from "@/hooks/useLists"
import { describeList } from "@/utils/describeList"
import { counted, dotted } from "@/utils/words"
import { JoinButton } from "../invites/JoinButton"
import { GivingProgress } from "./GivingProgress"

const SECTIONS = [
  {
    role: "owner",
    title: "My lists",
    empty: "Make a list with the + button, then share it.",
  },
  {
    role: "participant",
    title: "Shared with me",
    empty: "Lists that you join appear here.",
  },
]

function ListRow({ list }: { list: ListSummary }): ReactElement {
  const navigation = useNavigation()
  return (
    <Row
      title={list.title}
      detail={dotted(
        describeList(list, LOCALE),
        counted(list.itemCount, "item")
      )}
      leading={<RowIcon name={OCCASION_ICONS[list.occasion]} />}
      onPress={() => navigation.navigate("List", { id: list.id })}
    >
      {list.role === "participant" && list.itemCount > 0 && (
        <GivingProgress {...list} />
      )}
    </Row>
  )
}

export function ListsScreen(): ReactElement {
  const navigation = useNavigation()
  const query = useLists()
  const create = (): void => navigation.navigate("ListEditor", {})
  const join = (): void => navigation.navigate("Join", {})

  return (
    <Screen
      isTab
      title="Lists"
      fetchedAt={query.dataUpdatedAt}
      actions={<JoinButton />}
    >
      <Loaded query={query}>
        {(lists) =>
          lists.length === 0 ? (
            <Scroll>
              <EmptyState
                icon="gift-outline"
                title="No lists yet"
                message="Write down what you wish for and share it. You will not see who reserves what."
              >
                <Button label="Create your first list" onPress={create} />
                <Button
                  label="I have an invite code"
                  look="plain"
                  onPress={join}
                />
              </EmptyState>
            </Scroll>
          ) : (
            <>
              <SectionList
                sections={SECTIONS.map((section) => ({
                  ...section,
                  data: lists.filter(({ role }) => role === section.role),
                }))}
                stickySectionHeadersEnabled={false}
                renderSectionHeader={({ section }) => (
                  <SectionTitle title={section.title} />
                )}
                renderSectionFooter={({ section }) =>
                  section.data.length > 0 ? null : (
                    <Block>
                      <Words kind="detail">{section.empty}</Words>
                    </Block>
                  )
                }
                renderItem={({ item }) => <ListRow list={item} />}
                initialNumToRender={16}
                contentContainerStyle={styles.content}
              />
              <AddButton label="New list" onPress={create} />
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
})
