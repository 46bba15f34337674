import type { ReactElement } from "react"
import { Loaded } from "@/components/Loaded"
import { Scroll } from "@/components/Scroll"
import { StackScreen } from "@/components/StackScreen"
import { useLiveExchange } from "@/hooks/useExchanges"
import { InviteCodes } from "../invites/InviteCodes"
import type { ScreenFor } from "../routes"

export function ExchangeInvitesScreen({
  route,
}: ScreenFor<"ExchangeInvites">): ReactElement {
  const query = useLiveExchange(route.params.id)
  return (
    <StackScreen
      title="Invite members"
      subtitle={query.data?.name}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {({ id, name }) => (
          <Scroll>
            <InviteCodes targetType="exchange" targetId={id} title={name} />
          </Scroll>
        )}
      </Loaded>
    </StackScreen>
  )
}
