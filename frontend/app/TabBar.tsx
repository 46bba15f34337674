import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Tappable } from "@/components/Tappable"
import { Words } from "@/components/Words"
import { useColors } from "@/hooks/useColors"

type TabBarProps = Omit<BottomTabBarProps, "insets">

/** The stock bar cuts large labels short, and reads icon glyphs into each tab's name. */
export function TabBar({
  state,
  descriptors,
  navigation,
}: TabBarProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const frame = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: insets.bottom,
  }
  return (
    <View role="navigation" style={[styles.bar, frame]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const {
            title = name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[key]!.options
          const focused = index === state.index
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={focused}
              aria-label={
                tabBarBadge ? `${title} ${tabBarBadge} unread` : title
              }
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Words
                kind="small"
                color={focused ? "accent" : "muted"}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {title}
              </Words>
              <View
                style={[
                  styles.icon,
                  focused && { backgroundColor: colors.accentSoft },
                ]}
              >
                {tabBarIcon?.({
                  focused,
                  size: 22,
                  color: focused ? colors.accent : colors.muted,
                })}
                {!!tabBarBadge && (
                  <Words
                    kind="small"
                    color="onAccent"
                    maxFontSizeMultiplier={1.2}
                    style={[styles.badge, { backgroundColor: colors.danger }]}
                  >
                    {tabBarBadge}
                  </Words>
                )}
              </View>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row" },
  tab: {
    flex: 1,
    alignItems: "center",
    // The label comes first for a screen reader, and shows below the icon.
    flexDirection: "column-reverse",
    justifyContent: "flex-end",
    gap: 2,
    paddingVertical: 7,
  },
  icon: { paddingHorizontal: 16, paddingVertical: 3, borderRadius: 14 },
  badge: {
    position: "absolute",
    top: -4,
    right: 2,
    paddingHorizontal: 5,
    borderRadius: 9,
    overflow: "hidden",
    flexShrink: 0,
  },
  label: { textAlign: "center" },
})
