import type { ListDetail } from "@wishlist/contract"
import type { ReactElement } from "react"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { SectionTitle } from "@/components/SectionTitle"
import { StackScreen } from "@/components/StackScreen"
import { Words } from "@/components/Words"
import { useKnownList } from "@/hooks/useLists"
import { useRoster } from "@/hooks/useRoster"
import { keptListWarning } from "@/utils/listQuestions"
import { InviteCodes } from "../invites/InviteCodes"
import type { ScreenFor } from "../routes"
import { MemberRow } from "./MemberRow"

type CandidatesProps = { list: ListDetail; onDone(): void }

function Candidates({ list, onDone }: CandidatesProps): ReactElement {
  const { members, nameOf, holderRole, promote } = useRoster(list)
  const { id, title, forName } = list

  const purpose = (
    <Block>
      <Words>
        {forName
          ? `A co-keeper edits and shares ${forName}’s list as you do, and sees what is reserved.`
          : "A co-owner edits and shares this list as you do, and reservations are hidden from both of you."}
      </Words>
    </Block>
  )
  const inviting = (
    <>
      <SectionTitle
        title="Not on the list yet?"
        detail={
          forName
            ? `Invite them, and choose them here once they have joined. ${keptListWarning(forName)}`
            : "Invite them before anyone else, and choose them here once they have joined. Until you do, they see what givers reserve."
        }
      />
      <InviteCodes isBrief targetType="list" targetId={id} title={title} />
    </>
  )

  return (
    <Loaded query={members}>
      {(roster) => (
        <ItemList
          ListHeaderComponent={purpose}
          sections={[
            {
              title: "Choose someone",
              items: roster.filter(({ role }) => role === "participant"),
            },
          ]}
          ListFooterComponent={inviting}
          renderRow={(member) => (
            <MemberRow
              member={member}
              name={nameOf(member)}
              action={
                <Button
                  isCompact
                  label="Choose"
                  fullLabel={`Choose ${nameOf(member)} as co-${holderRole}`}
                  look="tonal"
                  onPress={() => promote(member, onDone)}
                />
              }
            />
          )}
        />
      )}
    </Loaded>
  )
}

export function AddHolderScreen({
  route,
  navigation,
}: ScreenFor<"AddHolder">): ReactElement {
  const query = useKnownList(route.params.id)
  const leave = (): void => void (navigation.isFocused() && navigation.goBack())
  return (
    <StackScreen
      title={query.data?.forName ? "Add a co-keeper" : "Add a co-owner"}
      subtitle={query.data?.title}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {(list) => <Candidates list={list} onDone={leave} />}
      </Loaded>
    </StackScreen>
  )
}
