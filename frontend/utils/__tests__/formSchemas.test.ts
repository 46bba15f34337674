import { splitSharedText } from "../formSchemas"

test.each([
  [
    "https://shop.example/p/blue-stoneware-mug-12345.html?x=1",
    "Blue stoneware mug",
  ],
  [
    "https://shop.example/Kaffeem%C3%BChle-aus-Holz/dp/B0C1234XYZ/ref=sr_1_3",
    "Kaffeemühle aus Holz",
  ],
  ["https://www.s.example/d/1", "S.example"],
  ["https://s.example/100%-wool", "100% wool"],
])("the bare link %s is titled %j", (url, title) => {
  expect(splitSharedText({ title: url, url: "" })).toEqual({ title, url })
})

test("a title that was typed is kept", () => {
  expect(
    splitSharedText({ title: "Mug", url: "Look! https://s.example/1" })
  ).toEqual({ title: "Mug", url: "https://s.example/1" })
})
