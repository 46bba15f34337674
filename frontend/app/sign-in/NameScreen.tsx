import type { ReactElement } from "react"
import { Screen } from "@/components/Screen"
import { SubmitButton } from "@/components/SubmitButton"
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
        <SubmitButton editor={editor} label="Continue" />
      </Welcome>
    </Screen>
  )
}
