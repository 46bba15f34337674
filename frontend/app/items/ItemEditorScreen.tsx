import { LIMITS } from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { useController } from "react-hook-form"
import { Chip } from "@/components/Chip"
import { Choices } from "@/components/Choices"
import { Form } from "@/components/Form"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { Wrap } from "@/components/Wrap"
import { PRIORITIES } from "@/constants/labels"
import { useItemEditor } from "@/hooks/useItemEditor"
import { useExit } from "@/hooks/useLeaveGuard"
import { PasteWishes } from "../paste/PasteWishes"
import { LinkField, PriceField, TitleField } from "../paste/WishFields"
import type { ScreenFor } from "../routes"
import { PhotoField } from "./PhotoField"
import { Stepper } from "./Stepper"

export function ItemEditorScreen({
  route,
  navigation,
}: ScreenFor<"ItemEditor">): ReactElement {
  const { listId, isSuggestion, item } = route.params
  const [reserve, setReserve] = useState(false)
  const { isLeaving, exit } = useExit()
  const { editor, photo } = useItemEditor({
    listId,
    item,
    reserve,
    onSaved: () => exit(navigation.goBack),
  })
  const { control } = editor.form
  const [lines, setLines] = useState<string | null>(null)
  const quantity = useController({ control, name: "quantity" }).field
  const priority = useController({ control, name: "priority" }).field

  if (lines !== null) {
    return (
      <PasteWishes
        listId={listId}
        isSuggestion={isSuggestion}
        text={lines}
        onOneWish={() => setLines(null)}
      />
    )
  }

  return (
    <StackScreen
      title={`${item ? "Edit" : "New"} ${isSuggestion ? "suggestion" : "wish"}`}
      subtitle={isSuggestion ? "Only givers will see it" : undefined}
    >
      <Form
        editor={editor}
        isLeaving={isLeaving}
        hasOtherChanges={photo.isChanged}
      >
        <TitleField
          autoFocus={!item}
          editor={editor}
          hint={
            item
              ? undefined
              : "A title is enough. You can also paste a shop’s link, or a whole list."
          }
          onManyWishes={item ? undefined : setLines}
        />
        {isSuggestion && !item && (
          <Wrap>
            <Chip
              role="checkbox"
              label="Reserve it for me"
              isChecked={reserve}
              onPress={() => setReserve(!reserve)}
            />
          </Wrap>
        )}
        <LinkField editor={editor} />
        <PriceField editor={editor} />
        <Stepper
          label="Quantity"
          max={LIMITS.quantity}
          value={quantity.value}
          onChange={quantity.onChange}
        />
        <Choices
          label="Priority"
          options={PRIORITIES}
          value={priority.value}
          onChange={priority.onChange}
        />
        <PhotoField photo={photo} />
        <TextField
          multiline
          numberOfLines={3}
          editor={editor}
          name="note"
          label="Note"
          placeholder="Size, colour, where to find it"
        />
      </Form>
    </StackScreen>
  )
}
