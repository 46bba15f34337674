import type { ReactElement, ReactNode } from "react"
import { Image, StyleSheet, View } from "react-native"
import { Scroll } from "./Scroll"
import { Words } from "./Words"

const LOGO = require("@/assets/logo.png")

type WelcomeProps = { title: string; message: string; children: ReactNode }

/** The page of each step on the way in: sign-in, name and join. */
export function Welcome({
  title,
  message,
  children,
}: WelcomeProps): ReactElement {
  return (
    <Scroll contentContainerStyle={styles.page}>
      <Image
        aria-hidden
        source={LOGO}
        // Without it, the page that is rendered at build time would have no logo.
        defaultSource={LOGO}
        style={styles.logo}
      />
      <View style={styles.intro}>
        <Words kind="display" level={1}>
          {title}
        </Words>
        <Words color="muted">{message}</Words>
      </View>
      {children}
    </Scroll>
  )
}

const styles = StyleSheet.create({
  page: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    padding: 24,
    paddingTop: 64,
    gap: 14,
  },
  logo: { width: 64, height: 64 },
  intro: { gap: 8, marginVertical: 8 },
})
