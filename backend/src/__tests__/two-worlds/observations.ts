const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g
const TIME = /\d{4}-\d\d-\d\dT[\d:.]+(Z|\+00:00)/g
const CODE =
  /(?<=")[\w-]{43}(?=")|\b[2-9A-HJKMNP-Z]{8}\b|\b[0-9a-f]{64}\b|code is \d{6}|secret=\w+|127\.0\.0\.1:\d+|[\w-]+@example\.org/g

/** Every table and view, by what an owner's own SQL gets from it about their list. */
export const RELATIONS = {
  visible: [
    "assignments",
    "exchange_members",
    "exchanges",
    "exclusions",
    "group_members",
    "groups",
    "invites",
    "item_images",
    "items",
    "linked_lists",
    "list_groups",
    "list_heads",
    "list_members",
    "lists",
    "notification_replies",
    "notifications",
    "profiles",
    "sessions",
  ],
  hidden: [
    "aliases",
    "chat_messages",
    "claim_history",
    "claim_replies",
    "claims",
    "comments",
    "lapsed_claims",
    "message_replies",
  ],
  forbidden: [
    "access_by_draw",
    "access_by_seat",
    "claimants",
    "drawn_lists",
    "idempotency_keys",
    "identities",
    "invite_bars",
    "list_access",
    "list_bars",
    "mail_outbox",
    "reminders",
    "schemaversion",
    "sign_in_codes",
    "sign_in_nonces",
    "throttles",
  ],
}

// xmin shows a row that was rewritten, even with the same values, and xmax one that was locked.
// A position comes from a sequence, which reaches no client.
const EVERY_ROW = [...RELATIONS.visible, ...RELATIONS.hidden]
  .map((name) => {
    const system = /^(lists|items|item_images|list_heads|.*_replies)$/.test(
      name
    )
      ? "null as version, null as lock"
      : "xmin::text as version, nullif(xmax::text, '0') as lock"
    const rows =
      name === "item_images"
        ? `(select id, item_id, image, thumbnail from ${name})`
        : name
    return `select '${name}' as name, ${system}, to_jsonb(t) as fields from ${rows} t`
  })
  .join(" union all ")

// A vacuum may clear an old lock at any moment, which is no change of a giver's.
const lastLocks = new Map()

/** Every row that a person's own SQL can read. */
export async function rowsOf(server, person) {
  try {
    const rows = await server.sqlAs(
      person,
      `select name, version, lock, (fields - 'position')::text as row from (${EVERY_ROW}) every_row
       order by name, fields -> 'position', row`
    )
    return rows.map(({ lock, ...rest }) => {
      if (lock) lastLocks.set(rest.row, lock)
      return { ...rest, lock: lastLocks.get(rest.row) }
    })
  } catch (error) {
    if (error.message === "signed_out") return []
    throw error
  }
}

/** The frames that each line has got since the last call. */
export async function takeFrames(server, lines) {
  await server.settle()
  return Promise.all(
    lines.map((line) =>
      line.socket.readyState === 1
        ? Promise.race([line.drain(), line.closed.then(() => [])])
        : []
    )
  )
}

function stableReply(reply) {
  if (!reply?.headers) return reply
  const {
    date: _date,
    "x-request-id": _id,
    "content-length": length,
    ...headers
  } = reply.headers
  const body = headers["content-type"]?.startsWith("text/")
    ? String(reply.body)
    : reply.body
  // A time drops its trailing zeros, which moves the length of a reply that holds one.
  const hasTime = JSON.stringify(body ?? "").match(TIME)
  return { ...reply, body, headers, length: hasTime ? undefined : length }
}

function authorsIn(rows) {
  return rows
    .filter(({ name }) =>
      ["chat_messages", "claims", "comments"].includes(name)
    )
    .map(({ row }) => JSON.parse(row))
    .map((row) => row.giver_id ?? row.author_id)
}

/** Writes down what one person sees, without ids, codes and clock times. Ids are numbered as they are met. */
export function createNotebook(knownIds) {
  const numbers = new Map(knownIds.map((id, index) => [id, index]))
  const normalize = (value, numberOf) =>
    JSON.stringify(value)
      .replace(TIME, "<time>")
      .replace(ID, (id) => `<id ${numberOf(id)}>`)
      .replace(CODE, "<code>")
  const inOrder = (value) =>
    normalize(
      value,
      (id) => numbers.get(id) ?? numbers.set(id, numbers.size).get(id)
    )
  // For values whose order is the database's or the network's to choose.
  const asSet = (values) =>
    values
      .map((value) => normalize(value, (id) => numbers.get(id) ?? "?"))
      .sort()

  return ({ replies, frames, rows, mails = [] }) => ({
    replies: replies.map(stableReply).map(inOrder),
    // Shows which rows were written under one alias.
    authors: inOrder(authorsIn(rows)),
    frames: asSet(frames),
    rows: asSet(rows.map(({ name, row }) => `${name} ${row}`)),
    mails: asSet(mails),
  })
}

/** Waits for both, so that neither is still running when the test has failed. */
export async function both(runs) {
  const results = await Promise.allSettled(runs)
  for (const { reason } of results) if (reason) throw reason
  return results.map(({ value }) => value)
}
