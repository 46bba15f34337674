import path from "node:path"
import fastifyStatic from "@fastify/static"
import { PAGE_ROOTS } from "@wishlist/contract"
import type { FastifyInstance } from "fastify"

// The web export puts a content hash in the name of every file in these folders.
const HASHED = /^(_expo|assets)[\\/]/

/** Serves the web build, and its one page at every screen's address. */
export async function servePages(
  app: FastifyInstance,
  root: string
): Promise<void> {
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
