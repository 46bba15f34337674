import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { Words } from "./Words"

type SectionTitleProps = { title: string; detail?: string }

export function SectionTitle({
  title,
  detail,
}: SectionTitleProps): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.section, { borderBottomColor: colors.divider }]}>
      <Words kind="label" color="muted" level={2}>
        {title}
      </Words>
      {!!detail && <Words kind="detail">{detail}</Words>}
    </View>
  )
}

const styles = StyleSheet.create({
  section: {
    paddingHorizontal: GUTTER,
    paddingTop: 20,
    paddingBottom: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
})
