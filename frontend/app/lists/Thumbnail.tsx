import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Icon } from "@/components/Icon"
import { Photo, PHOTO_SIZES } from "@/components/Photo"
import { useColors } from "@/hooks/useColors"

type ThumbnailProps = { uri: string | null }

/** On a list with photos, a wish without one gets a blank tile, so that titles line up. */
export function Thumbnail({ uri }: ThumbnailProps): ReactElement {
  const colors = useColors()
  if (uri) return <Photo uri={uri} size="row" />
  return (
    <View style={[styles.blank, { backgroundColor: colors.neutralSoft }]}>
      <Icon name="gift-outline" size={20} color={colors.outline} />
    </View>
  )
}

const styles = StyleSheet.create({
  blank: { ...PHOTO_SIZES.row, alignItems: "center", justifyContent: "center" },
})
