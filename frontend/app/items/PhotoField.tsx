import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { Field } from "@/components/Field"
import { Photo } from "@/components/Photo"
import { Wrap } from "@/components/Wrap"
import type { PhotoChoice } from "@/hooks/useItemEditor"

type PhotoFieldProps = { photo: PhotoChoice }

export function PhotoField({ photo }: PhotoFieldProps): ReactElement {
  return (
    <Field label="Photo" problem={photo.problem}>
      <Wrap>
        {!!photo.uri && (
          <Photo uri={photo.uri} size="preview" label="The chosen photo" />
        )}
        <Button
          label={photo.uri ? "Replace" : "Add a photo"}
          look="tonal"
          icon="image-plus"
          onPress={photo.pick}
        />
        {!!photo.uri && (
          <Button
            label="Remove"
            fullLabel="Remove the photo"
            look="plain"
            onPress={photo.remove}
          />
        )}
      </Wrap>
    </Field>
  )
}
