import type { ReactElement } from "react"
import { useController, type Path } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { showMenu } from "@/api/overlays"
import { GAP } from "@/constants/layout"
import type { Editor } from "@/hooks/useEditor"
import { MONEY_FIELDS, type MoneyFieldName } from "@/utils/formSchemas"
import { amountForEditing, CURRENCIES, formatMoney } from "@/utils/money"
import { readPrice, type PriceReading } from "@/utils/readPrice"
import { Field } from "./Field"
import { PickerButton } from "./PickerButton"
import { TextField } from "./TextField"

type MoneyFieldProps<Form extends { currency: string }> = {
  editor: Editor<Form>
  name: Path<Form> & MoneyFieldName
  label: string
}

/** Shows back how it reads the amount, since "1,250" means different things to different people. */
export function MoneyField<Form extends { currency: string }>({
  editor,
  name,
  label,
}: MoneyFieldProps<Form>): ReactElement {
  const { control } = editor.form
  const { field } = useController({ control, name: "currency" as Path<Form> })
  const typed = useController({ control, name }).field
  const readIn = (code: string): PriceReading =>
    readPrice(typed.value, code, LOCALE, MONEY_FIELDS[name])
  const price = readIn(field.value)
  const currency: string = "currency" in price ? price.currency : field.value
  const hint =
    "amount" in price && price.amount
      ? `Saved as ${formatMoney(price.amount, currency, LOCALE)}`
      : undefined

  function setCurrency(code: string): void {
    field.onChange(code)
    // A typed sign, as in "€ 20", would overrule the choice.
    const reading = readIn(code)
    if ("amount" in reading && reading.currency !== code)
      typed.onChange(amountForEditing(reading.amount, LOCALE))
  }

  function chooseCurrency(): void {
    showMenu(
      "Currency",
      CURRENCIES.map((code) => ({
        label: code,
        isSelected: code === currency,
        onPress: () => setCurrency(code),
      }))
    )
  }

  return (
    <View style={styles.pair}>
      <View style={styles.amount}>
        <TextField
          editor={editor}
          name={name}
          label={label}
          hint={hint}
          inputMode="decimal"
        />
      </View>
      <Field label="Currency">
        <PickerButton
          label="Currency"
          value={currency}
          onPress={chooseCurrency}
        />
      </Field>
    </View>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", alignItems: "flex-start", gap: GAP },
  amount: { flex: 1 },
})
