import { useNavigation } from "@react-navigation/native"
import type { ListHead } from "@wishlist/contract"
import type { ReactElement } from "react"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"

type StartGroupRowProps = { list?: ListHead }

export function StartGroupRow({ list }: StartGroupRowProps): ReactElement {
  const navigation = useNavigation()
  return (
    <Row
      title="Start a group"
      titleColor="accent"
      detail="One link for all of a family’s lists"
      leading={<RowIcon name="plus" />}
      onPress={() => navigation.navigate("GroupEditor", { listId: list?.id })}
    />
  )
}
