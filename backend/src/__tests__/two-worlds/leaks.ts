import { NEXT, promote, SOME_GIVING, step, WAYS_BACK } from "./stories"

// Each leak is the SQL that plants it, the SQL that takes it out, and the steps that should show it.

const policy = (table, condition) => [
  `create policy leak on ${table} for select using (${condition})`,
  `drop policy leak on ${table}`,
]

const trigger = (when, body) => [
  `create function leak() returns trigger language plpgsql security definer as $$begin ${body}; end$$;
   create trigger leak ${when} for each row execute function leak()`,
  "drop function leak cascade",
]

const mySeats = (condition) =>
  `select list_id from list_members where profile_id = me() and ${condition}`

const noBarOn = (lists) =>
  trigger(
    "before insert on list_bars",
    `return case when exists (select from lists where id = new.list_id and ${lists}) then null else new end`
  )

export const LEAKS = {
  "a policy shows claims to the maker": [
    ...policy("claims", `list_id in (${mySeats("is_maker")})`),
    SOME_GIVING,
  ],
  "a policy shows suggestions to a co-owner": [
    ...policy("items", `list_id in (${mySeats("not is_maker")})`),
    SOME_GIVING,
  ],
  "a group opens a list's chat to its owners": [
    ...policy("chat_messages", "list_id in (select list_id from list_groups)"),
    SOME_GIVING,
  ],
  "keeping one list opens the claims on another": [
    ...policy(
      "claims",
      `list_id in (select id from lists) and exists (${mySeats("role = 'keeper'")})`
    ),
    SOME_GIVING,
  ],
  "drawing a co-owner opens the comments": [
    ...policy(
      "comments",
      "list_id in (select list_id from linked_lists where profile_id <> me())"
    ),
    SOME_GIVING,
  ],
  "a new owner keeps their inbox": [
    ...trigger("before delete on notifications", "return null"),
    [...SOME_GIVING, promote("pia")],
  ],
  "a skipped list is opened by its group": [
    ...noBarOn("for_name is not null"),
    SOME_GIVING,
  ],
  ...Object.fromEntries(
    Object.entries(WAYS_BACK).map(([way, steps]) => [
      `a former owner comes back by a ${way}`,
      [
        ...noBarOn("for_name is null"),
        [step("leave", "olli"), ...steps, step("chat", "ben")],
      ],
    ])
  ),
  "a claim touches its item": [
    ...trigger(
      "after insert on claims",
      "update items set note = note where id = new.item_id; return null"
    ),
    [step("reserve", "ben")],
  ],
  "the next occasion drops what was bought": [
    ...trigger(
      "after update on lists",
      "update items set is_received = true where id in (select item_id from claims where list_id = new.id); return null"
    ),
    [step("buy", "ben"), step(NEXT)],
  ],
  "a claim holds back the owners' mail": [
    ...trigger(
      "after insert on claims",
      `insert into mail_outbox (profile_id, not_before)
       select profile_id, now() + interval '1 year' from list_access where list_id = new.list_id and is_blind;
       return null`
    ),
    [step("reserve", "ben"), step("mail")],
  ],
}
