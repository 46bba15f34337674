import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { toneColors } from "@/constants/colors"
import { useColors } from "@/hooks/useColors"
import type { Badge } from "@/utils/giftState"
import { Icon } from "./Icon"
import { Words } from "./Words"

export function Pill({ label, tone, icon }: Badge): ReactElement {
  const { ink, fill } = toneColors(useColors(), tone)
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Words kind="small" style={{ color: ink }}>
        {label}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 11,
  },
})
