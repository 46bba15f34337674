import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
} from "@tanstack/react-query-persist-client"
import { AppState } from "react-native"
import { queryClient } from "./query-client"

/** Raise it when a cached reply changes shape. The old replies are then dropped. */
const CACHE_VERSION = "2"
// Android cannot read back a value of over 2 MB.
const MAX_CHARACTERS = 1_500_000
const SAVE_DELAY_MS = 500

type Stored = PersistedClient["clientState"]["queries"][number]

/** What the server cannot send again, and the profile, without which nothing opens offline. */
function isLasting({ queryKey: [subject, , part] }: Stored): boolean {
  return (
    subject === "me" ||
    subject === "currency" ||
    part === "draft" ||
    part === "code"
  )
}

function keeping(
  stored: PersistedClient,
  isKept: (query: Stored) => boolean
): PersistedClient {
  const queries = stored.clientState.queries.filter(
    (query) => isLasting(query) || isKept(query)
  )
  return {
    ...stored,
    buster: CACHE_VERSION,
    clientState: { mutations: [], queries },
  }
}

/** Undefined when nothing is left that could make room. */
function withoutOldest(stored: PersistedClient): PersistedClient | undefined {
  const [oldest] = stored.clientState.queries
    .filter((query) => !isLasting(query))
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
  return oldest && keeping(stored, (query) => query !== oldest)
}

/** Restores one account's cache and keeps it stored. Returns a function that stops that. */
export async function persistCache(profileId: string): Promise<() => void> {
  let isStopped = false
  const persister = createAsyncStoragePersister({
    key: `cache.${profileId}`,
    retry: ({ persistedClient }) => withoutOldest(persistedClient),
    deserialize(text) {
      const stored = JSON.parse(text) as PersistedClient
      return keeping(stored, () => stored.buster === CACHE_VERSION)
    },
    throttleTime: 0,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        if (value.length > MAX_CHARACTERS)
          throw new Error("The cache is too large")
        // A save under way must not land after the wipe.
        if (!isStopped) await AsyncStorage.setItem(key, value)
      },
    },
  })
  const options: PersistedQueryClientSaveOptions = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // By default, data would be dropped once a refetch of it had failed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isPassing,
      shouldDehydrateMutation: () => false,
    },
  }

  // An unreadable cache is removed by the persister, and costs only a refetch.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    () => {}
  )

  // The library's own subscription saves at once on every change, ahead of a tap's feedback.
  let timer: ReturnType<typeof setTimeout> | undefined
  function save(): void {
    clearTimeout(timer)
    timer = undefined
    void persistQueryClientSave(options)
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type.startsWith("observer")) return
    timer ??= setTimeout(save, SAVE_DELAY_MS)
  })
  // A page that reloads, or an app that is put away, may never run the timer.
  const leaving = AppState.addEventListener("change", () => timer && save())
  return () => {
    isStopped = true
    clearTimeout(timer)
    unsubscribe()
    leaving.remove()
  }
}
