import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Field } from "@/components/Field"
import { IconButton } from "@/components/IconButton"
import { Words } from "@/components/Words"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"

type StepperProps = {
  label: string
  value: number
  max: number
  onChange(value: number): void
}

export function Stepper({
  label,
  value,
  max,
  onChange,
}: StepperProps): ReactElement {
  const colors = useColors()
  return (
    <Field label={label}>
      <View
        role="group"
        aria-label={label}
        style={[
          styles.stepper,
          { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        <IconButton
          icon="minus"
          label="Fewer"
          color="accent"
          isRepeatable
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Words kind="title" aria-live="polite" style={styles.value}>
          {value}
        </Words>
        <IconButton
          icon="plus"
          label="More"
          color="accent"
          isRepeatable
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignSelf: "flex-start",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  value: { minWidth: 36, textAlign: "center" },
})
