import type { Occasion } from "@wishlist/contract"
import type { ReactElement } from "react"
import { useController, type Path } from "react-hook-form"
import { Choices } from "@/components/Choices"
import { DateField } from "@/components/DateField"
import { OCCASIONS } from "@/constants/labels"
import type { Editor } from "@/hooks/useEditor"

type Dated = { occasion: Occasion; eventDate?: string | null }

export function OccasionFields<Form extends Dated>({
  editor,
}: {
  editor: Editor<Form>
}): ReactElement {
  const { field } = useController({
    control: editor.form.control,
    name: "occasion" as Path<Form>,
  })
  return (
    <>
      <Choices<Occasion>
        label="Occasion"
        options={OCCASIONS}
        value={field.value as Occasion}
        onChange={field.onChange}
      />
      <DateField
        editor={editor}
        name={"eventDate" as Path<Form>}
        label="Event date"
      />
    </>
  )
}
