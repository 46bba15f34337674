import type { ReactElement } from "react"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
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
      title={query.data?.state === "drawn" ? "Invites" : "Invite members"}
      subtitle={query.data?.name}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {({ id, name, state, exchangeDate }) => (
          <Scroll>
            {state !== "open" && (
              <Notice
                icon="lock-outline"
                tone="neutral"
                text="Names are drawn, so nobody can join. An invite works again after a reset, unless you revoke it."
              />
            )}
            <InviteCodes
              targetType="exchange"
              targetId={id}
              title={name}
              eventDate={exchangeDate}
              isClosed={state !== "open"}
            />
          </Scroll>
        )}
      </Loaded>
    </StackScreen>
  )
}
