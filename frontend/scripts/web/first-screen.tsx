import type { ComponentProps, ReactElement } from "react"
// @ts-expect-error It ships no types.
import { renderToStaticMarkup } from "react-dom/server"
import { useForm } from "react-hook-form"
import { StyleSheet, View } from "react-native"
import { Frame } from "@/app/Frame"
import { EmailForm } from "@/app/sign-in/EmailForm"
import { DARK, LIGHT } from "@/constants/colors"

// Runs in Node, bundled by first-page.ts.

export { greeting } from "@/app/sign-in/EmailForm"
export { FONT_FILES } from "@/constants/fonts"

export type Invite = ComponentProps<typeof EmailForm>["invite"]

function FirstScreen({ invite }: { invite: Invite }): ReactElement {
  const form = useForm({ defaultValues: { email: "" } })
  const editor = { form, submit() {}, isSaving: false, failure: null }
  return (
    <View role="main" style={StyleSheet.absoluteFill}>
      <EmailForm editor={editor} invite={invite} />
    </View>
  )
}

export function render(invite: Invite): Record<"light" | "dark", string> {
  const [light, dark] = [LIGHT, DARK].map((colors) =>
    renderToStaticMarkup(
      <Frame colors={colors}>
        <FirstScreen invite={invite} />
      </Frame>
    )
  )
  return { light, dark }
}

export function styleSheet(): string {
  const web = StyleSheet as unknown as { getSheet(): { textContent: string } }
  return web.getSheet().textContent
}
