import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import Animated, { FadeIn, ReduceMotion } from "react-native-reanimated"
import type { Badge } from "@/utils/giftState"
import { Pill } from "./Pill"

type BadgesProps = { badges: Badge[] }

const FADE_IN = FadeIn.duration(260).reduceMotion(ReduceMotion.System)

/** A badge that appears while its row is on screen fades in. Those it started with do not. */
export function Badges({ badges }: BadgesProps): ReactElement[] {
  const labels = badges.map(({ label }) => label).join()
  const [seen, setSeen] = useState({ labels, hasChanged: false })
  if (seen.labels !== labels) setSeen({ labels, hasChanged: true })

  return badges.map((badge) =>
    seen.hasChanged ? (
      <Animated.View key={badge.label} entering={FADE_IN} style={styles.badge}>
        <Pill {...badge} />
      </Animated.View>
    ) : (
      <Pill key={badge.label} {...badge} />
    )
  )
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
})
