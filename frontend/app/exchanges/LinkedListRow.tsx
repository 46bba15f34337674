import type { ReactElement } from "react"
import { showMenu } from "@/api/overlays"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import type { ExchangeActions } from "@/hooks/useExchangeActions"
import { useLists } from "@/hooks/useLists"

type LinkedListRowProps = {
  linkedListId: string | null
  actions: ExchangeActions
}

export function LinkedListRow({
  linkedListId,
  actions,
}: LinkedListRowProps): ReactElement {
  // A list that one keeps for someone else is not one's own wishes.
  const own = useLists().data?.filter(({ role }) => role === "owner") ?? []
  const linked = own.find(({ id }) => id === linkedListId)

  function choose(): void {
    showMenu("Which list should your giver see?", [
      ...own.map((list) => ({
        label: list.title,
        isSelected: list === linked,
        onPress: () => actions.link(list),
      })),
      {
        label: "Create a new list",
        icon: "plus",
        onPress: actions.linkNew,
      },
      linked && {
        label: "Unlink my list",
        icon: "close",
        isDanger: true,
        onPress: actions.unlink,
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
