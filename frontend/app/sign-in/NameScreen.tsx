import type { ReactElement } from "react"
import { signOut } from "@/api/auth/sign-out"
import { Button } from "@/components/Button"
import { Screen } from "@/components/Screen"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { Welcome } from "@/components/Welcome"
import { useNameEditor } from "@/hooks/useNameEditor"
import { useProfile } from "@/hooks/useProfile"

export function NameScreen(): ReactElement {
  const editor = useNameEditor("")
  const email = useProfile().data?.email
  return (
    <Screen>
      <Welcome
        title="What’s your name?"
        message={`The people you share lists with see this name, and never your address, ${email}.`}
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
        <Button label="Use another address" look="plain" onPress={signOut} />
      </Welcome>
    </Screen>
  )
}
