import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { Welcome } from "@/components/Welcome"
import { useCodeStep } from "@/hooks/useSignIn"

type CodeStepProps = { email: string }

export function CodeStep({ email }: CodeStepProps): ReactElement {
  const { editor, takeLink, resend, isResending, changeAddress } =
    useCodeStep(email)
  return (
    <Welcome
      title="Check your e-mail"
      message={`We wrote to ${email}. Enter the six-digit code, or open the link in that e-mail. It works for 10 minutes.`}
    >
      <TextField
        autoFocus
        editor={editor}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onPasted={takeLink}
      />
      <SubmitButton editor={editor} label="Sign in" />
      <Button
        label="Send a new code"
        look="plain"
        isBusy={isResending}
        onPress={resend}
      />
      <Button
        label="Use another address"
        look="plain"
        onPress={changeAddress}
      />
    </Welcome>
  )
}
