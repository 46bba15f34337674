import { createHash } from "node:crypto"
import { fileURLToPath } from "node:url"
import { clientFor } from "../support/client"

export const stored = (name) =>
  fileURLToPath(new URL(`stored/${name}`, import.meta.url))

function comparable({ status, body }, url) {
  if (status >= 400) return `${status} ${body.code}`
  if (Buffer.isBuffer(body))
    return createHash("sha256").update(body).digest("hex")
  return JSON.parse(JSON.stringify(body ?? null).replaceAll(url, ""))
}

/** What one person gets from each of these addresses. */
export async function readAll(server, token, paths) {
  const client = clientFor(server.url, token)
  const replies = {}
  for (const path of paths)
    replies[path] = comparable(await client.send("GET", path), server.url)
  return replies
}
