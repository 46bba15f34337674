import AsyncStorage from "@react-native-async-storage/async-storage"
import { dehydrate, QueryClient } from "@tanstack/react-query"
import { keys } from "../keys"
import { persistCache } from "../persistence"
import { queryClient } from "../query-client"

async function restart() {
  queryClient.clear()
  ;(await persistCache("ben"))()
  return queryClient.getQueriesData({})
}

afterEach(async () => {
  queryClient.clear()
  await AsyncStorage.clear()
})

const LASTING = [
  [["me"], { id: "ben", displayName: "Ben" }],
  [["currency"], "CHF"],
  [["list", "1", "draft"], "Who has candles?"],
  [["item", "2", "draft"], "She has one"],
]

test("from release 0.1.0 the profile and drafts are kept, and replies of the old shape are not", async () => {
  const old = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  })
  for (const [key, data] of LASTING) old.setQueryData(key, data)
  old.setQueryData(["list", "1"], { id: "1", role: "participant", items: [] })
  await AsyncStorage.setItem(
    "cache.ben",
    JSON.stringify({ buster: "1", timestamp: 1, clientState: dehydrate(old) })
  )
  expect(await restart()).toEqual(LASTING)
})

test("an unreadable store is an empty one", async () => {
  await AsyncStorage.setItem("cache.ben", "{")
  expect(await restart()).toEqual([])
})

test("a cache that is too large loses its oldest replies, and never a draft", async () => {
  jest.useFakeTimers()
  const stop = await persistCache("ben")
  for (const [key, data] of LASTING)
    queryClient.setQueryData(key, data, { updatedAt: 1 })
  for (const updatedAt of [2, 3])
    queryClient.setQueryData(keys.list(`${updatedAt}`), "x".repeat(1_000_000), {
      updatedAt,
    })
  await jest.advanceTimersByTimeAsync(1000)
  stop()
  jest.useRealTimers()
  expect((await restart()).map(([key]) => key)).toEqual([
    ...LASTING.map(([key]) => key),
    keys.list("3"),
  ])
})
