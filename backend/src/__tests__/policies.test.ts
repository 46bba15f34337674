import { LIMITS } from "@wishlist/contract"
import { expect, test } from "vitest"
import { withClient } from "../infrastructure/database/engine"
import { family, signUp } from "./support/client"
import { useServer } from "./support/server"

const server = useServer()

test("the owner's own SQL finds no claims, comments, chat or suggestions", async () => {
  const { anna, ben, clara, list, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  await ben.post(`/items/${item.id}/comments`, { body: "Mine" })
  await ben.post(`/lists/${list.id}/messages`, { body: "Hello" })
  await ben.post("/items", { listId: list.id, title: "Scarf" })
  const stranger = await signUp(server, "Stranger")

  for (const rows of [
    "claims where",
    "claim_history where",
    "comments where",
    "chat_messages where",
    "items where is_suggestion and",
  ]) {
    const read = (person) =>
      server.sqlAs(person, `select * from ${rows} list_id = $1`, [list.id])
    expect([await read(anna), await read(stranger)]).toEqual([[], []])
    expect(await read(clara)).toHaveLength(1)
  }
})

test.each(["lists", "items"])(
  "the owner cannot read the lock that a giver's write leaves on %s",
  async (table) => {
    const { anna } = await family(server)
    expect(await server.sqlAs(anna, `select * from ${table}`)).toHaveLength(1)
    await expect(
      server.sqlAs(anna, `select xmax from ${table}`)
    ).rejects.toMatchObject({ code: "42501" })
  }
)

test("a connection with no caller gets nothing", async () => {
  await family(server)
  await withClient(server.engine.pool, async (client) => {
    await expect(client.query("select * from lists")).rejects.toThrow(
      /permission denied/
    )
    await client.query("begin; set local role wishlist_caller")
    for (const table of [
      "profiles",
      "lists",
      "list_members",
      "items",
      "claims",
      "invites",
      "sessions",
    ]) {
      expect((await client.query(`select * from ${table}`)).rows).toEqual([])
    }
    await client.query("rollback")
  })
})

test("every table has row security, every view applies it, and no function is public", async () => {
  expect(
    await server.sql(`
      select relname from pg_class
      where relnamespace::regnamespace::text in ('public', 'rules') and case relkind
        when 'r' then not relrowsecurity
        when 'v' then has_table_privilege('wishlist_caller', oid, 'select')
          and reloptions is distinct from '{security_invoker=true}'
      end
      union all
      select proname from pg_proc
      where pronamespace::regnamespace::text in ('public', 'rules')
        and (has_function_privilege('public', oid, 'execute') or (prosecdef and proconfig is null))
      union all
      select rolname from pg_roles where rolname like 'wishlist%' and (rolbypassrls or rolsuper or rolinherit)`)
  ).toEqual([])
})

test("writes that would change roles or go round the checks are refused", async () => {
  const { anna, ben, list, item } = await family(server)
  const suggestion = await ben.post("/items", {
    listId: list.id,
    title: "Scarf",
  })
  const stranger = await signUp(server, "Stranger")
  for (const [person, statement] of [
    [
      ben,
      `update items set is_suggestion = false where id = '${suggestion.id}'`,
    ],
    [ben, `update items set list_id = list_id where id = '${suggestion.id}'`],
    [anna, `update items set created_by = '${ben.id}'`],
    [anna, "update list_members set is_maker = true"],
    [anna, "update list_members set role = 'participant'"],
    [anna, "delete from list_members"],
    [anna, "delete from items"],
    [
      anna,
      `insert into chat_messages (list_id, body) values ('${list.id}', 'Hello')`,
    ],
    [ben, `insert into claims (item_id, qty) values ('${item.id}', 9)`],
    [
      ben,
      `insert into invites (code, target_type, target_id, expires_at) values ('22222222', 'list', '${list.id}', now())`,
    ],
    [
      stranger,
      `insert into items (list_id, title, currency) values ('${list.id}', 'Spam', 'EUR')`,
    ],
  ]) {
    await expect(
      server.sqlAs(person, statement),
      statement
    ).rejects.toMatchObject({ code: "42501" })
  }
  expect(
    await server.sqlAs(
      ben,
      `update items set title = 'Mine' where id = '${item.id}' returning id`
    )
  ).toEqual([])
})

test.each([
  ["profiles", "display_name", LIMITS.displayName],
  ["lists", "title", LIMITS.listTitle],
  ["lists", "note", LIMITS.note],
  ["items", "title", LIMITS.itemTitle],
  ["items", "note", LIMITS.note],
])(
  "%s.%s holds the contract's %i characters and no more",
  async (table, column, limit) => {
    const { anna } = await family(server)
    const write = (length) =>
      server.sqlAs(anna, `update ${table} set ${column} = $1 returning 1`, [
        "🎁".repeat(length),
      ])
    expect(await write(limit)).toHaveLength(1)
    await expect(write(limit + 1)).rejects.toMatchObject({ code: "23514" })
  }
)
