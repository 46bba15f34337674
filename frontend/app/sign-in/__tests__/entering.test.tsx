import fs from "node:fs"
import { render, screen, waitFor } from "@testing-library/react-native"
import { getItemAsync } from "expo-secure-store"
import { http } from "@/api/rest/client"
import {
  family,
  launch,
  newAddress,
  press,
  type,
} from "@/app/__tests__/support/phone"
import { FaultBoundary } from "@/app/FaultBoundary"
import { Frame } from "@/app/Frame"
import { LIGHT } from "@/constants/colors"

afterEach(() => jest.restoreAllMocks())

test("the mailed link opens the app, asks first, and brings the invite along", async () => {
  const { code } = await family()
  const email = newAddress()
  await http.post("/auth/email/request", { email, invite: code })
  const mail = fs.readFileSync(process.env.MAILBOX, "utf8").split(email).at(-1)
  await launch(null, /sign-in#\S+/.exec(mail)[0])

  await screen.findByText(`Sign in as ${email}?`)
  await press("Sign in")
  await type("Name", "Dora")
  await press("Continue")
  expect(await screen.findByRole("button", { name: "Join" })).toBeTruthy()
})

test("a sign-out that gets no answer is repeated until the token has ended", async () => {
  const { ben } = await family()
  await launch(ben, "my/settings")
  jest.spyOn(http, "delete").mockRejectedValueOnce(new Error("No network"))
  await press("Sign out")
  await screen.findByLabelText("E-mail")
  expect(await getItemAsync("session")).toBeNull()

  await waitFor(() => expect(ben.api.get("/me")).rejects.toThrow("401"))
  await waitFor(async () =>
    expect(await getItemAsync("ended-tokens")).toBeNull()
  )
})

test("a screen that throws is logged, and leaves a way to go on", () => {
  const log = jest.spyOn(console, "error").mockImplementation(() => {})
  const mistake = new Error("A mistake")
  function Broken() {
    throw mistake
  }
  render(
    <Frame colors={LIGHT}>
      <FaultBoundary>
        <Broken />
      </FaultBoundary>
    </Frame>
  )
  expect(log).toHaveBeenCalledWith("[fault]", mistake)
  expect(screen.getByRole("button", { name: "Start again" })).toBeTruthy()
})
