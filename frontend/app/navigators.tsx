import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { StackRoutes, TabRoutes } from "./routes"

export const Stack = createNativeStackNavigator<StackRoutes>()
export const Tab = createBottomTabNavigator<TabRoutes>()
