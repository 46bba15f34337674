import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import { Platform, StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { showToast } from "@/api/overlays"
import { Button } from "@/components/Button"
import { MoneyField } from "@/components/MoneyField"
import { TextField } from "@/components/TextField"
import { Wrap } from "@/components/Wrap"
import type { Editor } from "@/hooks/useEditor"
import type { ItemForm } from "@/utils/formSchemas"
import { withLine } from "@/utils/wishes/draft"
import { withLink, withTitle } from "@/utils/wishes/fillFromPaste"
import { sizeProblem } from "@/utils/wishes/readWishes"

// The fields of a wish that understand what is pasted into them.

type WishFieldProps = { editor: Editor<ItemForm> }

function fill({ form }: Editor<ItemForm>, values: Partial<ItemForm>): void {
  for (const name of Object.keys(values) as (keyof ItemForm)[]) {
    if (values[name] === form.getValues(name)) continue
    form.setValue(name, values[name]!, {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    })
  }
}

type TitleFieldProps = WishFieldProps & {
  autoFocus?: boolean
  hint?: string
  /** The form has by then taken the text as one wish, in case it is one. */
  onManyWishes?(text: string): void
}

export function TitleField({
  editor,
  onManyWishes,
  ...field
}: TitleFieldProps): ReactElement {
  function change(title: string): void {
    const problem = sizeProblem(title)
    if (problem) return showToast(problem)
    const { form, manyWishes } = withTitle(
      editor.form.getValues(),
      title,
      LOCALE
    )
    fill(editor, form)
    if (manyWishes) onManyWishes?.(manyWishes)
  }

  return (
    <TextField
      {...field}
      // A field of one line would merge pasted lines before anyone saw them.
      multiline
      numberOfLines={Platform.OS === "web" ? 1 : undefined}
      blurOnSubmit
      editor={editor}
      name="title"
      label="Title"
      contentStyle={styles.title}
      onChangeText={change}
      onSubmitEditing={editor.submit}
    />
  )
}

export function LinkField({ editor }: WishFieldProps): ReactElement {
  return (
    <TextField
      editor={editor}
      name="url"
      label="Link"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(url) =>
        fill(editor, withLink(editor.form.getValues(), url, LOCALE))
      }
    />
  )
}

/** What is no price that can be stored, such as "about 20", is still worth telling the givers. */
export function PriceField({ editor }: WishFieldProps): ReactElement {
  const { control } = editor.form
  const { field, fieldState } = useController({ control, name: "price" })
  const [note, currency] = useWatch({ control, name: ["note", "currency"] })

  function moveToNote(): void {
    const price = field.value.trim()
    const isBare = !/[\p{L}\p{Sc}]/u.test(price)
    const line = `Price: ${isBare ? `${price} ${currency}` : price}`
    fill(editor, { price: "", note: withLine(note, line) })
    showToast("Moved to the note")
  }

  return (
    <View>
      <MoneyField editor={editor} name="price" label="Price" />
      {fieldState.invalid && (
        <Wrap>
          <Button
            isCompact
            label="Move to the note"
            look="tonal"
            onPress={moveToNote}
          />
        </Wrap>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 13,
    paddingBottom: 13,
    ...Platform.select({ web: { fieldSizing: "content" } as object }),
  },
})
