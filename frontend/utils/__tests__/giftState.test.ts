import { badgesOf } from "../giftState"

const claim = (displayName, qty = 1, status = "reserved") => ({
  qty,
  status,
  giver: { displayName },
})

test.each([
  [{}, ["Free"]],
  [{ quantity: 6 }, ["Free", "6 of 6 left"]],
  [{ claims: [claim("Ben")] }, ["Reserved by Ben"]],
  [{ claims: [claim("Ben", 1, "purchased")] }, ["Purchased"]],
  [
    { quantity: 6, claims: [claim("Ben", 4, "purchased")] },
    ["2 of 6 left", "4 purchased"],
  ],
  [
    { quantity: 3, claims: [claim("Ben"), claim("Clara"), claim("Dora")] },
    ["Reserved by 3 people"],
  ],
  [
    { claims: [claim("Ben"), claim("Clara")] },
    ["Reserved by Ben and Clara", "Too many reserved: 2 of 1"],
  ],
  [
    { quantity: 6, claims: [claim("Ben", 2), claim("Clara", 3, "purchased")] },
    ["1 of 6 left", "Reserved by Ben", "3 purchased"],
  ],
  [
    { claims: [{ ...claim("Ben", 1, "purchased"), isPast: true }] },
    ["Purchased earlier"],
  ],
  [{ isReceived: true, mayBeBought: true, claims: [] }, ["Received"]],
  [{ mayBeBought: true }, ["Free", "May already be bought"]],
  [
    { isRemoved: true, claims: [claim("Ben")] },
    ["Removed by owner", "Reserved by Ben"],
  ],
  [
    { isRemoved: true, isSuggestion: true, claims: [claim("Ben")] },
    ["Suggestion withdrawn", "Reserved by Ben"],
  ],
])("%j shows %j", (item, labels) => {
  expect(
    badgesOf({ quantity: 1, claims: [], ...item }).map(({ label }) => label)
  ).toEqual(labels)
})
