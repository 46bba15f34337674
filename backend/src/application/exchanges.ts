import {
  FORMER_MEMBER,
  LIMITS,
  type Exchange,
  type ExchangeChange,
  type ExchangeState,
  type ExchangeSummary,
  type NewExchange,
  type Person,
} from "@wishlist/contract"
import { sql } from "kysely"
import { found, refuseAtLimit } from "../domain/refusal"
import type { Caller, Tables } from "./ports"

export function seatedPerson(seat: {
  profileId: string
  displayName: string | null
}): Person {
  if (seat.displayName === null) return { id: null, displayName: FORMER_MEMBER }
  return { id: seat.profileId, displayName: seat.displayName }
}

function summaries(
  tables: Tables,
  onlyId?: string
): Promise<ExchangeSummary[]> {
  return tables
    .selectFrom("exchangeMembers as mine")
    .innerJoin("exchanges as e", "e.id", "mine.exchangeId")
    .innerJoin("exchangeMembers as o", (join) =>
      join
        .onRef("o.exchangeId", "=", "e.id")
        .onRef("o.profileId", "=", "e.organizerId")
    )
    .select([
      "e.id",
      "e.name",
      "e.budget",
      "e.currency",
      "e.exchangeDate",
      "e.state",
      "e.drawnAt",
      sql<Person>`person_json(e.organizer_id, false, o.display_name)::json`.as(
        "organizer"
      ),
      sql<boolean>`e.organizer_id = me()`.as("isOrganizer"),
      sql<number>`(select count(*)::int from exchange_members where exchange_id = e.id)`.as(
        "memberCount"
      ),
    ])
    .where("mine.profileId", "=", sql<string>`me()`)
    .$if(onlyId !== undefined, (query) => query.where("e.id", "=", onlyId!))
    .orderBy("mine.joinedAt", "desc")
    .execute()
}

export async function readExchange(
  tables: Tables,
  id: string
): Promise<Exchange> {
  const summary = found((await summaries(tables, id))[0])
  const seats = await tables
    .selectFrom("exchangeMembers")
    .select(["profileId", "displayName"])
    .where("exchangeId", "=", id)
    .orderBy("joinedAt")
    .execute()
  const link = await tables
    .selectFrom("linkedLists")
    .select("listId")
    .where("exchangeId", "=", id)
    .where("profileId", "=", sql<string>`me()`)
    .executeTakeFirst()
  return {
    ...summary,
    members: seats.map(seatedPerson),
    linkedListId: link?.listId ?? null,
  }
}

/** Refuses anyone but the organizer, and any other state, and holds the exchange until commit. */
export async function lockAsOrganizer(
  tables: Tables,
  id: string,
  ...states: ExchangeState[]
): Promise<void> {
  await sql`select lock_exchange(${id}, true, variadic ${states})`.execute(
    tables
  )
}

export function summarizeExchanges(caller: Caller): Promise<ExchangeSummary[]> {
  return caller.transaction((tables) => summaries(tables))
}

export function openExchange(caller: Caller, id: string): Promise<Exchange> {
  return caller.transaction((tables) => readExchange(tables, id))
}

export function createExchange(
  caller: Caller,
  fields: NewExchange
): Promise<Exchange> {
  return caller.transaction(async (tables, me) => {
    // Closed ones do not count, since an exchange cannot be deleted.
    const running = await tables
      .selectFrom("exchanges")
      .select("id")
      .where("organizerId", "=", me)
      .where("state", "<>", "closed")
      .execute()
    refuseAtLimit(
      running.length,
      LIMITS.exchangesPerOrganizer,
      "exchanges running",
      "Close"
    )
    const { id } = await tables
      .insertInto("exchanges")
      .values(fields)
      .returning("id")
      .executeTakeFirstOrThrow()
    return readExchange(tables, id)
  })
}

export function changeExchange(
  caller: Caller,
  id: string,
  change: ExchangeChange
): Promise<Exchange> {
  return caller.transaction(async (tables) => {
    await lockAsOrganizer(tables, id, "open", "drawn")
    if (Object.keys(change).length > 0) {
      await tables
        .updateTable("exchanges")
        .set(change)
        .where("id", "=", id)
        .execute()
    }
    return readExchange(tables, id)
  })
}

export function removeExchangeMember(
  caller: Caller,
  id: string,
  profileId: string
): Promise<void> {
  return caller.call("remove_exchange_member", id, profileId)
}

export function linkList(
  caller: Caller,
  id: string,
  listId: string | null
): Promise<void> {
  return caller.call("link_list", id, listId)
}
