import {
  LIMITS,
  type Assignment,
  type Exchange,
  type Exclusion,
} from "@wishlist/contract"
import { sql } from "kysely"
import { drawNames } from "../domain/draw"
import { found, Refusal } from "../domain/refusal"
import { requireOrganizer } from "./access"
import { readExchange, SEATED_PERSON } from "./exchanges"
import { invoke } from "./invoke"
import type { Caller, Tables } from "./ports"

async function memberIds(tables: Tables, id: string): Promise<string[]> {
  const seats = await tables
    .selectFrom("exchangeMembers")
    .select("profileId")
    .where("exchangeId", "=", id)
    .execute()
  return seats.map((seat) => seat.profileId)
}

// One row per giver, since two large households make over 100,000 pairs.
async function excludedReceivers(
  tables: Tables,
  id: string
): Promise<Map<string, string[]>> {
  const rows = await tables
    .selectFrom("exclusions")
    .select([
      "giverId",
      sql<string>`string_agg(receiver_id::text, ',')`.as("receivers"),
    ])
    .where("exchangeId", "=", id)
    .groupBy("giverId")
    .execute()
  return new Map(rows.map((row) => [row.giverId, row.receivers.split(",")]))
}

export function listExclusions(
  caller: Caller,
  id: string
): Promise<Exclusion[]> {
  return caller.transaction(async (tables) => {
    await requireOrganizer(tables, id)
    const byGiver = await excludedReceivers(tables, id)
    // Those of someone who has left are kept for their return, and not shown.
    const members = new Set(await memberIds(tables, id))
    return [...members].flatMap((giverId) =>
      (byGiver.get(giverId) ?? [])
        .filter((receiverId) => members.has(receiverId))
        .map((receiverId) => ({ giverId, receiverId }))
    )
  })
}

export function setExclusions(
  caller: Caller,
  id: string,
  pairs: Exclusion[]
): Promise<void> {
  // Nobody draws themselves anyway.
  const real = pairs.filter((pair) => pair.giverId !== pair.receiverId)
  const distinct = [
    ...new Map(
      real.map((pair) => [pair.giverId + pair.receiverId, pair])
    ).values(),
  ]
  return caller.call(
    "set_exclusions",
    id,
    distinct.map((pair) => pair.giverId),
    distinct.map((pair) => pair.receiverId)
  )
}

export function runDraw(caller: Caller, id: string): Promise<Exchange> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "hold_exchange", id, true, ["open"])
    const members = await memberIds(tables, id)
    if (members.length < LIMITS.membersForDraw)
      throw new Refusal("too_few_members")

    const byGiver = await excludedReceivers(tables, id)
    const excluded = members.map((member) => new Set(byGiver.get(member)))
    const drawn = drawNames(members.length, (giver, receiver) =>
      excluded[giver]!.has(members[receiver]!)
    )
    if (!drawn) throw new Refusal("draw_impossible")

    const receivers = drawn.map((receiver) => members[receiver]!)
    await invoke(tables, "save_draw", id, members, receivers)
    return readExchange(tables, id)
  })
}

export function endDraw(
  caller: Caller,
  id: string,
  how: "reset_draw" | "close_exchange"
): Promise<Exchange> {
  return caller.transaction(async (tables) => {
    await invoke(tables, how, id)
    return readExchange(tables, id)
  })
}

export function readAssignment(
  caller: Caller,
  id: string
): Promise<Assignment> {
  return caller.transaction(async (tables) => {
    const { state, ...assignment } = found(
      await tables
        .selectFrom("exchanges as e")
        .leftJoin("assignments as a", "a.exchangeId", "e.id")
        .leftJoin("exchangeMembers as m", (join) =>
          join
            .onRef("m.exchangeId", "=", "e.id")
            .onRef("m.profileId", "=", "a.receiverId")
        )
        .leftJoin("linkedLists as l", (join) =>
          join
            .onRef("l.exchangeId", "=", "e.id")
            .onRef("l.profileId", "=", "a.receiverId")
        )
        .select([
          "e.state",
          SEATED_PERSON.as("receiver"),
          "l.listId",
          sql<boolean>`shares_drawn_list(e.id)`.as("isListShared"),
        ])
        .where("e.id", "=", id)
        .executeTakeFirst()
    )
    if (state === "open") throw new Refusal("exchange_not_drawn")
    return assignment
  })
}

export function nudgeReceiver(caller: Caller, id: string): Promise<void> {
  return caller.call("nudge_receiver", id)
}
