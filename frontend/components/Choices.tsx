import type { ReactElement } from "react"
import { View } from "react-native"
import { Chip } from "./Chip"
import { Field } from "./Field"
import { Wrap } from "./Wrap"

type ChoicesProps<Value extends string> = {
  label: string
  options: Record<Value, string>
  value: Value
  onChange(value: Value): void
}

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <Wrap>
          {(Object.keys(options) as Value[]).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={options[option]}
              isChecked={option === value}
              onPress={() => onChange(option)}
            />
          ))}
        </Wrap>
      </View>
    </Field>
  )
}
