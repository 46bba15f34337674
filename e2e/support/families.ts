import { invite } from "./fixtures"

export const listRows = (page) =>
  page.getByTestId("list").filter({ visible: true })
export const listRow = (page, words) =>
  listRows(page).filter({ hasText: words })
export const member = (page, name) =>
  page.getByTestId("member").filter({ visible: true, hasText: name })
export const tick = (page, name) =>
  page.getByRole("checkbox", { name, exact: true })

export async function startGroup(founder, members, lists = []) {
  const group = await founder.post("/groups", { name: "The Millers" })
  const code = await invite(founder, "group", group.id, members)
  for (const [holder, list] of lists)
    await holder.put(`/lists/${list.id}/groups/${group.id}`)
  return { ...group, code }
}
