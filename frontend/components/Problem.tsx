import type { ReactElement } from "react"
import { Words } from "./Words"

type ProblemProps = { message: string | null | undefined }

export function Problem({ message }: ProblemProps): ReactElement | null {
  if (!message) return null
  return (
    <Words role="alert" kind="detail" color="danger">
      {message}
    </Words>
  )
}
