import { setTimeout as sleep } from "node:timers/promises"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { NavigationContainer } from "@react-navigation/native"
import { onlineManager, QueryClientProvider } from "@tanstack/react-query"
import { act, render, screen, waitFor } from "@testing-library/react-native"
import * as fc from "fast-check"
import { useEffect } from "react"
import { AppState } from "react-native"
import { useCredentials } from "@/api/auth/session-store"
import { persistCache } from "@/api/cache/persistence"
import { queryClient } from "@/api/cache/query-client"
import { keepLive } from "@/api/socket/keep-live"
import { useClaimWriter } from "@/hooks/useClaims"
import { useLiveItem } from "@/hooks/useItem"
import { useLiveList } from "@/hooks/useLists"
import { useToBuy } from "@/hooks/useToBuy"
import { myClaim } from "@/utils/giftState"
import { line, SocketOnLine } from "./support/line"
import { signUp } from "./support/phone"

// The test alone says when the device is online.
jest.mock("@/api/rest/connectivity", () => ({
  backoff: () => 0,
  probeServer() {},
  reportReachable() {},
}))
globalThis.WebSocket = SocketOnLine

const SCREENS = ["list", "detail", "toBuy"]
const shown = new Map()

function Shows({ name, useData }) {
  const data = useData()
  useEffect(() => {
    shown.set(name, data)
    return () => void shown.delete(name)
  })
  return null
}

/** Ben's phone, with the hooks of the screens that are open, all about the world's first item. */
function Phone({ world: { list, item }, open, taps }) {
  const hooks = {
    useList: () => useLiveList(list.id).data,
    useDetail: () => useLiveItem(item.id).data?.item,
    useGifts: () => useToBuy().data?.gifts,
    useWriter: () => useClaimWriter(item),
  }
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        {open.includes("list") && <Shows name="list" useData={hooks.useList} />}
        {open.includes("detail") && (
          <Shows name="detail" useData={hooks.useDetail} />
        )}
        {open.includes("toBuy") && (
          <Shows name="toBuy" useData={hooks.useGifts} />
        )}
        <Shows key={taps} name="writer" useData={hooks.useWriter} />
      </NavigationContainer>
    </QueryClientProvider>
  )
}

const withoutHistory = ({ history, ...item }) => item
const inToBuy = (item) =>
  item && myClaim(item) && !item.isReceived ? item : undefined

/** What each open screen says of the item. Undefined where it does not show it. */
function views({ item }) {
  return {
    row: shown.get("list")?.items.find(({ id }) => id === item.id),
    detail: shown.get("detail"),
    gift: shown.get("toBuy")?.find((gift) => gift.item.id === item.id)?.item,
  }
}

function expectAgreement(world) {
  const { row, detail, gift } = views(world)
  if (shown.get("list") && shown.has("detail")) expect(detail).toEqual(row)
  if (shown.get("list") && shown.has("toBuy"))
    expect(gift).toEqual(inToBuy(row))
  if (detail && shown.has("toBuy")) expect(gift).toEqual(inToBuy(detail))
}

/** An event can arrive at any moment, and screens hear of it one render apart. */
function agreement(world) {
  return waitFor(() => expectAgreement(world), { timeout: 1000 })
}

async function settle() {
  do await act(() => sleep(15))
  while (line.pending > 0)
}

/** Reserves, buys, undoes and releases in turn. `take`, `change` and `release` do the writing. */
function nextStep(item, isForward, { take, change, release }) {
  const mine = myClaim(item)
  if (!mine) return take({})
  if (mine.status === "purchased") return change(mine, { status: "reserved" })
  return isForward ? change(mine, { status: "purchased" }) : release(mine)
}

async function giveElsewhere({ api }, { id }, isForward) {
  await nextStep(await api.get(`/items/${id}`), isForward, {
    take: (body) => api.post(`/items/${id}/claims`, body),
    change: (claim, body) => api.patch(`/claims/${claim.id}`, body),
    release: (claim) => api.delete(`/claims/${claim.id}`),
  })
}

async function makeWorld(anna, ben, clara) {
  const list = await anna.api.post("/lists", {
    title: "Wishes",
    occasion: "other",
  })
  const item = await anna.api.post("/items", {
    listId: list.id,
    title: "Glasses",
    quantity: 2,
  })
  const { code } = await anna.api.post("/invites", {
    targetType: "list",
    targetId: list.id,
  })
  for (const { api } of [ben, clara])
    await api.post(`/invites/${code}/join`, {})
  return { anna, ben, clara, list, item }
}

async function play(world, steps, afterSteps = () => {}) {
  const { anna, ben, clara, list, item } = world
  const path = `/items/${item.id}`
  let [open, taps, stop] = [["list"], 0, () => {}]
  const phone = () => <Phone world={world} open={open} taps={taps} />
  const redraw = () => screen.rerender(phone())
  // A step that the server refuses, such as an edit of a removed wish, just changes nothing.
  const refusable = (request) =>
    request.catch((error) => expect(error.response.status).toBeLessThan(500))

  async function start() {
    const stopPersisting = await persistCache(ben.id)
    useCredentials.setState({ token: ben.token, profileId: ben.id }, true)
    const stopLive = keepLive()
    render(phone())
    stop = async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls.splice(0))
        listener("background")
      await sleep(0)
      screen.unmount()
      stopLive()
      stopPersisting()
      // What was under way dies with the process.
      useCredentials.setState(null, true)
      line.release("replies")
      await settle()
      queryClient.clear()
    }
  }

  function connect(isUp) {
    line.isUp = isUp
    act(() => onlineManager.setOnline(isUp))
  }

  const STEPS = {
    claraGives: (n) => refusable(giveElsewhere(clara, item, n % 2)),
    benGivesElsewhere: (n) => refusable(giveElsewhere(ben, item, n % 2)),
    annaEdits: (n) =>
      refusable(anna.api.patch(path, { price: `${n}`, quantity: 1 + (n % 3) })),
    annaReceives: (n) =>
      refusable(anna.api.patch(path, { isReceived: n % 3 === 0 })),
    annaRemoves: (n) =>
      refusable(
        n % 2
          ? anna.api.delete(path)
          : anna.api.delete(`/lists/${list.id}/members/${ben.id}`)
      ),
    benTaps(n) {
      const { row, detail, gift } = views(world)
      const seen = row ?? detail ?? gift
      if (seen) act(() => nextStep(seen, n % 2, shown.get("writer")))
      taps++
      redraw()
    },
    open(n) {
      open = SCREENS.filter((_, index) => n & (1 << index))
      redraw()
    },
    refetch: () => act(() => void queryClient.invalidateQueries()),
    replies: (n) => act(() => line[n % 2 ? "hold" : "release"]("replies")),
    frames: (n) => act(() => line[n % 2 ? "hold" : "release"]("frames")),
    connection: (n) => connect(n % 2 === 0),
    restart: () => stop().then(start),
  }

  await start()
  try {
    await waitFor(() => expect(views(world).row).toBeDefined())
    for (const [name, n] of steps) {
      await STEPS[name](n)
      await settle()
      await agreement(world)
    }
    afterSteps(views(world))

    // In a shop with no signal, the three agree.
    connect(false)
    STEPS.open(7)
    await settle()
    await agreement(world)

    // Back online, they come to agree with the server.
    line.release("replies")
    line.release("frames")
    connect(true)
    await settle()
    const truth = await ben.api.get(path).then(withoutHistory, () => undefined)
    await waitFor(
      () =>
        expect(views(world)).toEqual({
          row: truth,
          detail: truth,
          gift: inToBuy(truth),
        }),
      { timeout: 10_000 }
    )
  } finally {
    await stop()
    line.release("frames")
    connect(true)
    await AsyncStorage.clear()
    await anna.api.delete(`/lists/${list.id}`)
  }
}

const WEIGHTS = {
  claraGives: 3,
  benGivesElsewhere: 3,
  annaEdits: 3,
  annaReceives: 1,
  annaRemoves: 1,
  benTaps: 6,
  open: 5,
  refetch: 3,
  replies: 4,
  frames: 3,
  connection: 4,
  restart: 2,
}

const step = fc.tuple(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    }))
  ),
  fc.noBias(fc.nat(7))
)

test("row, detail and To buy agree through events, refetches, outages and restarts in any order", async () => {
  const people = await Promise.all(["Anna", "Ben", "Clara"].map(signUp))
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 16 }),
      async (steps) => play(await makeWorld(...people), steps)
    ),
    { seed: 2027, numRuns: 20, endOnFailure: true }
  )
})

test("a reply that was overtaken does not undo a reservation, offline or after a restart", async () => {
  const people = await Promise.all(["Anna", "Ben", "Clara"].map(signUp))
  const steps = [
    ["frames", 1],
    ["replies", 1],
    ["refetch", 0],
    ["benTaps", 0],
    ["replies", 0],
    ["connection", 1],
    ["restart", 0],
    ["open", 4],
  ]
  await play(await makeWorld(...people), steps, ({ gift }) =>
    expect(myClaim(gift).status).toBe("reserved")
  )
})
