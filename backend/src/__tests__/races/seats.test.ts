import fc from "fast-check"
import { test } from "vitest"
import { useServer } from "../support/server"
import { searchOptions } from "../two-worlds/search"
import { anyMove, expectSeatsByTheRules } from "./seat-check"

const server = useServer()

test(
  "any sequence of joining, leaving, sharing and promoting leaves the seats that the rules give",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyMove, { minLength: 60, maxLength: 80 }),
        (moves) =>
          expectSeatsByTheRules(
            server,
            moves.map((move) => [move])
          )
      ),
      searchOptions(10)
    ),
  0
)
