import type { ReactElement } from "react"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { useColors } from "@/hooks/useColors"

type SwitchRowProps = {
  title: string
  detail?: string
  isOn: boolean
  onChange(isOn: boolean): void
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({
  title,
  detail,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors()
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      detail={detail}
      accessory={
        <Icon
          name={isOn ? "toggle-switch" : "toggle-switch-off-outline"}
          size={46}
          color={isOn ? colors.accent : colors.outline}
        />
      }
      onPress={() => onChange(!isOn)}
    />
  )
}
