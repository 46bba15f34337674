import type { ReactElement } from "react"
import { Loaded } from "@/components/Loaded"
import { Notice } from "@/components/Notice"
import { StackScreen } from "@/components/StackScreen"
import { useLiveList } from "@/hooks/useLists"
import type { ScreenFor } from "../routes"
import { Thread } from "./Thread"

export function ChatScreen({ route }: ScreenFor<"Chat">): ReactElement {
  const query = useLiveList(route.params.id)
  return (
    <StackScreen
      title="Group chat"
      subtitle={query.data?.title}
      fetchedAt={query.dataUpdatedAt}
    >
      <Loaded query={query}>
        {(list) => (
          <>
            <Notice
              icon="eye-off-outline"
              tone="accent"
              text={`${list.owner.displayName} cannot see this chat.`}
            />
            <Thread
              kind="list"
              id={list.id}
              inputLabel="Message"
              emptyText="No messages yet. Say hello, or ask who is giving what."
            />
          </>
        )}
      </Loaded>
    </StackScreen>
  )
}
