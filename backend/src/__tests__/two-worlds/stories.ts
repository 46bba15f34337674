import fc from "fast-check"
import { GIVING, VISIBLE } from "./giver-actions"
import { OWNER_ACTION_NAMES } from "./owner-actions"
import { NAMES } from "./world"

/** `n` picks the step's item, person, group or body, and `on` its list. */
export const step = (name, who = "anna", n = 0, on = "list") => ({
  name,
  who,
  n,
  on,
})

const PROMOTE = "PATCH /lists/:id/members/:profileId"
const REMOVE = "DELETE /lists/:id/members/:profileId"
const SHARE = "PUT /lists/:id/groups/:groupId"
const UNSHARE = "DELETE /lists/:id/groups/:groupId"
const LINK = "PUT /exchanges/:id/linked-list"
const DRAW = "POST /exchanges/:id/draw"
const RESET = "POST /exchanges/:id/reset"
export const NEXT = "POST /lists/:id/next"

export const promote = (name, on) =>
  step(PROMOTE, "anna", NAMES.indexOf(name), on)
const byEach = (givers, ...names) =>
  names.flatMap((name) => givers.map((who, n) => step(name, who, n)))
const giving = (...givers) =>
  byEach(givers, "suggest", "addPhoto", "reserve", "comment", "chat").concat(
    step("buy", givers[0], 2)
  )
const reading = (who) =>
  ["GET /lists", "GET /lists/:id", "GET /notifications", "GET /claims"].map(
    (name) => step(name, who)
  )

export const SOME_GIVING = [
  ...giving("pia", "clara"),
  step("chat", "kim", 0, "surprise"),
]
export const ALL_GIVING = [
  ...giving("ben", "clara", "sam", "pia"),
  ...["suggest", "reserve", "comment", "chat"].map((name) =>
    step(name, "kim", 0, "surprise")
  ),
]

export const TOUR = [
  ...ALL_GIVING,
  step("reserve", "clara", 0, "kept"),
  step("chat", "clara", 0, "kept"),
  promote("pia"),
  step("mail"),
  // The maker comes last, since what she takes away is gone for the others.
  ...OWNER_ACTION_NAMES.flatMap((name) => [
    step(name, "pia", 3),
    step(name, "olli", 1),
    step(name, "anna", name.endsWith(":profileId") ? 4 : 0),
  ]).filter(({ name, who }) => !(name === PROMOTE && who === "anna")),
]

/** Olli has left the list, which Anna has linked. Each of these would give anyone else a way back. */
export const WAYS_BACK = {
  code: [step("join", "olli")],
  group: [step("leaveGroup", "olli"), step("joinGroup", "olli")],
  draw: [step(RESET), step(DRAW, "anna", 1)],
}

export const STORIES = {
  "givers come and go": [
    ...byEach(["ben", "clara", "sam"], ...Object.keys(GIVING)),
    ...ALL_GIVING,
    ...["rename", "leave", "join"].map((name) => step(name, "ben")),
    step("checkPhotoQuota"),
    step("nudge", "ben"),
    step("leaveGroup", "clara"),
    step("joinGroup", "clara"),
    step("buy", "clara", 1),
    step(UNSHARE, "olli"),
    step(SHARE, "olli"),
    step(LINK, "anna", 0),
    step(LINK, "anna", 1),
    step("deleteAccount", "ben"),
    step("buy", "sam", 1),
    step("DELETE /me"),
    ...reading("olli"),
    step("reserve", "pia", 1),
    step("DELETE /me", "olli"),
  ],
  "a giver becomes an owner, and sends their earlier requests again": [
    ...["suggest", "suggestMany", "reserve", "comment", "chat"].map((name) => ({
      ...step(name, "clara"),
      isInBoth: true,
    })),
    ...ALL_GIVING,
    step("remind"),
    step("mail"),
    promote("clara"),
    ...[0, 1, 2, 3, 4].map((n) => step("replay", "clara", n)),
    step("reuseKey", "clara"),
    ...reading("clara"),
    step("mail"),
    ...giving("ben", "sam"),
    step("leaveGroup", "clara"),
    step(REMOVE, "anna", NAMES.indexOf("clara")),
    step("POST /invites"),
    step("join", "clara"),
    step("joinGroup", "clara"),
    ...giving("ben"),
    ...reading("clara"),
  ],
  "an owner leaves and tries every way back": [
    ...SOME_GIVING,
    step("leave", "olli"),
    ...Object.values(WAYS_BACK).flat(),
    ...SOME_GIVING,
    step("GET /exchanges/:id/assignment", "olli"),
    ...reading("olli"),
  ],
  "the day comes and passes": [
    step("buy", "sam", 2),
    ...ALL_GIVING,
    step("reserve", "olli", 1, "kept"),
    promote("olli", "kept"),
    step("PATCH /items/:id", "olli", 2),
    step("remind"),
    step("mail"),
    ...[0, 2].map((n) => step("receive", "anna", n)),
    step("undoReceiving", "olli", 2),
    step(NEXT, "olli", 0),
    step("replay", "olli"),
    ...byEach(["ben", "clara"], "clear", "dismissLapse", "reserve"),
    step("clear", "sam"),
    step("reserve", "pia", 1),
    step("DELETE /items/:id", "olli", 1),
    step(NEXT, "anna", 1),
    step(NEXT, "anna", 1, "kept"),
    step("mail"),
    ...reading("anna"),
  ],
}

const anyOf = (weight, names, who = fc.nat(6), n = fc.nat(11)) => ({
  weight,
  arbitrary: fc.record({
    name: fc.constantFrom(...names),
    who,
    n,
    on: fc.constantFrom(...Array(6).fill("list"), "kept", "surprise"),
  }),
})
const endsAnAccount = (name) => ["DELETE /me", "deleteAccount"].includes(name)
const lasting = (names) => names.filter((name) => !endsAnAccount(name))
const anna = fc.constant("anna")

export const anyStory = fc.array(
  fc.noBias(
    fc.oneof(
      anyOf(30, Object.keys(GIVING)),
      anyOf(20, ["suggest", "reserve", "buy"]),
      anyOf(24, lasting(OWNER_ACTION_NAMES)),
      anyOf(16, lasting(Object.keys(VISIBLE))),
      anyOf(10, [SHARE, UNSHARE, REMOVE, LINK, NEXT, "receive"]),
      anyOf(5, [PROMOTE], anna),
      anyOf(8, [RESET, DRAW], anna, fc.nat(719)),
      anyOf(1, ["deleteAccount"])
    )
  ),
  { minLength: 50, maxLength: 60 }
)
