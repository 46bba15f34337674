import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { addEventListener } from "expo-linking"
import * as Notifications from "expo-notifications"
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  Share,
  StyleSheet,
  TextInput,
} from "react-native"
import { openShareMenu } from "@/api/device/sharing"
import { showMenu, showToast } from "@/api/overlays"
import { askToNotify } from "@/api/push/system-notifications"
import { family, launch, press } from "@/app/__tests__/support/phone"

const SCREEN_HEIGHT = 844
const KEYBOARD_HEIGHT = 336

function layOut(element, height) {
  const layout = { x: 0, y: 0, width: 390, height }
  return act(async () =>
    element.props.onLayout({ nativeEvent: { layout }, persist() {} })
  )
}

function closest(element, type) {
  return element.type === type ? element : closest(element.parent, type)
}

async function openOwnList() {
  const { anna, list, items } = await family()
  await launch(anna, `list/${list.id}`)
  await screen.findByText("Mug")
  return { anna, list, items }
}

test("a fresh install asks to notify, and does not ask again", async () => {
  await askToNotify()
  await askToNotify()
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test("the second half of a double tap does not confirm, however late it is handled", async () => {
  await openOwnList()
  async function tap(name, timestamp) {
    const control = await screen.findByRole("button", { name })
    const nativeEvent = { timestamp, pageX: 190, pageY: 760 }
    await act(async () => fireEvent.press(control, { nativeEvent }))
  }
  await press("More for Mug")
  await tap("Delete", 1000)
  await tap("Delete", 1250)
  expect(screen.getByText("Delete this wish?")).toBeOnTheScreen()
  await tap("Delete", 2000)
  expect(screen.queryByText("Delete this wish?")).toBeNull()
})

test("a sheet opens in a phone that is held sideways", async () => {
  await openOwnList()
  await press("More for Mug")
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(
    expect.arrayContaining(["portrait", "landscape"])
  )
})

test("iOS opens the share menu only once the sheet that it came from has gone", async () => {
  await openOwnList()
  const isOverSheet = []
  const share = jest
    .spyOn(Share, "share")
    .mockImplementation(async () =>
      isOverSheet.push(!!screen.UNSAFE_queryByType(Modal))
    )
  act(() =>
    showMenu("Invite", [
      { label: "Send", onPress: () => openShareMenu("Join") },
    ])
  )
  await press("Send")
  await waitFor(() => expect(isOverSheet).toEqual([Platform.OS !== "ios"]))
  share.mockRestore()
})

test("a toast stands above a keyboard that was open before it", async () => {
  await openOwnList()
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView))
    await layOut(view.children[0], SCREEN_HEIGHT)
  const screenY = SCREEN_HEIGHT - KEYBOARD_HEIGHT
  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow",
      { endCoordinates: { screenY, height: KEYBOARD_HEIGHT } }
    )
  )
  act(() => showToast("Not saved"))
  const layer = closest(screen.getByText("Not saved"), KeyboardAvoidingView)
  expect(StyleSheet.flatten(layer.children[0].props.style)).toMatchObject({
    justifyContent: "flex-end",
    paddingBottom: KEYBOARD_HEIGHT,
  })
})

test("iOS scrolls the Note field clear of the keyboard, which Android does itself", async () => {
  await openOwnList()
  await press("Add a wish")
  const form = closest(await screen.findByLabelText("Note"), ScrollView)
  const note = { top: 520, height: 90 }
  const focus = jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({
      measureLayout: (_form, report) => report(18, note.top, 354, note.height),
    })
  await layOut(form, 670)
  expect(form.instance.scrollTo).not.toHaveBeenCalled()

  const height = 670 - KEYBOARD_HEIGHT
  await layOut(form, height)
  const isNoteInView = form.instance.scrollTo.mock.calls.some(
    ([{ y }]) => y <= note.top && y + height >= note.top + note.height
  )
  expect(isNoteInView).toBe(Platform.OS === "ios")
  focus.mockRestore()
})

test("going to a screen that is open further down goes back to it, and reorders nothing", async () => {
  const { list } = await openOwnList()
  await press(/^Mug/)
  await screen.findByRole("heading", { name: "Mug" })
  const [, openLink] = addEventListener.mock.lastCall
  await act(async () => openLink({ url: `giftwishlist://list/${list.id}` }))
  await press("Back")
  expect(await screen.findByText("My lists")).toBeOnTheScreen()
})
