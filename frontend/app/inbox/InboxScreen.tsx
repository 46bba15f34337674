import type { ReactElement } from "react"
import { FlatList } from "react-native"
import { LOCALE } from "@/api/device/locale"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Loaded } from "@/components/Loaded"
import { Pill } from "@/components/Pill"
import { Row } from "@/components/Row"
import { RowIcon } from "@/components/RowIcon"
import { Screen } from "@/components/Screen"
import { useInbox, useInboxActions } from "@/hooks/useInbox"
import { formatMoment } from "@/utils/dates"
import { describeEntry } from "@/utils/inboxText"
import { dotted } from "@/utils/words"

export function InboxScreen(): ReactElement {
  const query = useInbox()
  const { open, markAllRead } = useInboxActions()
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
          <FlatList
            data={inbox}
            initialNumToRender={14}
            renderItem={({ item: entry }) => {
              const { icon, headline } = describeEntry(entry)
              return (
                <Row
                  title={headline}
                  titleColor={entry.isRead ? "muted" : "text"}
                  detail={dotted(
                    entry.subject,
                    formatMoment(entry.createdAt, LOCALE)
                  )}
                  leading={
                    <RowIcon
                      name={icon}
                      tone={entry.isRead ? "neutral" : "accent"}
                    />
                  }
                  accessory={
                    !entry.isRead && <Pill label="New" tone="accent" />
                  }
                  onPress={() => open(entry)}
                />
              )
            }}
            ListEmptyComponent={
              <EmptyState
                icon="bell-outline"
                title="Nothing new"
                message="Changes to gifts you reserved, new messages and draws appear here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}
