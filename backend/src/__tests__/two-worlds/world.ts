import {
  invite,
  listen,
  onlyInOrder,
  signUp,
  startExchange,
} from "../support/client"
import { createPlace } from "./place"

export const NAMES = ["anna", "olli", "pia", "ben", "clara", "sam", "kim"]

export async function startGroup(founder, name, members) {
  const { id } = await founder.post("/groups", { name })
  return {
    id,
    path: `/groups/${id}`,
    code: await invite(founder, "group", id, members),
  }
}

/** Subscribes to as many of the topics as the person may. */
export async function listenWherever(person, topics) {
  const line = await listen(person, `inbox:${person.id}`)
  for (const topic of topics) line.send({ type: "subscribe", topic })
  await line.drain()
  return line
}

/**
 * Gives each creating request an Idempotency-Key, and keeps it for a replay.
 * Anna's is that of the step before, which may have been a giver's.
 */
function withKeys(person, clock) {
  const sent = []
  function send(method, path, body, headers = {}) {
    const key = `step-${clock.step - Number(person.name === "anna")}`
    const request = [
      method,
      path,
      body,
      {
        // A compressed length varies with the ids.
        "accept-encoding": "identity",
        ...(method === "POST" && { "idempotency-key": key }),
        ...headers,
      },
    ]
    if (method === "POST" && !clock.isHidden && !headers["idempotency-key"])
      sent.push(request)
    return person.send(...request)
  }
  return { ...person, send, sent }
}

/**
 * `list` is Anna's and Olli's. Ben has it by its code, Clara through the family,
 * Pia both ways, and Sam by drawing Anna, who has drawn Olli.
 * `kept` is a child's, which Anna keeps and the family gives on.
 * `surprise` is kept by Kim for her cousins, who all skip it.
 */
export async function createWorld(server, cast) {
  const clock = { step: 0, isHidden: false }
  const people = await Promise.all(
    NAMES.map(async (name) =>
      withKeys(await signUp(server, name, `${name}-${cast}@example.org`), clock)
    )
  )
  const [anna, olli, pia, ben, clara, sam, kim] = people

  const list = await createPlace(anna, [olli, pia, ben])
  await anna.patch(`${list.path}/members/${olli.id}`, { role: "owner" })
  const kept = await createPlace(anna, [], { forName: "Lily" })
  const surprise = await createPlace(kim, [], { forName: "The cousins" })

  const family = await startGroup(anna, "Family", [olli, pia, clara])
  for (const { path } of [list, kept])
    await anna.put(`${path}/groups/${family.id}`)
  const cousins = await startGroup(kim, "Cousins", [])
  await kim.put(`${surprise.path}/groups/${cousins.id}`)
  await olli.post(`/invites/${cousins.code}/join`, {
    skipListIds: [surprise.id],
  })

  const exchange = await startExchange(anna, [olli, pia, ben, clara, sam])
  for (const owner of [anna, olli])
    await owner.put(`${exchange.path}/linked-list`, { listId: list.id })
  await anna.put(
    `${exchange.path}/exclusions`,
    onlyInOrder([anna, olli, pia, ben, clara, sam])
  )
  await anna.post(`${exchange.path}/draw`)
  await server.settle()

  const places = { list, kept, surprise }
  const groups = [family, cousins]
  const topics = [
    ...Object.values(places).map(({ id }) => `list:${id}`),
    ...list.wishIds.map((id) => `item:${id}`),
    ...groups.map(({ id }) => `group:${id}`),
    `exchange:${exchange.id}`,
  ]
  for (const person of people)
    person.line = await listenWherever(person, topics)

  return {
    server,
    clock,
    people,
    anna,
    kim,
    places,
    groups,
    exchange,
    /** Everyone who owns `list`, or once did. */
    owners: [anna, olli],
    ids: [
      ...[...people, ...Object.values(places), ...groups, exchange].map(
        ({ id }) => id
      ),
      ...Object.values(places).flatMap(({ wishIds }) => wishIds),
    ],
  }
}
