import type { ReactElement } from "react"
import { Form } from "@/components/Form"
import { StackScreen } from "@/components/StackScreen"
import { TextField } from "@/components/TextField"
import { useExit } from "@/hooks/useLeaveGuard"
import { useNameEditor } from "@/hooks/useNameEditor"
import type { ScreenFor } from "../routes"

export function RenameScreen({
  route,
  navigation,
}: ScreenFor<"Rename">): ReactElement {
  const { isLeaving, exit } = useExit()
  const editor = useNameEditor(route.params.displayName, () =>
    exit(navigation.goBack)
  )
  return (
    <StackScreen title="Display name">
      <Form editor={editor} isLeaving={isLeaving}>
        <TextField
          autoFocus
          editor={editor}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          hint="Shown on the lists and exchanges you are in."
        />
      </Form>
    </StackScreen>
  )
}
