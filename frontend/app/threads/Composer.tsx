import type { ListDetail, Message } from "@wishlist/contract"
import { SECRET_GIVER } from "@wishlist/contract/plain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Platform, StyleSheet, View } from "react-native"
import { BottomBar } from "@/components/BottomBar"
import { IconButton } from "@/components/IconButton"
import { Problem } from "@/components/Problem"
import { TextField } from "@/components/TextField"
import { Words } from "@/components/Words"
import { useComposer } from "@/hooks/useComposer"
import { useProfile } from "@/hooks/useProfile"
import type { ThreadId } from "@/hooks/useThread"

type ComposerProps = {
  list: ListDetail
  thread: ThreadId
  messages: Message[]
  label: string
}

/** On a list that is part of a draw, a message and a reservation may carry different names. */
function Signature({ list }: { list: ListDetail }): ReactElement | null {
  const myName = useProfile().data?.displayName
  if (list.role === "owner" || !list.isLinked) return null
  return list.isOnRoster ? (
    <Words kind="detail">You write as {myName ?? "yourself"}.</Words>
  ) : (
    <Words kind="detail" color="amber">
      You write as “{SECRET_GIVER}”. Others may work out who you are from what
      you say.
    </Words>
  )
}

export function Composer({
  list,
  thread,
  messages,
  label,
}: ComposerProps): ReactElement {
  const editor = useComposer(thread, messages)
  // A phone's field grows with its text by itself, and a browser's does not.
  const typed = useWatch({ control: editor.form.control, name: "body" })
  const lines = typed
    .split("\n")
    .reduce((sum, line) => sum + Math.ceil((line.length + 1) / 34), 0)
  return (
    <BottomBar>
      <Signature list={list} />
      <Problem message={editor.failure} />
      <View style={styles.line}>
        <View style={styles.text}>
          <TextField
            isBare
            multiline
            numberOfLines={Platform.OS === "web" ? lines : undefined}
            editor={editor}
            name="body"
            label={label}
            placeholder={label}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          color="accent"
          isDisabled={editor.isSaving}
          onPress={editor.submit}
        />
      </View>
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginRight: -10,
  },
  text: { flex: 1 },
})
