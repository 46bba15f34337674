import type { ReactElement } from "react"
import { useArrival } from "@/api/auth/arrival"
import { Screen } from "@/components/Screen"
import { CodeStep } from "./CodeStep"
import { EmailStep } from "./EmailStep"

export function SignInScreen(): ReactElement {
  const { codeSent, inviteCode } = useArrival()
  return (
    <Screen>
      {codeSent ? (
        <CodeStep email={codeSent.email} />
      ) : (
        <EmailStep inviteCode={inviteCode} />
      )}
    </Screen>
  )
}
