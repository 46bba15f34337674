import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View, type PressableProps } from "react-native"
import type { Colors } from "@/constants/colors"
import { GAP, GUTTER, ROW_HEIGHT } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { IconButton } from "./IconButton"
import { Tappable } from "./Tappable"
import { Words } from "./Words"

type RowProps = Pick<
  PressableProps,
  "role" | "aria-checked" | "aria-expanded" | "testID"
> & {
  title: string
  titleColor?: keyof Colors
  detail?: string
  leading?: ReactNode
  /** At the end of the area that is pressed. */
  accessory?: ReactNode
  /** Controls beside that area. */
  trailing?: ReactNode
  /** Under the title. */
  children?: ReactNode
  onPress?(): void
  /** Opened by a long press and by a visible button. */
  onMenu?(): void
}

export function Row({
  title,
  titleColor,
  detail,
  leading,
  accessory,
  trailing,
  children,
  onPress,
  onMenu,
  testID,
  ...semantics
}: RowProps): ReactElement {
  const colors = useColors()
  const style = [styles.main, !!(trailing || onMenu) && styles.beforeControls]
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Words kind="title" color={titleColor}>
          {title}
        </Words>
        {!!detail && <Words kind="detail">{detail}</Words>}
        {children}
      </View>
      {accessory}
    </>
  )
  return (
    <View
      testID={testID}
      style={[styles.row, { borderBottomColor: colors.divider }]}
    >
      {onPress ? (
        <Tappable
          {...semantics}
          onPress={() => onPress()}
          onLongPress={onMenu}
          style={style}
        >
          {content}
        </Tappable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {!!trailing && (
        <View style={[styles.trailing, !onMenu && styles.last]}>
          {trailing}
        </View>
      )}
      {onMenu && (
        <IconButton
          icon="dots-vertical"
          label={`More for ${title}`}
          onPress={onMenu}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  beforeControls: { paddingRight: 8 },
  text: { flex: 1, gap: 3 },
  trailing: { maxWidth: "40%" },
  last: { marginRight: GAP },
})
