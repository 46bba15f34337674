import { itemDetailSchema, LIMITS } from "@wishlist/contract"
import { z } from "zod"
import { requireItem } from "../../application/access"
import { readImage, setImage } from "../../application/images"
import type { Services, StoredImage } from "../../application/ports"
import { byId, route, type Route } from "../route"

function prepare(services: Services, body: unknown): Promise<StoredImage> {
  return services.prepareImage((body as Buffer | undefined) ?? Buffer.alloc(0))
}

function imageRoute(url: string, size: keyof StoredImage): Route {
  return route({
    method: "GET",
    url,
    summary: `Get an item's ${size}`,
    params: byId,
    produces: "image/webp",
    reply: z.custom<Buffer>(),
    async handle({ caller, params, reply }) {
      const bytes = await readImage(caller, params.id, size)
      reply.type("image/webp").headers({
        "cache-control": "private, max-age=604800",
        vary: "authorization",
      })
      return bytes
    },
  })
}

export const imageRoutes: Route[] = [
  route({
    method: "POST",
    url: "/images/preview",
    summary:
      "Get a thumbnail of a photo that the device cannot show; nothing is stored",
    consumes: "image",
    bodyLimit: LIMITS.imageBytes,
    reply: z.object({ dataUrl: z.string() }),
    async handle({ services, body }) {
      const { thumbnail } = await prepare(services, body)
      return {
        dataUrl: `data:image/webp;base64,${thumbnail.toString("base64")}`,
      }
    },
  }),
  route({
    method: "PUT",
    url: "/items/:id/image",
    summary: "Set an item's image",
    params: byId,
    consumes: "image",
    bodyLimit: LIMITS.imageBytes,
    reply: itemDetailSchema,
    earlyRefusal: (tables, { id }) => requireItem(tables, id, "edit"),
    handle: async ({ services, caller, params, body }) =>
      setImage(caller, params.id, await prepare(services, body)),
  }),
  route({
    method: "DELETE",
    url: "/items/:id/image",
    summary: "Take an item's image away",
    params: byId,
    reply: itemDetailSchema,
    handle: ({ caller, params }) => setImage(caller, params.id, null),
  }),
  imageRoute("/images/:id", "image"),
  imageRoute("/images/:id/thumbnail", "thumbnail"),
]
