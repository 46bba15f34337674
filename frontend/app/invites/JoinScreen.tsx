import { useState, type ReactElement } from "react"
import { Block } from "@/components/Block"
import { Scroll } from "@/components/Scroll"
import { StackScreen } from "@/components/StackScreen"
import { SubmitButton } from "@/components/SubmitButton"
import { TextField } from "@/components/TextField"
import { useCodeEntry } from "@/hooks/useCodeEntry"
import type { ScreenFor } from "../routes"
import { Invitation } from "./Invitation"

const SCREENS = { list: "List", group: "Group", exchange: "Exchange" } as const

export function JoinScreen({
  route,
  navigation,
}: ScreenFor<"Join">): ReactElement {
  const [typedCode, setTypedCode] = useState<string>()
  const editor = useCodeEntry(setTypedCode)
  const code = route.params?.code ?? typedCode

  return (
    <StackScreen title="Join">
      {code ? (
        <Invitation
          key={code}
          code={code}
          onJoined={({ targetType, targetId }) =>
            navigation.replace(SCREENS[targetType], {
              id: targetId,
            })
          }
          onDeclined={navigation.goBack}
        />
      ) : (
        <Scroll>
          <Block>
            <TextField
              autoFocus
              editor={editor}
              name="code"
              label="Invite code"
              hint="You can also paste the link, or the whole message."
              placeholder="ABCD-EFGH"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <SubmitButton editor={editor} label="Continue" />
          </Block>
        </Scroll>
      )}
    </StackScreen>
  )
}
