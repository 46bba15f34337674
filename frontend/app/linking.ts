import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from "@react-navigation/native"
import { addEventListener } from "expo-linking"
import { pathOfLink } from "@/api/auth/arrival"
import type { StackRoutes } from "./routes"

const CONFIG: LinkingOptions<StackRoutes>["config"] = {
  initialRouteName: "Tabs",
  screens: {
    Tabs: {
      screens: {
        Lists: "",
        ToBuy: "my/to-buy",
        Exchanges: "my/exchanges",
        Inbox: "my/inbox",
        Settings: "my/settings",
      },
    },
    List: "list/:id",
    Item: "item/:id",
    Group: "group/:id",
    Exchange: "exchange/:id",
    Join: "join/:code?",
  },
}

export function stateForPath(path: string): InitialState {
  const routes = getStateFromPath(path, CONFIG)?.routes ?? [{ name: "Tabs" }]
  // A route that remembers its path would put it back in the address bar.
  return { routes: routes.map((route) => ({ ...route, path: undefined })) }
}

/**
 * A browser's history outlives a sign-out. So the address names only a list, group or
 * exchange opened from its tab, whose members know each other anyway: never an
 * item, and never the list that a secret giver reached through their exchange.
 */
function discreetPath(state: Parameters<typeof getPathFromState>[0]): string {
  const [tabs, first] = state.routes
  const isPublic = first && ["List", "Group", "Exchange"].includes(first.name)
  return getPathFromState(
    { routes: [isPublic ? first : tabs!] } as typeof state,
    CONFIG
  )
}

export const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: [""],
  config: CONFIG,
  getPathFromState: discreetPath,
  // The first link has been read already, before sign-in.
  getInitialURL: () => null,
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) =>
      listener(pathOfLink(url))
    )
    return () => subscription.remove()
  },
}
