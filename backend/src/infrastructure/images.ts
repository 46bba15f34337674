import { LIMITS } from "@wishlist/contract"
import sharp, { type Metadata, type Sharp } from "sharp"
import type { StoredImage } from "../application/ports"
import { Refusal } from "../domain/refusal"
import { decodeHeic } from "./heic"

const THUMBNAIL_SIDE = 144
/** A phone's panorama fits. Memory grows with the width, however few the rows. */
const LONGEST_SIDE = 20_000
const DECODED_BYTES = 400e6

// Photos only: the other loaders, such as SVG's, are never handed an upload.
sharp.block({ operation: ["VipsForeignLoad"] })
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Heif", "Nsgif"].map(
    (format) => `VipsForeignLoad${format}Buffer`
  ),
})
sharp.cache(false)
// Each further thread holds rows of its own.
sharp.concurrency(1)

/** Most files are shrunk a few rows at a time. These kinds are decoded whole, at a measured cost. */
function mostPixels({ compression, isProgressive, depth }: Metadata): number {
  const isDeep = depth !== "uchar"
  if (compression === "av1") return DECODED_BYTES / (isDeep ? 32 : 20)
  return isDeep && isProgressive ? DECODED_BYTES / 10 : LIMITS.imagePixels
}

function refuseTooLarge(metadata: Metadata): void {
  const { width, height } = metadata
  const most = mostPixels(metadata)
  const excess =
    width * height > most
      ? `has more than ${most / 1e6} megapixels`
      : Math.max(width, height) > LONGEST_SIDE &&
        `is more than ${LONGEST_SIDE} pixels long`
  if (excess)
    throw new Refusal(
      "too_large",
      `That photo ${excess}. Choose a smaller one.`
    )
}

async function open(upload: Buffer): Promise<Sharp> {
  const image = sharp(upload, {
    autoOrient: true,
    limitInputPixels: false,
    failOn: "error",
  })
  const metadata = await image.metadata()
  refuseTooLarge(metadata)
  if (metadata.compression !== "hevc") return image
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
