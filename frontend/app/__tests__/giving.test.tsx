import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { Image } from "expo-image"
import { addNetworkStateListener } from "expo-network"
import * as Notifications from "expo-notifications"
import { getItemAsync } from "expo-secure-store"
import * as giftState from "@/utils/giftState"
import { FakeSocket } from "./support/fake-socket"
import {
  codeFor,
  family,
  launch,
  newAddress,
  press,
  type,
} from "./support/phone"

jest.mock("@/utils/giftState", () => {
  const real = jest.requireActual("@/utils/giftState")
  return { ...real, badgesOf: jest.fn(real.badgesOf) }
})

const emit = (frame) => act(async () => FakeSocket.latest.emit(frame))

test("an invite link leads through sign-in to a reservation, and asks to notify after the join", async () => {
  const { clara, code, items } = await family()
  const email = newAddress()
  await launch(null, `join/${code}`)
  await screen.findByText("Anna invited you")
  await type("E-mail", email)
  await press("Send me a code")
  await screen.findByLabelText("Code")
  await type("Code", codeFor(email))
  await press("Sign in")
  await type("Name", "Dora")
  await press("Continue")
  await screen.findByText("Not now")
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()

  await press("Join")
  await press("Reserve Mug")
  await screen.findByText("Reserved by Dora (you)")
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  expect((await clara.api.get(`/items/${items[0].id}`)).claims).toHaveLength(1)

  const { token } = JSON.parse(await getItemAsync("session"))
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  ).not.toContain(token)
})

test("one claim redraws one row", async () => {
  const { ben, clara, list, items } = await family(["Mug", "Book", "Lamp"])
  await launch(ben, `list/${list.id}`)
  await screen.findByText("Lamp")
  expect(FakeSocket.latest.sent).toContainEqual({
    type: "subscribe",
    topic: `list:${list.id}`,
  })

  const itemId = items[1].id
  await clara.api.post(`/items/${itemId}/claims`, {})
  const item = await ben.api.get(`/items/${itemId}`)
  giftState.badgesOf.mockClear()
  await emit({
    type: "claim.changed",
    topic: `list:${list.id}`,
    listId: list.id,
    itemId,
    item,
  })
  await screen.findByText("Reserved by Clara")
  expect(giftState.badgesOf.mock.calls.map(([{ title }]) => title)).toEqual([
    "Book",
  ])
})

test("the loser of a race sees the winner, with no event to tell them", async () => {
  const { ben, clara, list, items } = await family()
  await launch(ben, `list/${list.id}`)
  await screen.findByText("Free")
  await clara.api.post(`/items/${items[0].id}/claims`, {})
  await press("Reserve Mug")
  expect(await screen.findByText("Already reserved")).toBeOnTheScreen()
  expect(await screen.findByText("Reserved by Clara")).toBeOnTheScreen()
})

test("when the network goes, a write is blocked with a toast", async () => {
  const { ben, list } = await family()
  await launch(ben, `list/${list.id}`)
  await screen.findByText("Free")
  const probe = jest
    .spyOn(jest.requireActual("axios"), "get")
    .mockReturnValue(new Promise(() => {}))
  act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected: false }))
  await press("Reserve Mug")
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen()
  expect(await ben.api.get("/claims")).toEqual([])
  probe.mockRestore()
})

test.each([true, false])(
  "with notifications granted: %s, an entry reaches the inbox",
  async (granted) => {
    const { anna, ben, items } = await family()
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted })
    await ben.api.post(`/items/${items[0].id}/claims`, {})
    await launch(ben, "my/inbox")
    await screen.findByText("Nothing new")
    await anna.api.patch(`/items/${items[0].id}`, { title: "Cup" })
    const [notification] = await ben.api.get("/notifications")
    await emit({
      type: "notification.added",
      topic: `inbox:${ben.id}`,
      notification,
    })

    await screen.findByRole("tab", { name: "Inbox 1 unread" })
    const shown = Notifications.scheduleNotificationAsync.mock.calls.map(
      ([{ content }]) => content.body
    )
    expect(shown).toEqual(
      granted ? ["There is something new in your inbox."] : []
    )

    if (granted)
      act(() =>
        globalThis.tapNotification({
          notification: { request: { identifier: notification.id } },
        })
      )
    else await press(/was changed/)
    expect(
      await screen.findByRole("heading", { name: "Cup" })
    ).toBeOnTheScreen()
  }
)

test.each([
  ["signing out", () => press("Sign out")],
  [
    "a refused token",
    (ben) =>
      ben.api
        .delete("/auth/session")
        .then(() => act(() => FakeSocket.latest.drop(4401))),
  ],
])("%s wipes keychain, cache, images and socket", async (_name, end) => {
  const { ben } = await family()
  await launch(ben, "my/settings")
  await screen.findByText("Signed in as")
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual([`cache.${ben.id}`])
  )
  await end(ben)

  await screen.findByLabelText("E-mail")
  expect([
    await getItemAsync("session"),
    await AsyncStorage.getAllKeys(),
  ]).toEqual([null, []])
  expect(Image.clearDiskCache).toHaveBeenCalled()
  expect(FakeSocket.all.every(({ isClosed }) => isClosed)).toBe(true)
})
