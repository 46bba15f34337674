import { findLinks } from "@wishlist/contract"
import type { ComponentProps, ReactElement } from "react"
import { Platform, StyleSheet, Text, type TextProps } from "react-native"
import { openShopLink } from "@/api/device/shop-links"
import { useColors } from "@/hooks/useColors"
import { Words } from "./Words"

type LinkedWordsProps = ComponentProps<typeof Words> & { children: string }

/** In a browser a real anchor, which a keyboard reaches and a long press copies. */
function opening(url: string): TextProps {
  const anchor = {
    href: url,
    hrefAttrs: { target: "_blank", rel: "noreferrer" },
  }
  return Platform.OS === "web"
    ? (anchor as TextProps)
    : { onPress: () => openShopLink(url) }
}

/** Someone's text, unchanged, in which web addresses can be tapped. */
export function LinkedWords({
  children: text,
  ...words
}: LinkedWordsProps): ReactElement {
  const colors = useColors()
  const links = findLinks(text)
  return (
    <Words {...words}>
      {links.flatMap(({ url, start, end }, index) => [
        text.slice(links[index - 1]?.end, start),
        <Text
          key={start}
          role="link"
          style={[styles.link, { color: colors.accent }]}
          {...opening(url)}
        >
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(links.at(-1)?.end)}
    </Words>
  )
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
})
