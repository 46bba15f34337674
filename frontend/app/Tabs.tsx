import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { Icon } from "@/components/Icon"
import type { IconName } from "@/constants/icons"
import { useInbox, usePushHandling } from "@/hooks/useInbox"
import { ExchangesScreen } from "./exchanges/ExchangesScreen"
import { InboxScreen } from "./inbox/InboxScreen"
import { ListsScreen } from "./lists/ListsScreen"
import { Tab } from "./navigators"
import { SettingsScreen } from "./settings/SettingsScreen"
import { TabBar } from "./TabBar"
import { ToBuyScreen } from "./to-buy/ToBuyScreen"

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => (
      <Icon name={icon} color={color} size={size} />
    ),
  }
}

export function Tabs(): ReactElement {
  usePushHandling()
  const unread = useInbox().data?.filter((entry) => !entry.isRead).length
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Lists"
        component={ListsScreen}
        options={tab("Lists", "gift-outline")}
      />
      <Tab.Screen
        name="ToBuy"
        component={ToBuyScreen}
        options={tab("To buy", "basket-outline")}
      />
      <Tab.Screen
        name="Exchanges"
        component={ExchangesScreen}
        options={tab("Exchanges", "account-switch-outline")}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ ...tab("Inbox", "bell-outline"), tabBarBadge: unread }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab("Settings", "cog-outline")}
      />
    </Tab.Navigator>
  )
}
