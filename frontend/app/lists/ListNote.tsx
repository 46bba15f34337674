import type { ReactElement } from "react"
import { Block } from "@/components/Block"
import { Words } from "@/components/Words"
import { later } from "../later"

const LinkedWords = later("LinkedWords", Words)

type ListNoteProps = { note: string | null }

export function ListNote({ note }: ListNoteProps): ReactElement | null {
  if (!note) return null
  return (
    <Block>
      <LinkedWords selectable color="muted">
        {note}
      </LinkedWords>
    </Block>
  )
}
