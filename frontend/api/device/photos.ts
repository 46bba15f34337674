import { LIMITS } from "@wishlist/contract"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker"

async function shrink({
  uri,
  width,
  height,
  mimeType,
}: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > LIMITS.imageSide) {
    context.resize(
      width > height
        ? { width: LIMITS.imageSide }
        : { height: LIMITS.imageSide }
    )
  }
  // JPEG would lose transparency.
  const format = /png|webp|gif/.test(mimeType ?? "")
    ? SaveFormat.PNG
    : SaveFormat.JPEG
  return (
    await (await context.renderAsync()).saveAsync({ format, compress: 0.9 })
  ).uri
}

/**
 * Returns a local address, or null if the person cancels, and throws if the file
 * is no photo. The system's picker asks for the library itself, where it needs to.
 */
export async function pickPhoto(): Promise<string | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: "images" }))
    .assets?.[0]
  if (!asset) return null
  try {
    return await shrink(asset)
  } catch (error) {
    // Most browsers cannot read HEIC, and the server can.
    if (/hei[cf]/.test(asset.mimeType ?? "")) return asset.uri
    throw error
  }
}

export async function readPhoto(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer()
}
