import { pathOfLink } from "../arrival"

test.each([
  "https://gifts.example/join/ABCDEFGH",
  "http://127.0.0.1:8080/join/ABCDEFGH",
  "giftwishlist://join/ABCDEFGH",
  "giftwishlist-dev:///join/ABCDEFGH",
  "exp://192.0.2.1:8081/--/join/ABCDEFGH",
])("%s opens the invite", (url) => {
  expect(pathOfLink(url)).toBe("/join/ABCDEFGH")
})
