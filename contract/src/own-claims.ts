import { z } from "zod"
import { claimSchema } from "./claims"
import { giverItemSchema } from "./items"
import { listHeadSchema } from "./lists"

/** One of the caller's claims, with its item as the list shows it. */
export const ownClaimSchema = claimSchema.extend({
  item: giverItemSchema,
  list: listHeadSchema.extend({
    /**
     * False once a closed exchange has ended access. The claim still works, and
     * the item then has no other claim and no image.
     */
    canOpen: z.boolean(),
  }),
})
export type OwnClaim = z.infer<typeof ownClaimSchema>
