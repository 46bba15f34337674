import { LIMITS } from "@wishlist/contract/plain"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker"

export type PickedPhoto = {
  /** A local address. */
  uri: string
  /** Gives the address of an upright, small copy. Rejects if the device cannot decode the file. */
  shrink(): Promise<string>
}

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
  // Anything but a camera's formats may be transparent, which JPEG would lose.
  const format = /(jpe?g|hei[cf])$/i.test(mimeType || uri)
    ? SaveFormat.JPEG
    : SaveFormat.PNG
  return (
    await (await context.renderAsync()).saveAsync({ format, compress: 0.9 })
  ).uri
}

/** Null if the person cancels. The system's picker asks for the library itself, where it needs to. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: "images" }))
    .assets?.[0]
  return asset ? { uri: asset.uri, shrink: () => shrink(asset) } : null
}
