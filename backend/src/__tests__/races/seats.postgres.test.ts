import fc from "fast-check"
import { test } from "vitest"
import { useServer } from "../support/server"
import { searchOptions } from "../two-worlds/search"
import { anyMove, expectSeatsByTheRules } from "./seat-check"

const server = useServer()

const move = (name, person = 0, group = 0) => ({
  name,
  by: "host",
  person,
  list: 0,
  group,
})
const joins = (group) =>
  [4, 5].map((person) => move("joinGroup", person, group))
const leaves = (group) =>
  [4, 5].map((person) => move("removeFromGroup", person, group))

test("joins that race with sharing, unsharing and promoting leave exactly the seats that the rules give", async () => {
  for (let round = 0; round < 8; round++) {
    await expectSeatsByTheRules(server, [
      [...joins(1), move("share", 0, 1)],
      [...leaves(1), move("reserve", 4), move("joinGroup", 4)],
      [...joins(1), move("unshare", 0, 1), move("reserve", 5)],
      [
        move("joinGroup", 5),
        move("promote", 5),
        move("reserve", 5),
        move("unshare"),
      ],
      [
        move("share"),
        move("joinList", 4),
        move("promote", 4),
        move("removeFromList", 4),
      ],
      [
        move("joinGroup", 3),
        move("deleteGroup"),
        move("reserve", 3),
        move("unshare"),
      ],
    ])
  }
})

test(
  "so do any four moves at once",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(anyMove, { minLength: 4, maxLength: 4 }), {
          minLength: 15,
          maxLength: 20,
        }),
        (batches) => expectSeatsByTheRules(server, batches)
      ),
      searchOptions(10)
    ),
  0
)
