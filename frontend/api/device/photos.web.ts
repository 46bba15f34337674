import { LIMITS } from "@wishlist/contract/plain"
import type { PickedPhoto } from "./photos"

// Expo's picker refuses a file that has no type, as a HEIC has on Windows. Its manipulator
// draws the photo at full size, and iOS gives no canvas of more than 16.7 megapixels.

function isOpaque({ data }: ImageData): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4)
    if (data[alpha] !== 255) return false
  return true
}

async function shrink(file: File): Promise<string> {
  // Decodes off the page's thread, and turns the photo upright.
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(
    LIMITS.imageSide / Math.max(bitmap.width, bitmap.height),
    1
  )
  const width = Math.max(Math.round(bitmap.width * scale), 1)
  const height = Math.max(Math.round(bitmap.height * scale), 1)
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  })
  const context = canvas.getContext("2d")!
  context.imageSmoothingQuality = "high"
  context.drawImage(bitmap, 0, 0, width, height)
  bitmap.close()

  const pixels = context.getImageData(0, 0, width, height)
  // A browser that is short of memory draws nothing, and reports no error.
  if (pixels.data.every((value) => value === 0))
    throw new Error("Nothing was drawn")
  const type = isOpaque(pixels) ? "image/jpeg" : "image/png"
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, type, 0.9)
  )
  return URL.createObjectURL(blob!)
}

export function pickPhoto(): Promise<PickedPhoto | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*,.heic,.heif",
    hidden: true,
  })
  // Safari reports no choice from an input that is not in the page.
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0]
      input.remove()
      resolve(
        file
          ? { uri: URL.createObjectURL(file), shrink: () => shrink(file) }
          : null
      )
    }
    input.click()
  })
}
