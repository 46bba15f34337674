import type { OwnerItem } from "@wishlist/contract"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, { useAnimatedRef } from "react-native-reanimated"
import Sortable from "react-native-sortables"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { TOUCH_TARGET } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

type SortableWishesProps = {
  items: OwnerItem[]
  onMove(itemId: string, toIndex: number): void
  onMenu(item: OwnerItem): void
}

export function SortableWishes({
  items,
  onMove,
  onMenu,
}: SortableWishesProps): ReactElement {
  const colors = useColors()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.ScrollView ref={scrollRef} tabIndex={0}>
        <Sortable.Grid
          customHandle
          data={items}
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          activeItemScale={1.02}
          itemEntering={null}
          onDragEnd={({ key, fromIndex, toIndex }) =>
            fromIndex !== toIndex && onMove(key, toIndex)
          }
          renderItem={({ item }) => (
            <View style={{ backgroundColor: colors.ground }}>
              <Row
                testID="item"
                title={item.title}
                onMenu={() => onMenu(item)}
                trailing={
                  <Sortable.Handle>
                    <View testID="drag-handle" style={styles.handle}>
                      <Icon name="drag" size={26} color={colors.muted} />
                    </View>
                  </Sortable.Handle>
                }
              />
            </View>
          )}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
})
