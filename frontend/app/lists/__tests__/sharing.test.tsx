import { screen, waitFor } from "@testing-library/react-native"
import { Share } from "react-native"
import {
  family,
  launch,
  press,
  signUp,
  type,
} from "../../__tests__/support/phone"

test("a group is started from Share, and its link goes to the phone's share menu", async () => {
  const { anna, list } = await family()
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await launch(anna, `list/${list.id}`)
  await press("Share")
  await press(/Start a group/)
  await type("Name", "The Millers")
  await press("Save")
  await press("Invite people")
  await press("Send invite")
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1))
  await press("QR code")
  await screen.findByLabelText("QR code of the invite link")

  const code = /join\/(\w+)/.exec(share.mock.calls[0][0].message)[1]
  const dora = await signUp("Dora")
  await dora.api.post(`/invites/${code}/join`, {})
  expect(await dora.api.get("/lists")).toMatchObject([{ id: list.id }])
})

test("a child's list is made, kept, and taken on to its next occasion", async () => {
  const maria = await signUp("Maria")
  await launch(maria)
  await press("Create your first list")
  await type("Title", "Christmas")
  await press("Someone else", "radio")
  await press("Save")
  await screen.findByText("Enter whom the list is for")
  await type("Their name", " Lily ")
  await press("Save")
  await screen.findByText(/^For Lily, kept by Maria/)
  await press("Add your first wish")
  await type("Title", "Kite")
  await press("Save")
  await screen.findByRole("button", { name: "Reserve Kite" })

  await press("List menu")
  await press("Next occasion")
  await press("Kite", "checkbox")
  await press("Start next occasion")
  await screen.findByRole("button", { name: "Received (1)", expanded: false })
})
