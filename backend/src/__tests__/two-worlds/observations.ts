const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g
const TIME = /\d{4}-\d\d-\d\dT[\d:.]+(Z|\+00:00)/g
const CODE =
  /(?<=")[\w-]{43}(?=")|\b[2-9A-HJKMNP-Z]{8}\b|\b[0-9a-f]{64}\b|code is \d{6}|127\.0\.0\.1:\d+/g

/** Every table and view, by what the owner's own SQL gets from it. */
export const RELATIONS = {
  visible: [
    "assignments",
    "exchange_members",
    "exchanges",
    "exclusions",
    "invites",
    "item_images",
    "items",
    "linked_lists",
    "list_members",
    "lists",
    "notification_replies",
    "notifications",
    "profiles",
    "sessions",
  ],
  empty: [
    "aliases",
    "chat_messages",
    "claim_history",
    "claim_replies",
    "claims",
    "comments",
    "message_replies",
  ],
  forbidden: [
    "claimants",
    "identities",
    "invite_bars",
    "list_access",
    "schemaversion",
    "sign_in_codes",
    "sign_in_nonces",
    "throttles",
  ],
}

// xmin shows a row that was rewritten, even with the same values, and xmax one that was locked.
const EVERY_ROW = [...RELATIONS.visible, ...RELATIONS.empty]
  .map((name) => {
    const system = /^(lists|items|.*_replies)$/.test(name)
      ? "null as version, null as lock"
      : "xmin::text as version, nullif(xmax::text, '0') as lock"
    return `select '${name}' as name, ${system}, row_to_json(t)::text as row from ${name} t`
  })
  .join(" union all ")

// A vacuum may clear an old lock at any moment, which is no change of a giver's.
const lastLocks = new Map()

/** The owner may not read the system columns of lists and items, so the operator reads their xmin. */
async function withVersions(server, rows) {
  const idOf = (row) => JSON.parse(row).id
  const written = await server.sql(
    `select id, xmin::text from lists where id = any ($1)
     union all select id, xmin::text from items where id = any ($1)`,
    [rows.filter(({ version }) => !version).map(({ row }) => idOf(row))]
  )
  return rows.map(({ name, row, version, lock }) => {
    if (lock) lastLocks.set(row, lock)
    return {
      name,
      row,
      version: version ?? written.find(({ id }) => id === idOf(row))?.xmin,
      lock: lastLocks.get(row),
    }
  })
}

export async function rowsOfOwner({ server, owner }) {
  try {
    return await withVersions(
      server,
      await server.sqlAs(owner, `${EVERY_ROW} order by name, row`)
    )
  } catch (error) {
    if (error.message === "signed_out") return []
    throw error
  }
}

/** Sets ids, codes and clock times aside. Ids are numbered as the owner meets them. */
export function createNormalizer() {
  const numbers = new Map()
  function normalize(value, name) {
    return JSON.stringify(value)
      .replace(TIME, "<time>")
      .replace(ID, name)
      .replace(CODE, "<code>")
  }
  return {
    inOrder: (value) =>
      normalize(
        value,
        (id) =>
          `<id ${numbers.get(id) ?? numbers.set(id, numbers.size).get(id)}>`
      ),
    /** For values whose order is the database's or the network's to choose. */
    asSet: (values) =>
      values
        .map((value) =>
          normalize(value, (id) => `<id ${numbers.get(id) ?? "?"}>`)
        )
        .sort(),
  }
}

export function stableReply(reply) {
  if (!reply.headers) return reply
  const {
    date: _date,
    "x-request-id": _id,
    "content-length": length,
    ...headers
  } = reply.headers
  // A time drops its trailing zeros, which moves the length of a reply that holds one.
  const hasTime = JSON.stringify(reply.body ?? "").match(TIME)
  return { ...reply, headers, length: hasTime ? undefined : length }
}
