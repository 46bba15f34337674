import { displayNameSchema } from "@wishlist/contract"
import { z } from "zod"
import { useEditor, type Editor } from "./useEditor"
import { changeProfile } from "./useProfile"

const nameFormSchema = z.object({ displayName: displayNameSchema })
type NameForm = z.infer<typeof nameFormSchema>

export function useNameEditor(
  displayName: string,
  onSaved?: () => void
): Editor<NameForm, NameForm> {
  return useEditor(nameFormSchema, { displayName }, (change) =>
    changeProfile(change).then(onSaved)
  )
}
