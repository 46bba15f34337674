// Who has a seat on which list, as plain rules. People, lists and groups are numbers.
// The roster is worked out anew each time, where the database keeps it in step.

export type List = {
  isKept: boolean
  /** The maker first, then by how long they have held it. Empty once it is deleted. */
  holders: number[]
  /** Seated by the list's own code, or by a group that was deleted. */
  invited: number[]
  /** Left or were removed, so that no group seats them. */
  barred: number[]
  /** Once owned it, or said that it is for them. */
  neverGivers: number[]
  groups: number[]
  claimants: number[]
}

export type Family = {
  lists: List[]
  /** The founder first, then in the order of joining. Empty once it is deleted. */
  groups: number[][]
  gone: number[]
  /** Such as "list 0 person 2": removed since the codes in use were made. */
  removals: string[]
}

export type Move = {
  name: keyof typeof RULES
  actor: number
  person: number
  list: number
  group: number
}

const MOST_HOLDERS = 4

const without = <T>(values: T[], value: T): T[] =>
  values.filter((each) => each !== value)
const including = <T>(values: T[], ...more: T[]): T[] => [
  ...new Set([...values, ...more]),
]

function seatedBy(members: number[], list: List): number[] {
  return members.filter(
    (person) =>
      !list.barred.includes(person) && !list.neverGivers.includes(person)
  )
}

function rosterOf({ groups }: Family, list: List): number[] {
  if (list.holders.length === 0) return []
  const members = list.groups.flatMap((group) => groups[group])
  return including(list.holders, ...list.invited, ...seatedBy(members, list))
}

const owns = (list: List, person: number): boolean =>
  !list.isKept && list.holders.includes(person)

function joinGroup(family: Family, { actor, group }: Move): boolean {
  const members = family.groups[group]
  if (
    members.length === 0 ||
    family.removals.includes(`group ${group} person ${actor}`)
  )
    return false
  family.groups[group] = including(members, actor)
  return true
}

/** Each says whether the move is allowed, and if so makes it. */
const RULES = {
  joinList(family: Family, { actor, list: index }: Move, list: List) {
    if (list.holders.length === 0 || list.neverGivers.includes(actor))
      return false
    if (family.removals.includes(`list ${index} person ${actor}`)) return false
    list.barred = without(list.barred, actor)
    list.invited = including(list.invited, actor)
    return true
  },
  joinGroup,
  joinGroupAndSkip(family: Family, move: Move, list: List) {
    if (!joinGroup(family, move)) return false
    if (
      list.isKept &&
      list.groups.includes(move.group) &&
      !list.holders.includes(move.actor)
    ) {
      list.neverGivers = including(list.neverGivers, move.actor)
      list.invited = without(list.invited, move.actor)
    }
    return true
  },
  removeFromList(
    family: Family,
    { actor, person, list: index }: Move,
    list: List
  ) {
    const [maker] = list.holders
    const removers = list.holders.includes(person) ? [maker] : list.holders
    if (!rosterOf(family, list).includes(person) || person === maker)
      return false
    if (actor !== person && !removers.includes(actor)) return false
    if (actor !== person) family.removals.push(`list ${index} person ${person}`)
    if (owns(list, person))
      list.neverGivers = including(list.neverGivers, person)
    list.barred = including(list.barred, person)
    list.holders = without(list.holders, person)
    list.invited = without(list.invited, person)
    return true
  },
  removeFromGroup(family: Family, { actor, person, group }: Move) {
    const [founder, ...others] = family.groups[group]
    if (!others.includes(person) || ![founder, person].includes(actor))
      return false
    if (actor !== person)
      family.removals.push(`group ${group} person ${person}`)
    family.groups[group] = without(family.groups[group], person)
    return true
  },
  share(family: Family, { actor, group }: Move, list: List) {
    if (!list.holders.includes(actor) || !family.groups[group].includes(actor))
      return false
    list.groups = including(list.groups, group)
    return true
  },
  unshare(family: Family, { actor, group }: Move, list: List) {
    const knowsGroup =
      list.groups.includes(group) || family.groups[group].includes(actor)
    if (!list.holders.includes(actor) || !knowsGroup) return false
    list.groups = without(list.groups, group)
    return true
  },
  promote(family: Family, { actor, person }: Move, list: List) {
    const holders = including(list.holders, person)
    if (actor !== list.holders[0] || !rosterOf(family, list).includes(person))
      return false
    if (holders.length > MOST_HOLDERS) return false
    list.holders = holders
    return true
  },
  reserve(family: Family, { actor }: Move, list: List) {
    if (!rosterOf(family, list).includes(actor) || owns(list, actor))
      return false
    list.claimants = including(list.claimants, actor)
    return true
  },
  deleteGroup(family: Family, { actor, group }: Move) {
    const members = family.groups[group]
    if (actor !== members[0]) return false
    for (const list of family.lists) {
      if (list.groups.includes(group))
        list.invited = including(list.invited, ...seatedBy(members, list))
    }
    family.groups[group] = []
    return true
  },
  deleteAccount(family: Family, { actor }: Move) {
    family.gone.push(actor)
    family.groups = family.groups.map((members) => without(members, actor))
    for (const list of family.lists) {
      list.holders = without(list.holders, actor)
      list.invited = without(list.invited, actor)
    }
    return true
  },
}

/** Makes the move, with all that follows from it. False if it is refused. */
export function play(family: Family, move: Move): boolean {
  if (
    family.gone.includes(move.actor) ||
    !RULES[move.name](family, move, family.lists[move.list])
  )
    return false
  for (const list of family.lists) {
    list.groups = list.groups.filter((group) =>
      family.groups[group].some((member) => list.holders.includes(member))
    )
    const roster = rosterOf(family, list)
    list.claimants = list.claimants.filter(
      (person) => roster.includes(person) && !owns(list, person)
    )
  }
  return true
}

/** One sorted line for each seat, share, member and claim. */
export function factsOf(family: Family): string[] {
  return [
    ...family.lists.flatMap((list, index) =>
      [
        ...rosterOf(family, list).map((person) => {
          const role = owns(list, person)
            ? "owner"
            : list.holders.includes(person)
              ? "keeper"
              : "participant"
          return `${role} ${person}`
        }),
        ...list.holders.slice(0, 1).map((person) => `maker ${person}`),
        ...list.groups.map((group) => `group ${group}`),
        ...list.claimants.map((person) => `claimant ${person}`),
      ].map((fact) => `list ${index} ${fact}`)
    ),
    ...family.groups.flatMap((members, index) =>
      members.map(
        (person, place) =>
          `group ${index} ${place === 0 ? "founder" : "member"} ${person}`
      )
    ),
  ].sort()
}
