import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useComposer, type ThreadId } from "@/hooks/useThread"
import { BottomBar } from "./BottomBar"
import { IconButton } from "./IconButton"
import { Problem } from "./Problem"
import { TextField } from "./TextField"

type ComposerProps = { thread: ThreadId; label: string }

export function Composer({ thread, label }: ComposerProps): ReactElement {
  const editor = useComposer(thread)
  return (
    <BottomBar>
      <Problem message={editor.failure} />
      <View style={styles.line}>
        <View style={styles.text}>
          <TextField
            isBare
            multiline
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
