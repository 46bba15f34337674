import { Image } from "expo-image"
import createCode from "qrcode-generator"
import { useMemo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { RADIUS } from "@/constants/layout"

/** Fine enough for print. The picture brings its white margin, which a scanner needs in dark mode too. */
const PIXELS_PER_DOT = 16

type QrCodeProps = { url: string }

export function QrCode({ url }: QrCodeProps): ReactElement {
  const source = useMemo(() => {
    const code = createCode(0, "M")
    code.addData(url)
    code.make()
    return { uri: code.createDataURL(PIXELS_PER_DOT) }
  }, [url])
  return (
    <Image
      source={source}
      accessibilityLabel="QR code of the invite link"
      style={styles.code}
    />
  )
}

const styles = StyleSheet.create({
  code: { width: 240, height: 240, alignSelf: "center", borderRadius: RADIUS },
})
