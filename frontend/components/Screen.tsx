import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { LOCALE } from "@/api/device/locale"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { useIsOnline } from "@/hooks/useIsOnline"
import { formatMoment } from "@/utils/dates"
import { IconButton } from "./IconButton"
import { Notice } from "./Notice"
import { Words } from "./Words"

// The header never scrolls away, so past these lengths its text keeps to two lines.
const LONG_TITLE = 32
const LONG_SUBTITLE = 70

export type ScreenProps = {
  /** Without one there is no header, and the content brings its own heading. */
  title?: string
  subtitle?: string
  actions?: ReactNode
  /** When what the screen shows was fetched, for the offline banner. */
  fetchedAt?: number
  /** A tab's screen is titled larger, and leaves the bottom inset to the tab bar. */
  isTab?: boolean
  onBack?(): void
  children: ReactNode
}

export function Screen({
  title,
  subtitle,
  actions,
  fetchedAt,
  isTab,
  onBack,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const isOnline = useIsOnline()
  const insets = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  }

  return (
    <View
      role="main"
      style={[styles.fill, insets, { backgroundColor: colors.ground }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View style={[styles.header, { borderBottomColor: colors.divider }]}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label="Back"
                color="text"
                onPress={onBack}
              />
            )}
            <View style={[styles.titles, !onBack && styles.indented]}>
              <Words
                kind={
                  isTab
                    ? "display"
                    : title.length > LONG_TITLE
                      ? "title"
                      : "heading"
                }
                numberOfLines={title.length > LONG_TITLE ? 2 : undefined}
                level={1}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </Words>
              {!!subtitle && (
                <Words
                  kind="detail"
                  numberOfLines={
                    subtitle.length > LONG_SUBTITLE ? 2 : undefined
                  }
                  maxFontSizeMultiplier={1.5}
                >
                  {subtitle}
                </Words>
              )}
            </View>
            {actions}
          </View>
        )}
        {!isOnline && (
          <Notice
            role="status"
            icon="cloud-off-outline"
            tone="amber"
            text={
              fetchedAt
                ? `Offline. Last updated ${formatMoment(fetchedAt, LOCALE)}`
                : "Offline"
            }
          />
        )}
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titles: { flex: 1, paddingVertical: 8, paddingHorizontal: 4 },
  indented: { paddingLeft: GUTTER - 4 },
})
