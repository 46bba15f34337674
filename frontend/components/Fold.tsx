import type { ReactElement } from "react"
import { useColors } from "@/hooks/useColors"
import { Icon } from "./Icon"
import { Row } from "./Row"

type FoldProps = { title: string; isOpen: boolean; onPress(): void }

/** The title of rows that show only when asked for. */
export function Fold({ title, isOpen, onPress }: FoldProps): ReactElement {
  const { muted } = useColors()
  return (
    <Row
      title={title}
      titleColor="muted"
      aria-expanded={isOpen}
      accessory={
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} color={muted} />
      }
      onPress={onPress}
    />
  )
}
