import { createHash } from "node:crypto"
import fs from "node:fs/promises"
import path from "node:path"
import compress from "@fastify/compress"
import { normalizeIP } from "@fastify/rate-limit"
import fastifyStatic from "@fastify/static"
import {
  INVITE_PAGES,
  PAGE_ROOTS,
  readInviteCode,
  type InvitePreview,
} from "@wishlist/contract"
import escapeHtml from "escape-html"
import type { FastifyInstance, FastifyRequest } from "fastify"
import { previewInvite } from "../application/invites"
import type { Services } from "../application/ports"
import { Refusal } from "../domain/refusal"

// The web export puts a content hash in the name of every file in these folders.
const HASHED = /^(_expo|assets)[\\/]/
const POLICY = "content-security-policy"

type InviteRequest = FastifyRequest<{ Params: { code: string } }>

/** The page has one script of its own, which the content policy admits by its hash. */
async function scriptPolicy(root: string): Promise<string> {
  const page = await fs
    .readFile(path.join(root, "index.html"), "utf8")
    .catch(() => "")
  const script = /<script>(.*?)<\/script>/s.exec(page)?.[1]
  if (!script) return ""
  const hash = createHash("sha256").update(script).digest("base64")
  return `;script-src 'self' 'sha256-${hash}'`
}

async function findPreview(
  services: Services,
  { ip, params }: InviteRequest
): Promise<InvitePreview | null> {
  try {
    const asker = { caller: null, client: normalizeIP(ip) }
    return await previewInvite(services, asker, params.code)
  } catch (error) {
    if (error instanceof Refusal && error.code === "invite_invalid") return null
    throw error
  }
}

async function invitePage(
  root: string,
  services: Services,
  request: InviteRequest
): Promise<string> {
  const preview = await findPreview(services, request)
  const code = readInviteCode(request.params.code) ?? request.params.code
  const blanks: Record<string, string | undefined> = {
    title: preview?.title,
    ownerName: preview?.ownerName,
    invite: JSON.stringify({ code, preview }),
    publicUrl: services.publicUrl,
  }
  const file = preview ? INVITE_PAGES.live : INVITE_PAGES.ended
  const page = await fs.readFile(path.join(root, file), "utf8")
  return page.replace(/\{\{(\w+)\}\}/g, (_, name) => escapeHtml(blanks[name]))
}

async function serveFiles(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isHashed = HASHED.test(path.relative(root, file))
      response.setHeader(
        "cache-control",
        isHashed ? "public, max-age=31536000, immutable" : "no-cache"
      )
    },
  })
  for (const url of PAGE_ROOTS.flatMap((name) => [`/${name}`, `/${name}/*`])) {
    app.get(url, { exposeHeadRoute: true }, (_request, reply) =>
      reply.sendFile("index.html")
    )
  }
}

async function serveInvites(
  app: FastifyInstance,
  root: string,
  services: Services
): Promise<void> {
  await app.register(compress)
  app.get(
    "/join/:code",
    { exposeHeadRoute: true },
    async (request: InviteRequest, reply) => {
      reply.header("cache-control", "no-store")
      // When the invite cannot be read, the app asks again and says why.
      const page = await invitePage(root, services, request).catch(() => null)
      return page
        ? reply.type("text/html; charset=utf-8").send(page)
        : reply.sendFile("index.html")
    }
  )
}

/** Serves the web build, and its page at every screen's address. */
export async function servePages(
  app: FastifyInstance,
  root: string,
  services: Services
): Promise<void> {
  const scripts = await scriptPolicy(root)
  await app.register(async (pages) => {
    pages.addHook("onRequest", (_request, reply, done) => {
      reply.header(POLICY, `${reply.getHeader(POLICY)}${scripts}`)
      done()
    })
    await serveFiles(pages, root)
    await serveInvites(pages, root, services)
  })
}
