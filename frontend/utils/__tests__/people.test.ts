import * as fc from "fast-check"
import { recipientOf, tellApart, whoseList } from "../people"

const held = (names, forName = null) => ({
  holders: names.map((displayName) => ({ id: displayName, displayName })),
  forName,
})

test.each([
  [held(["Anna"]), "Anna", "Anna"],
  [held(["Anna", "Tom"]), "Anna and Tom", "Anna and Tom"],
  [held(["Anna", "Tom", "Sam"]), "Anna, Tom and Sam", "Anna, Tom and Sam"],
  [held(["Maria"], "Lily"), "For Lily, kept by Maria", "Lily"],
])("%j is named", (list, whose, recipient) => {
  expect([whoseList(list), recipientOf(list)]).toEqual([whose, recipient])
})

function namesOf(...people) {
  const members = people.map(([displayName, joinedAt], index) => ({
    id: `${index}`,
    displayName,
    joinedAt,
  }))
  return members.map(tellApart(members, "en-GB"))
}

test("namesakes get the least that tells them apart", () => {
  expect(
    namesOf(
      ["Sam", "2031-03-01T12:00"],
      ["sam", "2031-03-02T12:00"],
      ["Alex", "2031-03-01T09:30"],
      ["Alex", "2031-03-01T18:00"],
      ["Kim", "2031-03-01T12:00:20"],
      ["Kim", "2031-03-01T12:00:10"],
      ["Anna", "2031-03-01T12:00"]
    )
  ).toEqual([
    "Sam (joined 1 Mar 2031)",
    "sam (joined 2 Mar 2031)",
    expect.stringMatching(/^Alex \(joined 1 Mar, 0?9:30\)$/),
    "Alex (joined 1 Mar, 18:00)",
    "Kim (no. 2 to join)",
    "Kim (no. 1 to join)",
    "Anna",
  ])
})

test("no two members of a roster read the same", () => {
  const member = fc.tuple(
    fc.constantFrom("Sam", "Alex", "Anna"),
    fc.constantFrom("2031-03-01T12:00", "2031-03-01T13:00", "2032-03-01T12:00")
  )
  fc.assert(
    fc.property(fc.array(member), (people) => {
      expect(new Set(namesOf(...people)).size).toBe(people.length)
    }),
    { seed: 1 }
  )
})
