import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import type { Badge } from "@/utils/giftState"
import { FadeIn } from "./FadeIn"
import { Pill } from "./Pill"

type BadgesProps = { badges: Badge[] }

/** A badge that appears while its row is on screen fades in. Those it started with do not. */
export function Badges({ badges }: BadgesProps): ReactElement[] {
  const labels = badges.map(({ label }) => label).join()
  const [seen, setSeen] = useState({ labels, hasChanged: false })
  if (seen.labels !== labels) setSeen({ labels, hasChanged: true })

  return badges.map((badge) =>
    seen.hasChanged ? (
      <FadeIn key={badge.label} style={styles.badge}>
        <Pill {...badge} />
      </FadeIn>
    ) : (
      <Pill key={badge.label} {...badge} />
    )
  )
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
})
