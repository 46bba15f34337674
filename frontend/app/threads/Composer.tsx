import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { Platform, StyleSheet, View } from "react-native"
import { BottomBar } from "@/components/BottomBar"
import { IconButton } from "@/components/IconButton"
import { Problem } from "@/components/Problem"
import { TextField } from "@/components/TextField"
import { useComposer, type ThreadId } from "@/hooks/useThread"

type ComposerProps = { thread: ThreadId; label: string }

export function Composer({ thread, label }: ComposerProps): ReactElement {
  const editor = useComposer(thread)
  // A phone's field grows with its text by itself, and a browser's does not.
  const typed = useWatch({ control: editor.form.control, name: "body" })
  const lines = typed
    .split("\n")
    .reduce((sum, line) => sum + Math.ceil((line.length + 1) / 34), 0)
  return (
    <BottomBar>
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
