import { button, family } from "./fixtures"

/** Anna, in the editor of her empty list. `saved` reads its items from the server. */
export async function newWish(server, visit, options) {
  const people = await family(server, [])
  const page = await visit(people.anna, `/list/${people.list.id}`, options)
  await button(page, "Add your first wish").click()
  const saved = async () =>
    (await people.anna.get(`/lists/${people.list.id}`)).items
  return { ...people, page, saved }
}
