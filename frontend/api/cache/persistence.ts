import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type PersistedQueryClientSaveOptions,
} from "@tanstack/react-query-persist-client"
import { AppState } from "react-native"
import { queryClient } from "./query-client"

/** Raise it when a cached reply changes shape. The old cache is then dropped. */
const CACHE_VERSION = "1"
// Android cannot read back a value of over 2 MB.
const MAX_CHARACTERS = 1_500_000
const SAVE_DELAY_MS = 500

/** Restores one account's cache and keeps it stored. Returns a function that stops that. */
export async function persistCache(profileId: string): Promise<() => void> {
  let isStopped = false
  const persister = createAsyncStoragePersister({
    key: `cache.${profileId}`,
    retry: removeOldestQuery,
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
