import { createHash } from "node:crypto"
import fs from "node:fs"
import { afterAll, expect, test } from "vitest"
import { clientFor, shareList, signUp } from "../../__tests__/support/client"
import { cleanUp, scratchFolder } from "../../__tests__/support/process"
import { useServer } from "../../__tests__/support/server"

const webDir = scratchFolder()
for (const [file, text] of Object.entries({
  "index.html": "<script>start()</script>plain",
  "invite.html": "{{ownerName}}|{{title}}|{{publicUrl}}",
  "invite-ended.html": "ended {{invite}}",
}))
  fs.writeFileSync(`${webDir}/${file}`, text)

const server = useServer({ webDir, env: { RATE_LIMIT_SCALE: "1" } })
afterAll(cleanUp)

async function open(path) {
  const { body, headers } = await clientFor(server.url).send("GET", path)
  return [`${body}`, headers["cache-control"]]
}

test("only the page's own script is admitted", async () => {
  const { headers } = await clientFor(server.url).send("GET", "/list/1")
  const hash = createHash("sha256").update("start()").digest("base64")
  expect(headers["content-security-policy"].split(";")).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      `script-src 'self' 'sha256-${hash}'`,
    ])
  )
})

test("an invite's page holds its preview as text, is never stored, and counts as a guess", async () => {
  const anna = await signUp(server, "<b>$&</b>")
  const title = `"{{publicUrl}}'`
  const { code } = await shareList(anna, [], [], { title })
  expect(await open(`/join/${code.toLowerCase()}?from=chat`)).toEqual([
    `&lt;b&gt;$&amp;&lt;/b&gt;|&quot;{{publicUrl}}&#39;|${server.url}`,
    "no-store",
  ])

  for (let guess = 0; guess < 100; guess++) {
    const [page] = await open("/join/%22%3E")
    expect(page).toMatch(/^ended [^"<>]+$/)
  }
  expect(await open(`/join/${code}`)).toEqual([
    "<script>start()</script>plain",
    "no-store",
  ])
  expect(await clientFor(server.url).outcome("GET", `/invites/${code}`)).toBe(
    "429 too_often"
  )
})
