import { useNavigation } from "@react-navigation/native"
import { LIMITS } from "@wishlist/contract"
import { useDeferredValue, useState, type ReactElement } from "react"
import { FlatList } from "react-native"
import { z } from "zod"
import { showToast } from "@/api/overlays"
import { ApiError } from "@/api/rest/api-error"
import { Block } from "@/components/Block"
import { BottomBar } from "@/components/BottomBar"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/StackScreen"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { useAddWishes } from "@/hooks/useAddWishes"
import { useEditor } from "@/hooks/useEditor"
import { useExit, useLeaveGuard } from "@/hooks/useLeaveGuard"
import { sizeProblem } from "@/utils/wishes/readWishes"
import { counted } from "@/utils/words"
import { PastedWish } from "./PastedWish"
import type { PreviewRow } from "./previewRows"
import { usePreview } from "./usePreview"

const TEXT_SCHEMA = z.object({ text: z.string() })
const NAMED_LINES = 8

function linesOf(rows: PreviewRow[]): string {
  const named = rows.slice(0, NAMED_LINES).map(({ line }) => line)
  const more = rows.length - named.length
  return `${rows.length > 1 ? "lines" : "line"} ${named.join(", ")}${more ? ` and ${more} more` : ""}`
}

function obstacleTo(ticked: PreviewRow[]): string | undefined {
  const faulty = ticked.filter(({ problem }) => problem)
  if (faulty.length > 0) return `Correct or untick ${linesOf(faulty)}.`
  if (ticked.length === 0) return "Paste some wishes, and tick at least one."
  if (ticked.length > LIMITS.wishesPerList)
    return `A list holds at most ${LIMITS.wishesPerList} wishes. Leave out ${ticked.length - LIMITS.wishesPerList}.`
}

/** A child, so that its effects lift the guard before its parent's leave the screen. */
function LeaveGuard({ hasChanges }: { hasChanges: boolean }): null {
  useLeaveGuard(hasChanges)
  return null
}

type PasteWishesProps = {
  listId: string
  isSuggestion?: boolean
  text?: string
  /** For text that was pasted into one wish's title. */
  onOneWish?(): void
}

export function PasteWishes({
  listId,
  isSuggestion,
  text: given = "",
  onOneWish,
}: PasteWishesProps): ReactElement {
  const navigation = useNavigation()
  const { isLeaving, exit } = useExit()
  const { add, isInDoubt } = useAddWishes(listId)
  const [open, setOpen] = useState<string | null>(null)
  const [one, many] = isSuggestion
    ? ["suggestion", "suggestions"]
    : ["wish", "wishes"]

  const [text, setText] = useState(given)
  const { rows, toggle, correct } = usePreview(useDeferredValue(text))
  const ticked = rows.filter(({ isTicked }) => isTicked)
  const unread = rows.filter(
    (row) => row.problem || (row.isTicked ? row.remark : row.doubt)
  )
  const tooMuch = sizeProblem(text)

  const editor = useEditor(TEXT_SCHEMA, { text }, async (_, { create }) => {
    const obstacle = tooMuch ?? obstacleTo(ticked)
    if (obstacle) throw new ApiError("invalid_input", obstacle)
    await add(
      ticked.map(({ fields }) => fields!),
      create
    )
    showToast(`Added ${counted(ticked.length, one, many)}`)
    exit(navigation.goBack)
  })
  const isLocked = isInDoubt || editor.isSaving

  return (
    <StackScreen
      title={`Paste many ${many}`}
      subtitle={isSuggestion ? "Only givers will see them" : undefined}
    >
      <FlatList
        data={rows}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        windowSize={5}
        ListHeaderComponent={
          <>
            <Block>
              <TextField
                multiline
                numberOfLines={4}
                autoFocus={!given}
                readOnly={isLocked}
                editor={editor}
                name="text"
                value={text}
                onChangeText={setText}
                label="Your list"
                hint="One on each line, from your notes, a chat or a spreadsheet. Prices and links are picked out."
              />
              {onOneWish && !isLocked && (
                <Button
                  label={`This is one ${one}`}
                  look="neutral"
                  onPress={onOneWish}
                />
              )}
            </Block>
            {(!!tooMuch || unread.length > 0) && (
              <Notice
                role="status"
                icon="alert-outline"
                tone="amber"
                text={tooMuch ?? `Not read in full: ${linesOf(unread)}.`}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <PastedWish
            row={item}
            isOpen={item.key === open}
            isLocked={isLocked}
            onOpen={setOpen}
            toggle={toggle}
            correct={correct}
          />
        )}
      />
      <LeaveGuard hasChanges={text.trim() !== "" && !isLeaving} />
      <BottomBar>
        <SubmitButton
          editor={editor}
          label={`Add ${ticked.length > 0 ? counted(ticked.length, one, many) : many}`}
          isDone={isLeaving}
        />
      </BottomBar>
    </StackScreen>
  )
}
