import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { signOut } from "@/api/auth/sign-out"
import { Block } from "@/components/Block"
import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Scroll } from "@/components/Scroll"
import { SectionTitle } from "@/components/SectionTitle"
import { useColors } from "@/hooks/useColors"
import { useProfile } from "@/hooks/useProfile"
import { useDeleteAccount, useSwitches } from "@/hooks/useSettings"
import { SwitchRow } from "./SwitchRow"

const SWITCHES = [
  [
    "gifts",
    "Gifts",
    "New lists and wishes, changes to what I reserved, and a reminder",
  ],
  ["conversations", "Comments and chat", "One entry for each conversation"],
  ["exchanges", "Gift exchanges", "Draws, changes and nudges"],
  ["mail", "E-mail", "At most one a day, when something stays unread"],
] as const

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation()
  const colors = useColors()
  const query = useProfile()
  const { unsaved, flip } = useSwitches()
  const deleteAccount = useDeleteAccount()

  return (
    <Screen isTab title="Settings" fetchedAt={query.dataUpdatedAt}>
      <Loaded query={query}>
        {({ displayName, email, notifications }) => (
          <Scroll>
            <SectionTitle title="Account" />
            <Row
              title="Display name"
              detail={displayName}
              accessory={<Icon name="pencil-outline" color={colors.muted} />}
              onPress={() => navigation.navigate("Rename", { displayName })}
            />
            <Row title="Signed in as" detail={email} />
            <SectionTitle title="Notifications" />
            {SWITCHES.map(([name, title, detail]) => (
              <SwitchRow
                key={name}
                title={title}
                detail={detail}
                isOn={unsaved[name] ?? notifications[name]}
                onChange={(isOn) => flip({ [name]: isOn })}
              />
            ))}
            <Block>
              <Button
                label="Sign out"
                icon="logout"
                look="neutral"
                onPress={signOut}
              />
              <Button
                label="Delete account"
                look="danger"
                onPress={deleteAccount}
              />
            </Block>
          </Scroll>
        )}
      </Loaded>
    </Screen>
  )
}
