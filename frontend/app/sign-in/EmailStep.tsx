import type { ReactElement } from "react"
import { hasCode } from "@/api/rest/api-error"
import { Button } from "@/components/Button"
import { Problem } from "@/components/Problem"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { Welcome } from "@/components/Welcome"
import { useInvitePreview } from "@/hooks/useJoin"
import { useEmailStep, useProviders } from "@/hooks/useSignIn"

type EmailStepProps = { inviteCode: string | null }

export function EmailStep({ inviteCode }: EmailStepProps): ReactElement {
  const editor = useEmailStep()
  const { providers, signIn, isSigningIn } = useProviders()
  const { data: invite, error } = useInvitePreview(inviteCode)

  return (
    <Welcome
      title={invite ? `${invite.ownerName} invited you` : "Gift Wishlist"}
      message={
        invite
          ? `Sign in to join “${invite.title}”. We e-mail you a code, so there is no password.`
          : "Share your wishes. Family and friends reserve them, nothing is bought twice, and you see none of it."
      }
    >
      {hasCode(error, "invite_invalid") && (
        <Problem message={`${error?.message}. Ask for a new one.`} />
      )}
      <TextField
        editor={editor}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton
        editor={editor}
        label={editor.failure ? "Try again" : "Send me a code"}
      />
      {providers.map((provider) => (
        <Button
          key={provider.id}
          label={`Continue with ${provider.name}`}
          look="neutral"
          isBusy={isSigningIn}
          onPress={() => signIn(provider)}
        />
      ))}
    </Welcome>
  )
}
