import { randomUUID } from "node:crypto"
import fs from "node:fs"
import { onlineManager } from "@tanstack/react-query"
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native"
import { create } from "axios"
import { getInitialURL } from "expo-linking"
import { setItemAsync } from "expo-secure-store"
import { endSession } from "@/api/auth/session"
import { updateArrival } from "@/api/auth/arrival"
import { App } from "@/app/App"
import { FakeSocket } from "./fake-socket"

afterEach(async () => {
  await act(async () => {
    updateArrival({ inviteCode: null })
    await endSession()
    onlineManager.setOnline(true)
  })
  jest.clearAllMocks()
})

function apiFor(token) {
  const api = create({
    baseURL: process.env.EXPO_PUBLIC_API_URL,
    headers: token && { Authorization: `Bearer ${token}` },
  })
  api.interceptors.response.use(({ data }) => data)
  return api
}

export const newAddress = () => `${randomUUID()}@example.org`

export function codeFor(email) {
  return /code is (\d{6})/.exec(
    fs.readFileSync(process.env.MAILBOX, "utf8").split(email).at(-1)
  )[1]
}

export async function signUp(displayName) {
  const email = newAddress()
  await apiFor().post("/auth/email/request", { email })
  const { token, profile } = await apiFor().post("/auth/email/verify", {
    email,
    code: codeFor(email),
  })
  const api = apiFor(token)
  await api.patch("/me", { displayName })
  return { api, token, id: profile.id }
}

/** Anna owns a list, on which Ben and Clara give. */
export async function family(titles = ["Mug"]) {
  const [anna, ben, clara] = await Promise.all(
    ["Anna", "Ben", "Clara"].map(signUp)
  )
  const list = await anna.api.post("/lists", {
    title: "Wishes",
    occasion: "birthday",
  })
  const items = []
  for (const title of titles)
    items.push(await anna.api.post("/items", { listId: list.id, title }))
  const { code } = await anna.api.post("/invites", {
    targetType: "list",
    targetId: list.id,
  })
  for (const { api } of [ben, clara])
    await api.post(`/invites/${code}/join`, {})
  return { anna, ben, clara, list, items, code }
}

/** Starts the app as if from a link, with `person` in the keychain if there is one. */
export async function launch(person, path = "") {
  if (person)
    await setItemAsync(
      "session",
      JSON.stringify({ token: person.token, profileId: person.id })
    )
  getInitialURL.mockResolvedValueOnce(`giftwishlist://${path}`)
  FakeSocket.all = []
  render(<App />)
  if (!person) return
  await waitFor(() => expect(FakeSocket.latest).toBeDefined())
  FakeSocket.latest.isGranting = true
  act(() => FakeSocket.latest.accept())
}

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(control))
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}
