import type { Person } from "@wishlist/contract"
import { useState, type ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { showMenu } from "@/api/overlays"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { Field } from "@/components/Field"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { PickerButton } from "@/components/PickerButton"
import { Problem } from "@/components/Problem"
import { Row } from "@/components/Row"
import { SectionTitle } from "@/components/SectionTitle"
import { StackScreen } from "@/components/StackScreen"
import { Wrap } from "@/components/Wrap"
import { useExclusions, useLiveExchange } from "@/hooks/useExchanges"
import {
  directionsOf,
  pairUp,
  withoutPair,
  type ExclusionPair,
} from "@/utils/exclusionPairs"
import { tellApart } from "@/utils/people"
import type { ScreenFor } from "../routes"

type PairFormProps = {
  members: Person[]
  isSaving: boolean
  onAdd(pair: ExclusionPair, onSaved: () => void): void
}

function PairForm({ members, isSaving, onAdd }: PairFormProps): ReactElement {
  const [picked, setPicked] = useState<{ giver?: Person; receiver?: Person }>(
    {}
  )
  const [isMutual, setIsMutual] = useState(true)
  const [problem, setProblem] = useState<string | null>(null)

  function picker(role: keyof typeof picked, label: string): ReactElement {
    const choices = members.map((member) => ({
      label: member.displayName,
      isSelected: member.id === picked[role]?.id,
      onPress: () => setPicked({ ...picked, [role]: member }),
    }))
    return (
      <Field label={label}>
        <PickerButton
          label={label}
          value={picked[role]?.displayName}
          onPress={() => showMenu(label, choices)}
        />
      </Field>
    )
  }

  function add(): void {
    const [giverId, receiverId] = [picked.giver?.id, picked.receiver?.id]
    if (!giverId || !receiverId || giverId === receiverId)
      return setProblem("Choose two different members.")
    setProblem(null)
    onAdd({ giverId, receiverId, isMutual }, () => setPicked({}))
  }

  return (
    <Block>
      {picker("giver", "This member")}
      {picker("receiver", "Must not give to")}
      <Wrap>
        <Chip
          role="checkbox"
          label="Both directions"
          isChecked={isMutual}
          onPress={() => setIsMutual(!isMutual)}
        />
      </Wrap>
      <Problem message={problem} />
      <Button label="Add exclusion" isBusy={isSaving} onPress={add} />
    </Block>
  )
}

export function ExclusionsScreen({
  route,
}: ScreenFor<"Exclusions">): ReactElement {
  const roster = useLiveExchange(route.params.id).data?.members ?? []
  const distinctName = tellApart(roster, LOCALE)
  const members = roster.map((member) => ({
    id: member.id,
    displayName: distinctName(member),
  }))
  const { exclusions, save, isSaving } = useExclusions(route.params.id)
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]))

  function describe({ giverId, receiverId, isMutual }: ExclusionPair): string {
    const [giver, receiver] = [names.get(giverId), names.get(receiverId)]
    return isMutual
      ? `${giver} and ${receiver} don’t give to each other`
      : `${giver} doesn’t give to ${receiver}`
  }

  return (
    <StackScreen
      title="Exclusions"
      subtitle="Only you can see these"
      fetchedAt={exclusions.dataUpdatedAt}
    >
      <Loaded query={exclusions}>
        {(all) => (
          <FlatList
            data={pairUp(all)}
            keyExtractor={({ giverId, receiverId }) => giverId + receiverId}
            ListHeaderComponent={
              <>
                <PairForm
                  members={members}
                  isSaving={isSaving}
                  onAdd={(pair, onSaved) =>
                    save([...all, ...directionsOf(pair)], onSaved)
                  }
                />
                <SectionTitle
                  title="Excluded pairs"
                  detail={
                    all.length === 0
                      ? "None yet, so anyone can draw anyone."
                      : undefined
                  }
                />
              </>
            }
            renderItem={({ item: pair }) => (
              <Row
                title={describe(pair)}
                trailing={
                  <IconButton
                    icon="close"
                    label={`Remove: ${describe(pair)}`}
                    isDisabled={isSaving}
                    onPress={() => save(withoutPair(all, pair))}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </StackScreen>
  )
}
