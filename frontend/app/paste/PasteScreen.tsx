import type { ReactElement } from "react"
import type { ScreenFor } from "../routes"
import { PasteWishes } from "./PasteWishes"

export function PasteScreen({ route }: ScreenFor<"Paste">): ReactElement {
  return <PasteWishes listId={route.params.id} />
}
