import { LIMITS } from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { useController } from "react-hook-form"
import { Chip } from "@/components/Chip"
import { Choices } from "@/components/Choices"
import { Form } from "@/components/Form"
import { MoneyField } from "@/components/MoneyField"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { Wrap } from "@/components/Wrap"
import { PRIORITIES } from "@/constants/labels"
import { useItemEditor } from "@/hooks/useItemEditor"
import { useExit } from "@/hooks/useLeaveGuard"
import { splitSharedText } from "@/utils/formSchemas"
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
  const { control, getValues, setValue } = editor.form
  const quantity = useController({ control, name: "quantity" }).field
  const priority = useController({ control, name: "priority" }).field

  function fillFromPaste(): void {
    const { title, url } = splitSharedText(getValues())
    setValue("title", title, { shouldDirty: true })
    setValue("url", url, { shouldDirty: true })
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
        <TextField
          autoFocus={!item}
          editor={editor}
          name="title"
          label="Title"
          hint="A title is enough. You can also paste a shop’s link."
          onPasted={fillFromPaste}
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
        <TextField
          editor={editor}
          name="url"
          label="Link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onPasted={fillFromPaste}
        />
        <MoneyField editor={editor} name="price" label="Price" />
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
