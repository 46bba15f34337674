import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Problem } from "./Problem"
import { Words } from "./Words"

type FieldProps = {
  label?: string
  hint?: string
  problem?: string | null
  children: ReactNode
}

export function Field({
  label,
  hint,
  problem,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {!!label && <Words kind="label">{label}</Words>}
      {children}
      <Problem message={problem} />
      {!problem && !!hint && <Words kind="detail">{hint}</Words>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
})
