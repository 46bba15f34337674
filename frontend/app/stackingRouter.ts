import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from "@react-navigation/native"
import type { StackRoutes } from "./routes"

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<StackRoutes>,
  Action
>

/**
 * Going to a screen that is open further down, as a notification or a link may, goes
 * back to it. The stock router moves it to the top, which freezes a native stack.
 */
export function stackingRouter<Action extends NavigationAction>(
  stock: StackRouter<Action>
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name = "" } = (action.payload ?? {}) as { name?: string }
      const mayReorder =
        action.type === "NAVIGATE" && options.routeGetIdList[name]
      return stock.getStateForAction(
        state,
        mayReorder
          ? { ...action, payload: { ...action.payload, pop: true } }
          : action,
        options
      )
    },
  }
}
