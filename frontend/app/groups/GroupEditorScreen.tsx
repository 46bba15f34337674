import type { ReactElement } from "react"
import { Form } from "@/components/Form"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { Words } from "@/components/Words"
import { useGroupEditor } from "@/hooks/useGroupEditor"
import { useExit } from "@/hooks/useLeaveGuard"
import { useKnownList } from "@/hooks/useLists"
import { keptListWarning } from "@/utils/listQuestions"
import type { ScreenFor } from "../routes"

export function GroupEditorScreen({
  route,
  navigation,
}: ScreenFor<"GroupEditor">): ReactElement {
  const { group, listId } = route.params
  const list = useKnownList(listId).data
  const { isLeaving, exit } = useExit()
  const editor = useGroupEditor(route.params, (id) =>
    exit(() =>
      group ? navigation.goBack() : navigation.replace("Group", { id })
    )
  )
  return (
    <StackScreen title={group ? "Rename group" : "New group"}>
      <Form editor={editor} isLeaving={isLeaving}>
        <TextField
          autoFocus
          editor={editor}
          name="name"
          label="Name"
          placeholder="The Millers"
          hint="Whoever joins gets every list that its members share with it, now or later."
        />
        {list && (
          <Words>
            “{list.title}” is shared with it from the start.{" "}
            {!!list.forName && keptListWarning(list.forName)}
          </Words>
        )}
      </Form>
    </StackScreen>
  )
}
