import { useNavigation } from "@react-navigation/native"
import type { Group, ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { askFirst, showMenu } from "@/api/overlays"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { useLists } from "@/hooks/useLists"
import { useSharer } from "@/hooks/useSharing"
import { keptListWarning } from "@/utils/listQuestions"
import { recipientOf } from "@/utils/people"

type AddListRowProps = { group: Group }

export function AddListRow({ group }: AddListRowProps): ReactElement {
  const navigation = useNavigation()
  const { share } = useSharer()
  const unshared = (useLists().data ?? []).filter(
    ({ id, role }) =>
      role !== "participant" && !group.lists.some((list) => list.id === id)
  )
  const create = (): void =>
    navigation.navigate("ListEditor", { groupId: group.id })

  function add({ id, forName }: ListSummary): void {
    const send = (): void => share(id, group.id, true)
    if (!forName) return send()
    const title = `Share with ${group.name}?`
    askFirst(
      { title, message: keptListWarning(forName), confirmLabel: "Share" },
      send
    )
  }

  function choose(): void {
    showMenu(`Share with ${group.name}`, [
      ...unshared.map((list) => ({
        label: `${list.title}, for ${recipientOf(list)}`,
        onPress: () => add(list),
      })),
      { label: "Create a new list", icon: "plus", onPress: create },
    ])
  }

  return (
    <Row
      title="Add a list"
      titleColor="accent"
      detail="Nothing of yours is shared until you choose it"
      leading={<RowIcon name="plus" />}
      onPress={unshared.length > 0 ? choose : create}
    />
  )
}
