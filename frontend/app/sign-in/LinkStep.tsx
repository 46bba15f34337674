import type { SignInLink } from "@wishlist/contract"
import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { Problem } from "@/components/Problem"
import { Welcome } from "@/components/Welcome"
import { useLinkStep } from "@/hooks/useSignIn"

type LinkStepProps = { link: SignInLink }

/** It waits for a tap, so that a mail scanner which opens the link does not use it up. */
export function LinkStep({ link }: LinkStepProps): ReactElement {
  const { signIn, resend, decline, isBusy, isSpent, isSwitching, failure } =
    useLinkStep(link)
  return (
    <Welcome
      title={`Sign in as ${link.email}?`}
      message={`Go on only if this is your address.${isSwitching ? " Whoever is signed in here now will be signed out." : ""}`}
    >
      <Problem message={failure} />
      <Button
        label={isSpent ? "Send a new e-mail" : "Sign in"}
        isBusy={isBusy}
        onPress={isSpent ? resend : signIn}
      />
      <Button label="Not now" look="plain" onPress={decline} />
    </Welcome>
  )
}
