import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { toneColors, type Tone } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { GUTTER } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Words } from "./Words"

type NoticeProps = Pick<ViewProps, "role"> & {
  icon: IconName
  tone: Tone
  text: string
}

export function Notice({ icon, tone, text, role }: NoticeProps): ReactElement {
  const { ink, fill } = toneColors(useColors(), tone)
  return (
    <View role={role} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} size={18} color={ink} />
      <Words kind="detail" style={{ color: ink }}>
        {text}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
  },
})
