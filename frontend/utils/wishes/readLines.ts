import {
  addNote,
  blankDraft,
  fieldNamed,
  type Draft,
  type Reader,
} from "./draft"
import { NOTE_GOES_ON, OWN_BULLET, OWN_HEADING } from "./listAsText"
import { nameFromLink, setTitle, takeFacts } from "./readWish"
import { setField } from "./setField"

const BULLET =
  /[-*+>–—·o](?=\s|$)|[-*–—](?=\p{L})|[•◦‣⁃・▪▫■□●○◯◆◇►▸➤→\uf0a7\uf0b7]/u
const NUMBERING =
  /\(?\d{1,4}(?:\.?\)|\.(?!\d)|、|\s[-–]\s(?=\D)|\t)|\(?[a-z]\)\s|\d\ufe0f?\u20e3/u
const TICK_BOX = /\[[ xX✓]?\](?!\()|\( ?\)|[☐☑☒✓✔✅⬜◻🔲]\ufe0f?/u
/** Up to one of each, as in "- [ ] 1. Mug". */
const MARKER = new RegExp(
  `^\\s*(?:(?:${BULLET.source})\\s*)?(?:(?:${TICK_BOX.source})\\s*)?(?:(?:${NUMBERING.source})\\s*)?(?:(?:${TICK_BOX.source})\\s*)?`,
  "u"
)
const RULE = /^[\s\p{Cf}_=*~•–—-]*$/u
const HEADING = "Looks like a heading"

type Line = { number: number; text: string; indent: number; isMarked: boolean }

export function withoutMarker(line: string): string {
  return line.replace(MARKER, "")
}

/** "Price: 12" under a wish, unless the wish has one. */
function readLabelled(draft: Draft, text: string, reader: Reader): boolean {
  const [, label = "", value = ""] = /^(\p{L}+) ?: (.+)$/su.exec(text) ?? []
  const field = fieldNamed(label)
  if (!field || field === "title") return false
  const isTaken = (field === "url" || field === "price") && draft.form[field]
  if (isTaken || !setField(draft, field, value, reader)) addNote(draft, text)
  return true
}

/** Whether a line only adds to the wish above: its link, its price, or an indented remark. */
function joinTo(above: Draft, head: Line, line: Line, reader: Reader): boolean {
  if (readLabelled(above, line.text, reader)) return true
  if (line.isMarked && line.indent <= head.indent && head.isMarked) return false
  const own = blankDraft(line.number, reader)
  const words = takeFacts(own, line.text, reader)
  const isRemark = !line.isMarked && line.indent > head.indent && head.isMarked
  const isTaken =
    (own.form.url && above.form.url) || (own.form.price && above.form.price)
  if (!isRemark && (words || (isTaken && line.indent <= head.indent)))
    return false
  addNote(above, takeFacts(above, line.text, reader))
  return true
}

function readNotes(texts: string[], reader: Reader): Draft[] {
  const lines = texts.flatMap((raw, index): Line | [] => {
    const text = withoutMarker(raw).trim()
    if (RULE.test(text)) return []
    const indent = raw.search(/\S/)
    return { number: index + 1, text, indent, isMarked: text !== raw.trim() }
  })

  const wishes: { draft: Draft; head: Line }[] = []
  for (const line of lines) {
    const above = wishes.at(-1)
    if (above && joinTo(above.draft, above.head, line, reader)) continue
    const draft = blankDraft(line.number, reader)
    setTitle(
      draft,
      takeFacts(draft, line.text.replace(/^#+ |[:：]$/g, ""), reader)
    )
    nameFromLink(draft)
    wishes.push({ draft, head: line })
  }

  const isMostlyMarked =
    wishes.filter(({ head }) => head.isMarked).length * 2 > wishes.length
  return wishes.map(({ draft, head }, index) => {
    const next = wishes[index + 1]?.head
    const leadsOthers =
      /^#+ |[:：]$/.test(head.text) ||
      (isMostlyMarked && !head.isMarked && next?.isMarked)
    const isHeading =
      next && leadsOthers && !draft.form.url && !draft.form.price
    return isHeading ? { ...draft, doubt: HEADING } : draft
  })
}

/** Text from a notes app or a chat: a wish a line, with its link or price there or on the lines below. */
export function readLines(text: string, reader: Reader): Draft[] {
  return readNotes(text.split(/[\n\v\f\u0085\u2028\u2029]/), reader)
}

/** The text of `listAsText`, or null. A chat may have trimmed its lines, and someone may have added their own. */
export function readCopiedList(text: string, reader: Reader): Draft[] | null {
  const lines = text.split("\n").map((line) => line.trimStart())
  const heading = lines.findIndex(Boolean)
  if (!OWN_HEADING.test(lines[heading]?.trimEnd() ?? "")) return null

  const drafts: Draft[] = []
  for (let index = heading + 1; index < lines.length; index++) {
    const [line, last] = [lines[index]!, drafts.at(-1)]
    if (line.startsWith(OWN_BULLET)) {
      const draft = blankDraft(index + 1, reader)
      setTitle(draft, line.slice(OWN_BULLET.length))
      drafts.push(draft)
    } else if (last && line.startsWith(NOTE_GOES_ON)) {
      last.form.note += `\n${line.slice(NOTE_GOES_ON.length + 1)}`
    } else if (!last || !readLabelled(last, line, reader)) {
      for (const added of readNotes([line], reader))
        drafts.push({ ...added, line: index + 1 })
    }
  }
  return drafts
}
