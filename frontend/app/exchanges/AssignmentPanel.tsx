import { useNavigation } from "@react-navigation/native"
import type { Assignment, Exchange } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Loaded } from "@/components/Loaded"
import { Words } from "@/components/Words"
import { useAssignment } from "@/hooks/useExchanges"
import { tellApart } from "@/utils/people"

type AssignmentPanelProps = { exchange: Exchange; onNudge(): void }

export function AssignmentPanel({
  exchange,
  onNudge,
}: AssignmentPanelProps): ReactElement {
  const navigation = useNavigation()

  function nextStep({
    receiver,
    listId,
    isListShared,
  }: Assignment): ReactElement {
    if (exchange.state === "closed")
      return (
        <Words color="muted">
          This exchange is closed. What you reserved is still under To buy.
        </Words>
      )
    if (!receiver.id)
      return (
        <Words color="muted">
          They deleted their account. The organizer can reset the draw.
        </Words>
      )
    if (isListShared)
      return (
        <Words color="muted">
          They linked a list that you share with them, or once did. So you
          cannot reserve on it, or see what others give.
        </Words>
      )
    if (listId)
      return (
        <Button
          label="Open their list"
          icon="gift-outline"
          onPress={() => navigation.navigate("List", { id: listId })}
        />
      )
    return (
      <>
        <Words color="muted">
          No list yet. A nudge asks them for one, without your name.
        </Words>
        <Button
          label="Nudge them"
          icon="bell-outline"
          look="tonal"
          onPress={onNudge}
        />
      </>
    )
  }

  return (
    <Loaded query={useAssignment(exchange)}>
      {(assignment) => (
        <Block>
          <Words kind="display" level={2}>
            You give to:{" "}
            {tellApart(exchange.members, LOCALE)(assignment.receiver)}
          </Words>
          {nextStep(assignment)}
        </Block>
      )}
    </Loaded>
  )
}
