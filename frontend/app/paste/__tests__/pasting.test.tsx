import { screen } from "@testing-library/react-native"
import { openURL } from "expo-linking"
import { family, launch, press, type } from "../../__tests__/support/phone"

test("lines pasted into Title become wishes, and a link in a note opens", async () => {
  const { anna, list } = await family([])
  await launch(anna, `list/${list.id}`)
  await press("Add your first wish")
  // A phone's field of one line would turn the line breaks into spaces.
  expect((await screen.findByLabelText("Title")).props.multiline).toBe(true)
  await type(
    "Title",
    "- Mug 12,50 €\n  https://s.example/1\n  https://s.example/2\n- Book"
  )
  await press("Add 2 wishes")
  await press("Mug")
  await press("https://s.example/2", "link")

  expect(openURL).toHaveBeenCalledWith("https://s.example/2")
  expect((await anna.api.get(`/lists/${list.id}`)).items).toMatchObject([
    { title: "Mug", price: "12.50", url: "https://s.example/1" },
    { title: "Book" },
  ])
})
