import { useEffect, type ReactElement } from "react"
import { Keyboard, Modal, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { closeSheet, useOverlays, type SheetContent } from "@/api/overlays"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { Scroll } from "@/components/Scroll"
import { Tappable } from "@/components/Tappable"
import { Words } from "@/components/Words"
import { COLUMN_WIDTH, GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

function closingFirst(action: () => void): () => void {
  return () => {
    closeSheet()
    action()
  }
}

function SheetBody({
  sheet,
}: {
  sheet: SheetContent
}): ReactElement | ReactElement[] {
  const colors = useColors()
  if ("actions" in sheet) {
    return sheet.actions.map(
      ({ label, icon, isDanger, isSelected, onPress }, index) => (
        <Row
          key={index}
          title={label}
          titleColor={isDanger ? "danger" : "text"}
          leading={
            icon && (
              <Icon
                name={icon}
                color={isDanger ? colors.danger : colors.muted}
              />
            )
          }
          accessory={isSelected && <Icon name="check" color={colors.accent} />}
          onPress={closingFirst(onPress)}
        />
      )
    )
  }
  return (
    <Block>
      <Words color="muted">{sheet.message}</Words>
      <Button
        label={sheet.confirmLabel}
        look={sheet.isDanger ? "danger" : "primary"}
        onPress={closingFirst(sheet.onConfirm)}
      />
    </Block>
  )
}

/** The app's one bottom sheet. Android's back button and the Escape key close it. */
export function Sheet(): ReactElement | null {
  const sheet = useOverlays((overlays) => overlays.sheet)
  const colors = useColors()
  const { top, bottom, left, right } = useSafeAreaInsets()
  useEffect(() => {
    if (sheet) Keyboard.dismiss()
  }, [sheet])

  if (!sheet) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // Without these, iOS turns the phone's screen upright for every modal.
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={sheet.title}
      onRequestClose={closeSheet}
    >
      <View
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingTop: top + 64,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: bottom + 6 },
          ]}
        >
          <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          <Scroll>
            <Words kind="heading" level={2} style={styles.title}>
              {sheet.title}
            </Words>
            <SheetBody sheet={sheet} />
          </Scroll>
          <View>
            <Button label="Cancel" look="plain" onPress={closeSheet} />
          </View>
        </View>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    borderRadius: 3,
    marginVertical: 10,
  },
  title: { paddingHorizontal: GUTTER, paddingVertical: 4, flexShrink: 0 },
})
