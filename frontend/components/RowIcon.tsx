import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { toneColors, type Tone } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"

type RowIconProps = { name: IconName; tone?: Tone }

export function RowIcon({ name, tone = "accent" }: RowIconProps): ReactElement {
  const { ink, fill } = toneColors(useColors(), tone)
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={name} size={20} color={ink} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: "center",
    justifyContent: "center",
  },
})
