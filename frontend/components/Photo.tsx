import { Image } from "expo-image"
import type { ReactElement } from "react"
import { RADIUS } from "@/constants/layout"
import { useColors } from "@/hooks/useColors"
import { useImageSource } from "@/hooks/useImageSource"

type PhotoProps = {
  uri: string
  size: "row" | "preview" | "full"
  /** Left out where the title beside it says the same. */
  label?: string
}

export function Photo({ uri, size, label = "" }: PhotoProps): ReactElement {
  const colors = useColors()
  return (
    <Image
      source={useImageSource(uri)}
      accessibilityLabel={label}
      contentFit={size === "full" ? "contain" : "cover"}
      style={[PHOTO_SIZES[size], { backgroundColor: colors.neutralSoft }]}
    />
  )
}

export const PHOTO_SIZES = {
  row: { width: 44, height: 44, borderRadius: 8 },
  preview: { width: 88, height: 88, borderRadius: RADIUS },
  full: { width: "100%", height: 260 },
} as const
