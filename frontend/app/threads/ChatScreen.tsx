import type { ReactElement } from "react"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/StackScreen"
import { useLiveList } from "@/hooks/useLists"
import { holdersOf, whoseList } from "@/utils/people"
import { dotted } from "@/utils/words"
import type { ScreenFor } from "../routes"
import { Thread } from "./Thread"

export function ChatScreen({ route }: ScreenFor<"Chat">): ReactElement {
  const query = useLiveList(route.params.id)
  return (
    <StackScreen
      title="Group chat"
      subtitle={query.data && dotted(whoseList(query.data), query.data.title)}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {(list) => (
          <>
            <Notice
              icon={
                list.forName ? "account-multiple-outline" : "eye-off-outline"
              }
              tone="accent"
              text={
                list.forName
                  ? `Everyone on this list sees this chat, including ${holdersOf(list)}.`
                  : `${holdersOf(list)} cannot see this chat.`
              }
            />
            <Thread
              kind="list"
              id={list.id}
              list={list}
              inputLabel="Message"
              emptyText="No messages yet. Say hello, or ask who is giving what."
            />
          </>
        )}
      </Loaded>
    </StackScreen>
  )
}
