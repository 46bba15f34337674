import { useNavigation } from "@react-navigation/native"
import type { GiverList } from "@wishlist/contract"
import { isWanted, progressOf } from "@wishlist/contract/plain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { Words } from "@/components/Words"
import { Wrap } from "@/components/Wrap"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { dotted } from "@/utils/words"
import { GivingProgress } from "./GivingProgress"

type GiverToolsProps = {
  list: GiverList
  isFiltered: boolean
  onFilter(): void
}

/** Above a giver's rows. No round button does the adding, since it would cover Reserve. */
export function GiverTools({
  list,
  isFiltered,
  onFilter,
}: GiverToolsProps): ReactElement {
  const navigation = useNavigation()
  const colors = useColors()
  const itemCount = list.items.filter(isWanted).length
  const progress = progressOf(list.items)
  const isSuggestion = list.role !== "keeper"

  return (
    <View style={[styles.tools, { borderBottomColor: colors.divider }]}>
      {itemCount > 0 && (
        <View style={styles.state}>
          <View style={styles.progress}>
            <GivingProgress itemCount={itemCount} {...progress} />
            <Words kind="detail">
              {dotted(
                `${progress.takenCount} of ${itemCount} taken`,
                progress.purchasedCount > 0 &&
                  `${progress.purchasedCount} purchased`
              )}
            </Words>
          </View>
          <Chip
            role="checkbox"
            label="Still available"
            isChecked={isFiltered}
            onPress={onFilter}
          />
        </View>
      )}
      <Wrap>
        <Button
          isCompact
          label="Group chat"
          icon="chat-outline"
          look="plain"
          onPress={() => navigation.navigate("Chat", { id: list.id })}
        />
        <Button
          isCompact
          label={isSuggestion ? "Suggest item" : "Add a wish"}
          icon="plus"
          look="plain"
          onPress={() =>
            navigation.navigate("ItemEditor", { listId: list.id, isSuggestion })
          }
        />
      </Wrap>
    </View>
  )
}

const styles = StyleSheet.create({
  tools: {
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  state: {
    flexDirection: "row",
    alignItems: "center",
    gap: GUTTER,
    marginTop: 8,
  },
  progress: { flex: 1, minWidth: "35%" },
})
