import { useFocusEffect } from "@react-navigation/native"
import { useCallback, type ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { ItemList } from "@/components/ItemList"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Screen } from "@/components/Screen"
import { Words } from "@/components/Words"
import { opensSomething, useInbox, useInboxActions } from "@/hooks/useInbox"
import { formatMoment } from "@/utils/dates"
import { describeEntry } from "@/utils/inboxText"
import { dotted } from "@/utils/words"

export function InboxScreen(): ReactElement {
  const query = useInbox()
  const { open, markAllRead } = useInboxActions()
  // What an entry can open changes without a new entry.
  const { refetch } = query
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  )
  const hasUnread = query.data?.some((entry) => !entry.isRead)

  return (
    <Screen
      isTab
      title="Inbox"
      fetchedAt={query.dataUpdatedAt}
      actions={
        hasUnread && (
          <Button label="Mark all read" look="plain" onPress={markAllRead} />
        )
      }
    >
      <Loaded query={query}>
        {(inbox) => (
          <ItemList
            items={inbox}
            renderRow={(entry) => {
              const { icon, headline, place, advice } = describeEntry(entry)
              return (
                <Row
                  title={headline}
                  titleColor={entry.isRead ? "muted" : "text"}
                  detail={dotted(place, formatMoment(entry.createdAt, LOCALE))}
                  leading={
                    <RowIcon
                      name={icon}
                      tone={entry.isRead ? "neutral" : "accent"}
                    />
                  }
                  accessory={
                    !entry.isRead && <Pill label="New" tone="accent" />
                  }
                  onPress={
                    opensSomething(entry) || !entry.isRead
                      ? () => open(entry)
                      : undefined
                  }
                >
                  {!!advice && <Words kind="detail">{advice}</Words>}
                </Row>
              )
            }}
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title="Nothing new"
                message="New wishes, changes to gifts you reserved, messages and draws appear here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
