import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native"
import {
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from "react"
import { useArrival } from "@/api/auth/arrival"
import { closeSheet } from "@/api/overlays"
import { DARK, type Colors } from "@/constants/colors"
import { useColors } from "@/hooks/useColors"
import { later } from "./later"
import { LINKING, stateForPath } from "./linking"
import { ListScreen } from "./lists/ListScreen"
import { ReorderScreen } from "./lists/ReorderScreen"
import { Stack } from "./navigators"
import type { ScreenFor, StackRoutes } from "./routes"
import { stackingRouter } from "./stackingRouter"
import { Tabs } from "./Tabs"

const SCREENS = {
  Tabs,
  List: ListScreen,
  Reorder: ReorderScreen,
  ListEditor: later("ListEditorScreen"),
  ListPeople: later("ListPeopleScreen"),
  Paste: later("PasteScreen"),
  AddHolder: later("AddHolderScreen"),
  NextOccasion: later("NextOccasionScreen"),
  Group: later("GroupScreen"),
  GroupEditor: later("GroupEditorScreen"),
  GroupInvites: later("GroupInvitesScreen"),
  Chat: later("ChatScreen"),
  Item: later("ItemScreen"),
  ItemEditor: later("ItemEditorScreen"),
  Join: later("JoinScreen"),
  Exchange: later("ExchangeScreen"),
  ExchangeEditor: later("ExchangeEditorScreen"),
  ExchangeInvites: later("ExchangeInvitesScreen"),
  Exclusions: later("ExclusionsScreen"),
  Rename: later("RenameScreen"),
} satisfies { [Name in keyof StackRoutes]: ComponentType<ScreenFor<Name>> }

/** A screen about another list, item or exchange is another screen. */
function idOf({ params }: { params?: object }): string | undefined {
  return params && "id" in params ? String(params.id) : undefined
}

function navigationTheme(colors: Colors): Theme {
  return {
    ...(colors === DARK ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.ground,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  }
}

export function Navigator(): ReactElement {
  const colors = useColors()
  const [initialState] = useState(() =>
    stateForPath(useArrival.getState().path)
  )
  const navigation = useNavigationContainerRef()
  const shown = useRef<string>(undefined)

  // The state also changes when a covered screen is first drawn.
  function closeSheetOfLastScreen(): void {
    const key = navigation.getCurrentRoute()?.key
    if (key !== shown.current) closeSheet()
    shown.current = key
  }

  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(colors), [colors])}
      linking={LINKING}
      initialState={initialState}
      // A page's title would stay in the browser's history.
      documentTitle={{ enabled: false }}
      ref={navigation}
      onReady={() => (shown.current = navigation.getCurrentRoute()?.key)}
      onStateChange={closeSheetOfLastScreen}
    >
      <Stack.Navigator
        UNSTABLE_router={stackingRouter}
        // Each screen draws its own header.
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={screen as ComponentType}
            getId={idOf}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
