import { randomUUID } from "node:crypto"
import {
  listen,
  onlyInOrder,
  shareList,
  signUp,
  startExchange,
} from "../support/client"
import { picture } from "../support/photos"

export const PHOTO = await picture(8, 8).png().toBuffer()
export const pick = (choices, n) => choices[n % choices.length]

/**
 * Anna's list, with Ben and Clara on its roster. Sam is not on it, and has drawn
 * Anna in her exchange. `cast` keeps the addresses of each run apart.
 */
export async function createWorld(server, cast) {
  const people = []
  for (const name of ["Anna", "Ben", "Clara", "Sam"]) {
    people.push(
      await signUp(server, name, `${name}-${cast}@example.org`.toLowerCase())
    )
  }
  const [owner, ...givers] = people
  const wishes = [
    { title: "Mug" },
    { title: "Glasses", quantity: 4, price: "5" },
  ]
  const { list, items, code } = await shareList(
    owner,
    givers.slice(0, 2),
    wishes
  )
  const exchange = await startExchange(owner, givers)
  await owner.put(`${exchange.path}/linked-list`, { listId: list.id })
  await owner.put(`${exchange.path}/exclusions`, onlyInOrder(people))
  await owner.post(`${exchange.path}/draw`)
  await server.settle()

  const topics = [
    `list:${list.id}`,
    `exchange:${exchange.id}`,
    ...items.map(({ id }) => `item:${id}`),
  ]
  const lines = []
  for (const person of people)
    lines.push(await listen(person, ...topics, `inbox:${person.id}`))

  return {
    server,
    people,
    owner,
    givers,
    lines,
    list,
    exchange,
    wishIds: items.map(({ id }) => id),
    codes: [code],
    imageUrls: [],
    /** What givers made. The owner probes these ids, or unknown ones where there are none. */
    hidden: { item: [], claim: [], message: [], image: [] },
    hiddenId(kind, n) {
      return pick(this.hidden[kind], n) ?? randomUUID()
    },
    /** A wish, or now and then a suggestion. */
    itemId(n) {
      return n % 4 === 3 ? this.hiddenId("item", n >> 2) : pick(this.wishIds, n)
    },
  }
}
