import { useEffect, type ReactElement } from "react"
import { finishSocialSignIn } from "@/api/auth/social"
import { Spinner } from "@/components/Spinner"

export function ProviderStep(): ReactElement {
  useEffect(() => void finishSocialSignIn(), [])
  return <Spinner />
}
