import type { ReactElement, ReactNode } from "react"
import { hasCode, messageOf } from "@/api/rest/api-error"
import { useIsOnline } from "@/hooks/useIsOnline"
import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { Spinner } from "./Spinner"

export type Loadable<T> = {
  data: T | undefined
  error: unknown
  refetch(): unknown
}

type LoadedProps<T> = {
  query: Loadable<T>
  children(data: T): ReactNode
}

/** The loading, offline and error states of every screen. Cached data wins over all of them. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactElement {
  const isOnline = useIsOnline()
  const { data, error } = query

  if (data !== undefined) return <>{children(data)}</>
  if (hasCode(error, "not_found")) {
    return (
      <EmptyState
        icon="lock-outline"
        title="Not available"
        message="It was deleted, or it is not shared with you. Go back to see what is."
      />
    )
  }
  if (hasCode(error, "givers_only", "owner_only", "organizer_only")) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="Not for your eyes"
        message={messageOf(error)}
      />
    )
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="No connection"
        message="This is not saved on this device. It will load once you are back online."
      />
    )
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-outline"
        title="That did not load"
        message={messageOf(error)}
      >
        <Button label="Try again" onPress={query.refetch} />
      </EmptyState>
    )
  }
  return <Spinner />
}
