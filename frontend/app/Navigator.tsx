import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useEffect, useMemo, useState, type ReactElement } from "react"
import { useTheme } from "react-native-paper"
import { useArrival } from "@/api/auth/arrival"
import type { Credentials } from "@/api/auth/session-store"
import { keepAppShell } from "@/api/device/app-shell"
import { closeSheet } from "@/api/overlays"
import type { AppTheme } from "@/constants/theme"
import { LiveContext, useLiveConnection } from "@/hooks/useLive"
import { ExchangeEditorScreen } from "./exchanges/ExchangeEditorScreen"
import { ExchangeInvitesScreen } from "./exchanges/ExchangeInvitesScreen"
import { ExchangeScreen } from "./exchanges/ExchangeScreen"
import { ExclusionsScreen } from "./exchanges/ExclusionsScreen"
import { JoinScreen } from "./invites/JoinScreen"
import { ItemEditorScreen } from "./items/ItemEditorScreen"
import { ItemScreen } from "./items/ItemScreen"
import { LINKING, stateForPath } from "./linking"
import { ListEditorScreen } from "./lists/ListEditorScreen"
import { ListPeopleScreen } from "./lists/ListPeopleScreen"
import { ListScreen } from "./lists/ListScreen"
import { ReorderScreen } from "./lists/ReorderScreen"
import type { StackRoutes } from "./routes"
import { RenameScreen } from "./settings/RenameScreen"
import { STACKING } from "./stacking"
import { Tabs } from "./Tabs"
import { ChatScreen } from "./threads/ChatScreen"

const Stack = createNativeStackNavigator<StackRoutes>()

function navigationTheme({ dark, tokens }: AppTheme): Theme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: tokens.accent,
      background: tokens.ground,
      card: tokens.surface,
      text: tokens.text,
      border: tokens.divider,
      notification: tokens.danger,
    },
  }
}

type NavigatorProps = { credentials: Credentials }

export function Navigator({ credentials }: NavigatorProps): ReactElement {
  const theme = useTheme<AppTheme>()
  const [initialState] = useState(() =>
    stateForPath(useArrival.getState().path)
  )
  useEffect(keepAppShell, [])

  return (
    <LiveContext value={useLiveConnection(credentials)}>
      <NavigationContainer
        theme={useMemo(() => navigationTheme(theme), [theme])}
        linking={LINKING}
        initialState={initialState}
        // A page's title would stay in the browser's history.
        documentTitle={{ enabled: false }}
        onStateChange={closeSheet}
      >
        <Stack.Navigator {...STACKING}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="List"
            component={ListScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen name="ListEditor" component={ListEditorScreen} />
          <Stack.Screen name="ListPeople" component={ListPeopleScreen} />
          <Stack.Screen name="Reorder" component={ReorderScreen} />
          <Stack.Screen
            name="Chat"
            component={ChatScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen
            name="Item"
            component={ItemScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen
            name="Exchange"
            component={ExchangeScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen
            name="ExchangeEditor"
            component={ExchangeEditorScreen}
          />
          <Stack.Screen
            name="ExchangeInvites"
            component={ExchangeInvitesScreen}
          />
          <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
          <Stack.Screen name="Rename" component={RenameScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </LiveContext>
  )
}
