import { notificationKindSchema } from "@wishlist/contract"
import { describeEntry } from "../inboxText"

const bare = { subject: "Mug", listTitle: null, listFor: [], changes: [] }

function said(entry) {
  const { headline, place } = describeEntry({ ...bare, ...entry })
  return `${headline} | ${place}`
}

test.each(notificationKindSchema.options)(
  "%s names its subject once, also with no list on record",
  (kind) => {
    expect(said({ kind }).match(/Mug/g)).toHaveLength(1)
  }
)

test("a change names its fields where they were recorded, and whose list it is", () => {
  const entry = {
    kind: "item_changed",
    listTitle: "Christmas",
    listFor: ["Anna", "Tom"],
  }
  expect([said(entry), said({ ...entry, changes: ["url"] })]).toEqual([
    "“Mug” was changed | For Anna and Tom · Christmas",
    "The link of “Mug” was changed | For Anna and Tom · Christmas",
  ])
})
