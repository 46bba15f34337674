import { useLayoutEffect, type ReactElement } from "react"
import { useArrival } from "@/api/auth/arrival"
import { closeFirstPage } from "@/api/auth/first-page"
import { Screen } from "@/components/Screen"
import { CodeStep } from "./CodeStep"
import { EmailStep } from "./EmailStep"
import { LinkStep } from "./LinkStep"
import { ProviderStep } from "./ProviderStep"

function Step(): ReactElement {
  const { link, providerAnswer, codeSent } = useArrival()
  if (link) return <LinkStep key={link.secret} link={link} />
  if (providerAnswer) return <ProviderStep />
  return codeSent ? <CodeStep email={codeSent.email} /> : <EmailStep />
}

export function SignInScreen(): ReactElement {
  // The e-mail step has done so already, to take over what was typed.
  useLayoutEffect(() => void closeFirstPage(), [])
  return (
    <Screen>
      <Step />
    </Screen>
  )
}
