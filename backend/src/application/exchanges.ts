import type {
  Exchange,
  ExchangeChange,
  ExchangeSummary,
  NewExchange,
  Person,
} from "@wishlist/contract"
import { sql } from "kysely"
import { found } from "../domain/refusal"
import { invoke } from "./invoke"
import { createOnce, type Intent } from "./once"
import type { Caller, Tables } from "./ports"

/** The member `m`, whose seat has no name once their account is deleted. */
export const SEATED_PERSON = sql<Person>`person_json(m.profile_id, false, m.display_name)::json`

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
    .selectFrom("exchangeMembers as m")
    .select([
      SEATED_PERSON.as("person"),
      "joinedAt",
      sql<boolean>`m.profile_id in (select members_with_list(${id}))`.as(
        "hasList"
      ),
    ])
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
    members: seats.map(({ person, ...seat }) => ({ ...person, ...seat })),
    linkedListId: link?.listId ?? null,
  }
}

export function summarizeExchanges(caller: Caller): Promise<ExchangeSummary[]> {
  return caller.transaction((tables) => summaries(tables))
}

export function openExchange(caller: Caller, id: string): Promise<Exchange> {
  return caller.transaction((tables) => readExchange(tables, id))
}

export function createExchange(
  caller: Caller,
  fields: NewExchange,
  intent?: Intent
): Promise<Exchange> {
  return createOnce(caller, intent, {
    async create(tables) {
      await invoke(tables, "hold_account")
      const { id } = await tables
        .insertInto("exchanges")
        .values(fields)
        .returning("id")
        .executeTakeFirstOrThrow()
      return [id]
    },
    read: (tables, [id]) => readExchange(tables, id!),
  })
}

export function changeExchange(
  caller: Caller,
  id: string,
  change: ExchangeChange
): Promise<Exchange> {
  return caller.transaction(async (tables) => {
    await invoke(tables, "hold_exchange", id, true, ["open", "drawn"])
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

export function discardExchange(caller: Caller, id: string): Promise<void> {
  return caller.call("delete_exchange", id)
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
