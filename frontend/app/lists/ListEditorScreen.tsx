import type { ListDetail } from "@wishlist/contract"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import { Button } from "@/components/Button"
import { Choices } from "@/components/Choices"
import { Field } from "@/components/Field"
import { Form } from "@/components/Form"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import type { Editor } from "@/hooks/useEditor"
import { useGroups } from "@/hooks/useGroups"
import { useExit } from "@/hooks/useLeaveGuard"
import { useListEditor, type ListForm } from "@/hooks/useListEditor"
import { useListExits } from "@/hooks/useLists"
import { useMyId } from "@/hooks/useProfile"
import { useListGroups } from "@/hooks/useSharing"
import { keptListWarning } from "@/utils/listQuestions"
import { GroupChips } from "../groups/GroupChips"
import type { ScreenFor } from "../routes"
import { OccasionFields } from "./OccasionFields"

const RECIPIENTS = { me: "Me", us: "Me and a partner", other: "Someone else" }

type FieldsProps = { editor: Editor<ListForm>; list?: ListDetail }

function RecipientFields({ editor }: FieldsProps): ReactElement {
  const { field } = useController({
    control: editor.form.control,
    name: "recipient",
  })
  return (
    <>
      <Field
        hint={
          field.value === "us"
            ? "You add your partner next. Reservations are then hidden from both of you."
            : undefined
        }
      >
        <Choices
          label="Who is it for?"
          options={RECIPIENTS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {field.value === "other" && (
        <TextField
          editor={editor}
          name="forName"
          label="Their name"
          autoCapitalize="words"
          hint="Such as your child. You keep the list, see what is reserved, and can give too. This cannot be changed later."
        />
      )}
    </>
  )
}

function GroupsField({ editor, list }: FieldsProps): ReactElement | null {
  const { control } = editor.form
  const { field } = useController({ control, name: "sharing" })
  const [recipient, typedName] = useWatch({
    control,
    name: ["recipient", "forName"],
  })
  const mine = useGroups().data?.map((group) => ({ ...group, isShared: false }))
  const ofList = useListGroups(list?.id).data
  const groups = list ? ofList : mine
  const forName = recipient === "other" ? typedName.trim() : list?.forName
  if (!groups?.length) return null
  return (
    <Field
      label="Share with"
      hint={forName ? keptListWarning(forName) : undefined}
    >
      <GroupChips
        groups={groups}
        unsaved={field.value}
        onChange={({ id }, isShared) =>
          field.onChange({ ...field.value, [id]: isShared })
        }
      />
    </Field>
  )
}

export function ListEditorScreen({
  route,
  navigation,
}: ScreenFor<"ListEditor">): ReactElement {
  const { list, exchangeId } = route.params
  const { isLeaving, exit } = useExit()
  const editor = useListEditor(route.params, (id, isJoint) =>
    exit(() => {
      if (list || exchangeId) return navigation.goBack()
      navigation.replace("List", { id })
      if (isJoint) navigation.navigate("AddHolder", { id })
    })
  )
  const { discardList } = useListExits(exit)
  const myId = useMyId()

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
        {!list && !exchangeId && <RecipientFields editor={editor} />}
        <OccasionFields editor={editor} />
        <GroupsField editor={editor} list={list} />
        <TextField
          multiline
          numberOfLines={3}
          editor={editor}
          name="note"
          label="Note"
          hint="Sizes, favourite colours, or what you already have."
        />
        {list?.owner.id === myId && list && (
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
