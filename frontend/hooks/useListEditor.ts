import {
  forNameSchema,
  listFieldsSchema,
  nextOccasionSchema,
  type ListChange,
  type ListDetail,
  type NextOccasion,
} from "@wishlist/contract"
import { z } from "zod"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { storeList } from "@/api/cache/updates"
import { ApiError } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { nextAnniversary } from "@/utils/dates"
import { useEditor, type Editor } from "./useEditor"
import { despite, setShared } from "./useSharing"

const listFormSchema = listFieldsSchema
  .extend({
    recipient: z.enum(["me", "us", "other"]),
    forName: z.string(),
    /** The groups that were ticked or unticked here, by id. */
    sharing: z.record(z.string(), z.boolean()),
  })
  .superRefine(({ recipient, forName }, context) => {
    const [issue] = forNameSchema.safeParse(forName).error?.issues ?? []
    if (recipient === "other" && issue)
      context.addIssue({
        code: "custom",
        path: ["forName"],
        message: issue.message,
      })
  })

export type ListForm = z.input<typeof listFormSchema>

export type ListEditing = {
  list?: ListDetail
  /** A new list is linked to this exchange. */
  exchangeId?: string
  /** A new list starts with this group ticked. */
  groupId?: string
}

function edit(
  id: string,
  { title, occasion, eventDate, note }: ListChange
): Promise<ListDetail> {
  const body = { title, occasion, eventDate, note }
  return api.patch("/lists/{id}", { path: { id }, body })
}

async function link(id: string, listId: string): Promise<void> {
  await api.put("/exchanges/{id}/linked-list", {
    path: { id },
    body: { listId },
  })
  await Promise.all([refresh(keys.exchange(id)), refresh(keys.lists)])
}

export function useListEditor(
  { list, exchangeId, groupId }: ListEditing,
  onSaved: (id: string, isJoint: boolean) => void
): Editor<ListForm, z.output<typeof listFormSchema>> {
  const initial: ListForm = {
    title: list?.title ?? "",
    occasion: list?.occasion ?? "birthday",
    eventDate: list?.eventDate ?? null,
    note: list?.note ?? "",
    recipient: "me",
    forName: "",
    sharing: groupId ? { [groupId]: true } : {},
  }
  return useEditor(
    listFormSchema,
    initial,
    async (form, { changed, create }) => {
      const { recipient, sharing, ...fields } = form
      const forName =
        recipient === "other" ? forNameSchema.parse(form.forName) : null
      const saved = await (list
        ? edit(list.id, changed)
        : create(
            (key) => api.post("/lists", { body: { ...fields, forName }, key }),
            edit
          ))
      storeList(saved)
      if (!list && saved.forName !== forName)
        throw new ApiError(
          "key_reused",
          `Your first try made this list for ${saved.forName ?? "you"}, which cannot change. You find it under Lists.`
        )

      for (const [id, isShared] of Object.entries(sharing))
        await setShared(saved.id, id, isShared).catch(
          despite("The list was saved, but its groups may not be.")
        )
      if (exchangeId)
        await link(exchangeId, saved.id).catch(
          despite("The list was saved, but may not be linked.")
        )
      onSaved(saved.id, recipient === "us")
    }
  )
}

export type NextOccasionForm = z.input<typeof nextOccasionSchema>

export function useNextOccasionEditor(
  { id, title, occasion, eventDate }: ListDetail,
  onSaved: () => void
): Editor<NextOccasionForm, NextOccasion> {
  const isYearly = occasion === "birthday" || occasion === "holiday"
  const initial: NextOccasionForm = {
    title,
    occasion,
    eventDate: eventDate && isYearly ? nextAnniversary(eventDate) : null,
    receivedItemIds: [],
  }
  return useEditor(nextOccasionSchema, initial, async (body, { create }) => {
    storeList(
      await create((key) =>
        api.post("/lists/{id}/next", { path: { id }, body, key })
      )
    )
    onSaved()
  })
}
