import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { Problem } from "@/components/Problem"
import { Screen } from "@/components/Screen"
import { TextField } from "@/components/TextField"
import { Welcome } from "@/components/Welcome"
import { useNameEditor } from "@/hooks/useProfile"

export function NameScreen(): ReactElement {
  const editor = useNameEditor("")
  return (
    <Screen>
      <Welcome
        title="What’s your name?"
        message="The people you share lists with see this name, and never your e-mail address."
      >
        <TextField
          autoFocus
          editor={editor}
          name="displayName"
          label="Name"
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <Problem message={editor.failure} />
        <Button
          label="Continue"
          isBusy={editor.isSaving}
          onPress={editor.submit}
        />
      </Welcome>
    </Screen>
  )
}
