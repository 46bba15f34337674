import fc from "fast-check"
import { expect } from "vitest"
import { shareList, signUpAll } from "../support/client"
import { startGroup } from "../two-worlds/world"
import { factsOf, play } from "./seat-model"

const PEOPLE = ["0", "1", "2", "3", "4", "5"]

/** Person 0 owns list 0 and founds group 0. Person 1 keeps list 1 and founds group 1. */
async function createFamily(server) {
  const people = await signUpAll(server, ...PEOPLE)
  const lists = [
    await shareList(people[0], [], [{ title: "Glasses", quantity: 20 }]),
    await shareList(people[1], [], [{ title: "Crayons", quantity: 20 }], {
      forName: "Lily",
    }),
  ].map(({ list, item }) => ({
    id: list.id,
    path: `/lists/${list.id}`,
    item,
    role: list.role,
  }))
  const members = [
    [0, 1, 2],
    [1, 0, 3],
  ]
  const groups = []
  for (const [founder, ...others] of members)
    groups.push(
      await startGroup(
        people[founder],
        "Family",
        others.map((index) => people[index])
      )
    )
  for (const n of [0, 1])
    await people[n].put(`${lists[n].path}/groups/${groups[n].id}`)

  const model = {
    lists: [0, 1].map((n) => ({
      isKept: n === 1,
      holders: [n],
      groups: [n],
      invited: [],
      barred: [],
      neverGivers: [],
      claimants: [],
    })),
    groups: members,
    gone: [],
    removals: [],
  }
  return { server, people, lists, groups, model }
}

async function storedFacts({ server, people, lists, groups }) {
  const rows = await server.sql(
    `select 'list ' || array_position($1::uuid[], list_id) - 1 || ' ' || fact as fact from (
       select list_id, role || ' ' || array_position($3::uuid[], profile_id) - 1 as fact from list_members
       union all select list_id, 'maker ' || array_position($3, profile_id) - 1 from list_members where is_maker
       union all select list_id, 'group ' || array_position($2::uuid[], group_id) - 1 from list_groups
       union all select list_id, 'claimant ' || array_position($3, giver_id) - 1 from claims
     ) facts where list_id = any ($1)
     union all
     select 'group ' || array_position($2, id) - 1
       || case when profile_id = founder_id then ' founder ' else ' member ' end || array_position($3, profile_id) - 1
     from groups join group_members on group_id = id where id = any ($2)`,
    [lists, groups, people].map((things) => things.map(({ id }) => id))
  )
  return rows.map(({ fact }) => fact).sort()
}

/** The request for a move. A join gets a new code, or an unknown one if its target is gone. */
async function requestFor({ people, lists, groups }, model, move) {
  const [list, group, person] = [
    lists[move.list],
    groups[move.group],
    people[move.person],
  ]
  async function joinPath(host, targetType, { id }) {
    const invite = await people[host]?.post("/invites", {
      targetType,
      targetId: id,
    })
    return `/invites/${invite?.code ?? "22222222"}/join`
  }
  const groupPath = () => joinPath(model.groups[move.group][0], "group", group)
  return {
    joinList: async () => [
      "POST",
      await joinPath(model.lists[move.list].holders[0], "list", list),
    ],
    joinGroup: async () => ["POST", await groupPath()],
    joinGroupAndSkip: async () => [
      "POST",
      await groupPath(),
      { skipListIds: [list.id] },
    ],
    removeFromList: () => ["DELETE", `${list.path}/members/${person.id}`],
    removeFromGroup: () => ["DELETE", `${group.path}/members/${person.id}`],
    share: () => ["PUT", `${list.path}/groups/${group.id}`],
    unshare: () => ["DELETE", `${list.path}/groups/${group.id}`],
    promote: () => [
      "PATCH",
      `${list.path}/members/${person.id}`,
      { role: list.role },
    ],
    reserve: () => ["POST", `/items/${list.item.id}/claims`],
    deleteGroup: () => ["DELETE", group.path],
    deleteAccount: () => ["DELETE", "/me"],
  }[move.name]()
}

/** Most moves are made by someone who has a say in them, so that they get through. */
function cast(model, { name, by, person, list, group }) {
  const { holders } = model.lists[list]
  const hosts = /Group/.test(name) ? model.groups[group].slice(0, 1) : holders
  const host = name === "promote" ? hosts[0] : hosts[person % hosts.length]
  const isOwnMove =
    /^(join|reserve|deleteAccount)/.test(name) ||
    (by === "self" && /^remove/.test(name))
  const actor = isOwnMove
    ? person
    : by === "anyone"
      ? (person + 1) % PEOPLE.length
      : (host ?? person)
  return { name, actor, person, list, group }
}

function orders(values) {
  if (values.length < 2) return [values]
  return values.flatMap((first) =>
    orders(values.filter((each) => each !== first)).map((rest) => [
      first,
      ...rest,
    ])
  )
}

/** What the rules give for each order of the moves. */
function outcomes(model, moves) {
  return orders([...moves.keys()]).map((order) => {
    const next = structuredClone({ ...model, removals: [] })
    const allowed = []
    for (const index of order) allowed[index] = play(next, moves[index])
    return { next, seen: { allowed, facts: factsOf(next) } }
  })
}

/** Sends each batch's moves at once. The server must end where the rules do, in some order of them. */
export async function expectSeatsByTheRules(server, batches) {
  const family = await createFamily(server)
  // Several orders may look alike now and differ later, so all that fit are kept.
  let models = [family.model]
  for (const batch of batches) {
    const moves = batch.map((move) => cast(models[0], move))
    const requests = []
    for (const move of moves)
      requests.push(await requestFor(family, models[0], move))
    const replies = await Promise.all(
      moves.map(({ actor }, n) => family.people[actor].send(...requests[n]))
    )
    expect(replies.filter(({ status }) => status >= 500)).toEqual([])

    const seen = {
      allowed: replies.map(({ status }) => status < 400),
      facts: await storedFacts(family),
    }
    const possible = models.flatMap((model) => outcomes(model, moves))
    const fitting = possible.filter(
      (each) => JSON.stringify(each.seen) === JSON.stringify(seen)
    )
    if (fitting.length === 0)
      expect(seen, JSON.stringify(moves)).toEqual(possible[0].seen)
    models = [
      ...new Map(
        fitting.map(({ next }) => [JSON.stringify(next), next])
      ).values(),
    ]
  }

  for (const [index, person] of family.people.entries()) {
    if (models[0].gone.includes(index)) continue
    const reachable = (await person.get("/access")).map(
      ({ listId, role }) =>
        `list ${family.lists.findIndex(({ id }) => id === listId)} ${role} ${index}`
    )
    expect(reachable.sort()).toEqual(
      factsOf(models[0]).filter((fact) =>
        new RegExp(`(owner|keeper|participant) ${index}$`).test(fact)
      )
    )
  }
}

const WEIGHTS = {
  joinGroup: 14,
  joinList: 6,
  joinGroupAndSkip: 3,
  removeFromList: 8,
  removeFromGroup: 10,
  share: 14,
  unshare: 6,
  promote: 8,
  reserve: 10,
  deleteGroup: 1,
  deleteAccount: 1,
}

export const anyMove = fc.noBias(
  fc.record({
    name: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
        Array(weight).fill(name)
      )
    ),
    by: fc.constantFrom("host", "host", "host", "self", "self", "anyone"),
    person: fc.nat(PEOPLE.length - 1),
    list: fc.nat(1),
    group: fc.nat(1),
  })
)
