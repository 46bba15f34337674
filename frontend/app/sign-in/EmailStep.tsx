import type { ReactElement } from "react"
import { useArrival } from "@/api/auth/arrival"
import { Button } from "@/components/Button"
import { useEmailStep, usePendingInvite, useProviders } from "@/hooks/useSignIn"
import { EmailForm } from "./EmailForm"

export function EmailStep(): ReactElement {
  const editor = useEmailStep()
  const invite = usePendingInvite()
  const reason = useArrival((arrival) => arrival.reason)
  const { providers, signIn, isSigningIn } = useProviders()

  return (
    <EmailForm editor={editor} invite={invite} reason={reason}>
      {providers.map((provider) => (
        <Button
          key={provider.id}
          label={`Continue with ${provider.name}`}
          look="neutral"
          isBusy={isSigningIn}
          onPress={() => signIn(provider)}
        />
      ))}
    </EmailForm>
  )
}
