import { LIMITS } from "@wishlist/contract"
import sharp, { type Sharp } from "sharp"
import type { StoredImage } from "../application/ports"
import { Refusal } from "../domain/refusal"
import { decodeHeic } from "./heic"

const THUMBNAIL_SIDE = 144

// Photos only: the other loaders, such as SVG's, are never handed an upload.
sharp.block({ operation: ["VipsForeignLoad"] })
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Heif", "Nsgif"].map(
    (format) => `VipsForeignLoad${format}Buffer`
  ),
})
sharp.cache(false)

async function open(upload: Buffer): Promise<Sharp> {
  const image = sharp(upload, {
    autoOrient: true,
    limitInputPixels: false,
    failOn: "error",
  })
  const { width, height, compression } = await image.metadata()
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal(
      "too_large",
      `That photo has more than ${LIMITS.imagePixels / 1e6} megapixels. Choose a smaller one.`
    )
  }
  if (compression !== "hevc") return image
  const { data, ...size } = await decodeHeic(upload)
  return sharp(data, { raw: { ...size, channels: 4 } })
}

/** Upright and shrunk. Encoding anew leaves all metadata behind. */
async function shrink(upload: Buffer): Promise<StoredImage> {
  try {
    const image = await (
      await open(upload)
    )
      .resize(LIMITS.imageSide, LIMITS.imageSide, {
        fit: "inside",
        withoutEnlargement: true,
      })
      .webp({ effort: 2 })
      .toBuffer()
    const thumbnail = await sharp(image)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
      .webp()
      .toBuffer()
    return { image, thumbnail }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("invalid_image")
  }
}

let previous: Promise<unknown> = Promise.resolve()

/** One at a time, since a small file can take hundreds of megabytes to decode. */
export function prepareImage(upload: Buffer): Promise<StoredImage> {
  const prepared = previous.then(() => shrink(upload))
  previous = prepared.then(
    () => {},
    () => {}
  )
  return prepared
}
