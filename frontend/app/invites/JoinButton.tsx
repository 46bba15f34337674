import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "@/components/Button"

export function JoinButton(): ReactElement {
  const navigation = useNavigation()
  return (
    <Button
      label="Join"
      fullLabel="Join with a code"
      icon="ticket-outline"
      look="plain"
      onPress={() => navigation.navigate("Join", {})}
    />
  )
}
