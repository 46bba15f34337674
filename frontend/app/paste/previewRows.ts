import type { ItemFields } from "@wishlist/contract"
import { LOCALE } from "@/api/device/locale"
import { itemFormSchema, type ItemForm } from "@/utils/formSchemas"
import type { Draft } from "@/utils/wishes/draft"

export type PreviewRow = Draft & {
  /** The same for the same wish after the text around it has changed. */
  key: string
  isTicked: boolean
  /** One of the two is there. */
  fields?: ItemFields
  problem?: string
}

export const WISH_SCHEMA = itemFormSchema(LOCALE)

export function checked(
  form: ItemForm
): Pick<PreviewRow, "form" | "fields" | "problem"> {
  const { data, error } = WISH_SCHEMA.safeParse(form)
  const [issue] = error?.issues ?? []
  const problem =
    issue &&
    `${issue.path[0] === "note" ? "Its note is too long. " : ""}${issue.message}.`
  return { form, fields: data, problem }
}

export function previewRows(drafts: Draft[]): PreviewRow[] {
  const seen = new Map<string, number>()
  return drafts.map((draft) => {
    const content = JSON.stringify(draft.form)
    seen.set(content, (seen.get(content) ?? 0) + 1)
    const check = checked(draft.form)
    return {
      ...draft,
      ...check,
      key: `${seen.get(content)} ${content}`,
      isTicked: !draft.doubt && !check.problem,
    }
  })
}
