import { useNavigation } from "@react-navigation/native"
import type { ListDetail } from "@wishlist/contract"
import type { ReactElement } from "react"
import { Button } from "@/components/Button"
import { Row } from "@/components/Row"
import { hasPassed } from "@/utils/dates"

type NextOccasionOfferProps = { list: ListDetail }

/** Follows the date alone, so it tells an owner nothing. */
export function NextOccasionOffer({
  list: { id, role, eventDate },
}: NextOccasionOfferProps): ReactElement | null {
  const navigation = useNavigation()
  if (role === "participant" || !hasPassed(eventDate)) return null
  return (
    <Row
      title="The day has passed"
      detail="Tick what arrived, and keep the rest for next time."
      trailing={
        <Button
          isCompact
          label="Next occasion"
          onPress={() => navigation.navigate("NextOccasion", { id })}
        />
      }
    />
  )
}
