import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Tone } from "@/constants/colors"
import { useColors } from "@/hooks/useColors"
import { Words } from "./Words"

// Amber and red mean a state, so no person wears them.
const TONES = [
  "accent",
  "violet",
  "green",
  "teal",
  "pink",
] as const satisfies Tone[]

type InitialProps = { name: string }

/** A person's first letter, in a colour that their name always gets. */
export function Initial({ name }: InitialProps): ReactElement {
  const colors = useColors()
  const letters = [...name]
  const sum = letters.reduce((all, letter) => all + letter.codePointAt(0)!, 0)
  const tone = TONES[sum % TONES.length]!
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Words kind="title" color={tone} allowFontScaling={false}>
        {letters[0]?.toUpperCase()}
      </Words>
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
