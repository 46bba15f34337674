import { useNavigation } from "@react-navigation/native"
import type { ListDetail } from "@wishlist/contract"
import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"

type NoWishesProps = { list: ListDetail; onAdd(): void }

/** For an owner or keeper whose list has nothing left to wish for. */
export function NoWishes({ list, onAdd }: NoWishesProps): ReactElement {
  const navigation = useNavigation()
  const isNew = list.items.length === 0
  return (
    <EmptyState
      icon="gift-outline"
      title={isNew ? "No wishes yet" : "No wishes left"}
      message="A title is enough. Or paste a link from a shop."
    >
      <Button
        label={isNew ? "Add your first wish" : "Add a new wish"}
        onPress={onAdd}
      />
      <Button
        label="Paste many wishes"
        look="plain"
        onPress={() => navigation.navigate("Paste", { id: list.id })}
      />
    </EmptyState>
  )
}
