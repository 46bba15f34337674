import { useNavigation } from "@react-navigation/native"
import type { ListSummary } from "@wishlist/contract"
import type { ReactElement } from "react"
import { showMenu } from "@/api/overlays"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { useLists } from "@/hooks/useLists"

type LinkedListRowProps = {
  linkedListId: string | null
  onLink(list: ListSummary | null): void
}

export function LinkedListRow({
  linkedListId,
  onLink,
}: LinkedListRowProps): ReactElement {
  const navigation = useNavigation()
  const own = useLists().data?.filter(({ role }) => role === "owner") ?? []
  const linked = own.find(({ id }) => id === linkedListId)

  function choose(): void {
    showMenu("Which list should your giver see?", [
      ...own.map((list) => ({
        label: list.title,
        isSelected: list === linked,
        onPress: () => onLink(list),
      })),
      {
        label: "Create a new list",
        icon: "plus",
        onPress: () => navigation.navigate("ListEditor", {}),
      },
      linked && {
        label: "Unlink my list",
        icon: "close",
        isDanger: true,
        onPress: () => onLink(null),
      },
    ])
  }

  return (
    <Row
      title={linkedListId ? "Your linked list" : "Link your wish list"}
      detail={
        linkedListId
          ? linked?.title
          : "So that whoever draws you knows what you would like"
      }
      leading={
        <RowIcon name="gift-outline" tone={linkedListId ? "accent" : "amber"} />
      }
      onPress={choose}
    />
  )
}
