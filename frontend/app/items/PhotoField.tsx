import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { Field } from "@/components/Field"
import { Photo } from "@/components/Photo"
import { Wrap } from "@/components/Wrap"
import type { PhotoChoice } from "@/hooks/usePhotoChoice"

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
          isBusy={photo.isPreparing}
          onPress={photo.pick}
        />
        {!!photo.uri && !photo.isPreparing && (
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
