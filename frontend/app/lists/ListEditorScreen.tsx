import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { Button } from "@/components/Button"
import { Choices } from "@/components/Choices"
import { DateField } from "@/components/DateField"
import { Form } from "@/components/Form"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { OCCASIONS } from "@/constants/labels"
import { useExit } from "@/hooks/useLeaveGuard"
import { useListEditor } from "@/hooks/useListEditor"
import { useListExits } from "@/hooks/useLists"
import type { ScreenFor } from "../routes"

export function ListEditorScreen({
  route,
  navigation,
}: ScreenFor<"ListEditor">): ReactElement {
  const { list } = route.params
  const { isLeaving, exit } = useExit()
  const editor = useListEditor(list, (id) =>
    exit(() =>
      list ? navigation.goBack() : navigation.replace("List", { id })
    )
  )
  const occasion = useController({
    control: editor.form.control,
    name: "occasion",
  }).field
  const { discardList } = useListExits(exit)

  return (
    <StackScreen title={list ? "Edit list" : "New list"}>
      <Form editor={editor} isLeaving={isLeaving}>
        <TextField
          autoFocus={!list}
          editor={editor}
          name="title"
          label="Title"
          placeholder="My birthday"
        />
        <Choices
          label="Occasion"
          options={OCCASIONS}
          value={occasion.value}
          onChange={occasion.onChange}
        />
        <DateField editor={editor} name="eventDate" label="Event date" />
        <TextField
          multiline
          numberOfLines={3}
          editor={editor}
          name="note"
          label="Note"
          hint="Sizes, favourite colours, or what you already have."
        />
        {list && (
          <Button
            label="Delete list"
            look="danger"
            onPress={() => discardList(list)}
          />
        )}
      </Form>
    </StackScreen>
  )
}
