import type { ReactElement } from "react"
import { Loaded } from "@/components/Loaded"
import { Scroll } from "@/components/Scroll"
import { StackScreen } from "@/components/StackScreen"
import { useLiveGroup } from "@/hooks/useGroups"
import { InviteCodes } from "../invites/InviteCodes"
import type { ScreenFor } from "../routes"

export function GroupInvitesScreen({
  route,
}: ScreenFor<"GroupInvites">): ReactElement {
  const query = useLiveGroup(route.params.id)
  return (
    <StackScreen
      title="Invite to the group"
      subtitle={query.data?.name}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {({ id, name }) => (
          <Scroll>
            <InviteCodes targetType="group" targetId={id} title={name} />
          </Scroll>
        )}
      </Loaded>
    </StackScreen>
  )
}
