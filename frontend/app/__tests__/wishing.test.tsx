import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { ImageManipulator } from "expo-image-manipulator"
import { launchImageLibraryAsync } from "expo-image-picker"
import { addEventListener } from "expo-linking"
import { KeyboardAvoidingView, Modal, Share } from "react-native"
import { family, launch, press, signUp, type } from "./support/phone"

const ONE_PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg=="

test("25 December, picked in Berlin, is saved as 25 December", async () => {
  const anna = await signUp("Anna")
  await launch(anna)
  await press("Create your first list")
  await type("Title", "Christmas")
  await press("Event date: No date")
  const midnight = new Date(2030, 11, 25)
  expect(midnight.toISOString()).toMatch(/^2030-12-24/)
  fireEvent(screen.getByTestId("calendar"), "valueChange", {}, midnight)
  await press("Save")
  await screen.findByText("No wishes yet")
  expect(await anna.api.get("/lists")).toMatchObject([
    { eventDate: "2030-12-25" },
  ])
})

test("the photo library opens only on picking, and the photo is shrunk and shown with the token", async () => {
  const { anna, list } = await family([])
  const resize = jest.fn()
  const saveAsync = async () => ({ uri: "file:///shrunk.jpg" })
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///photo.jpg", width: 3024, height: 4032 }],
  })
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  })
  const read = jest.spyOn(globalThis, "fetch").mockResolvedValue({
    arrayBuffer: async () => Buffer.from(ONE_PIXEL, "base64"),
  })

  await launch(anna, `list/${list.id}`)
  await press("Add your first wish")
  await type("Title", "Mug")
  expect(launchImageLibraryAsync).not.toHaveBeenCalled()
  await press("Add a photo")
  await press("Save")

  await screen.findByRole("button", { name: "More for Mug" })
  expect([resize.mock.lastCall, read.mock.lastCall]).toEqual([
    [{ height: 1280 }],
    ["file:///shrunk.jpg"],
  ])
  expect(screen.UNSAFE_getByType("Image").props.source).toEqual({
    uri: expect.stringMatching(/\/images\/.*\/thumbnail$/),
    headers: { Authorization: `Bearer ${anna.token}` },
  })
  read.mockRestore()
})

test("an invite goes to the system's share menu", async () => {
  const { anna, list, code } = await family()
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await launch(anna, `list/${list.id}`)
  await press("Share")
  await screen.findByText(/^Valid until/)
  await press("Send invite")
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`/join/${code}`),
    })
  )
})

test("a link that arrives while the app is open leads to Join", async () => {
  const { code } = await family()
  await launch(await signUp("Dora"))
  await screen.findByText("No lists yet")
  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls)
      listener({ url: `https://gifts.example/join/${code}` })
  })
  await press("Join")
  expect(
    await screen.findByRole("button", { name: "Reserve Mug" })
  ).toBeOnTheScreen()
})

test("the back button closes a sheet, and a form stays clear of keyboard and system bars", async () => {
  const { anna, list } = await family()
  await launch(anna, `list/${list.id}`)
  await press("More for Mug")
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())
  await waitFor(() => expect(screen.queryByText("Edit")).toBeNull())

  await press("Add a wish")
  let node = await screen.findByRole("button", { name: "Save" })
  while (node.type !== KeyboardAvoidingView) node = node.parent
  expect(node.props.behavior).toBe("padding")
  expect(node.parent).toHaveStyle({ paddingTop: 47, paddingBottom: 34 })
})
