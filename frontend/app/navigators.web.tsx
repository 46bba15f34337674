import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from "@react-navigation/native"
import {
  useDeferredValue,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from "react"
import type * as Stock from "./navigators"

// The stock navigators' routers, without their views. Those bring headers and
// animations that no screen here uses, and a long list loses its place under them.

const PILE: CSSProperties = { position: "relative", flex: 1, minHeight: 0 }
const ON_TOP: CSSProperties = {
  position: "absolute",
  inset: 0,
  display: "flex",
  flexDirection: "column",
}
const COVERED: CSSProperties = { ...ON_TOP, visibility: "hidden" }

type LayerProps = { isOnTop: boolean; children: ReactNode }

/** Hidden while it is covered, but still laid out. */
function Layer({ isOnTop, children }: LayerProps): ReactElement {
  // A link opens a list over its tab, which can wait until the list is painted.
  const isDrawn = useDeferredValue(true, isOnTop)
  return (
    <div inert={!isOnTop} style={isOnTop ? ON_TOP : COVERED}>
      {isDrawn && children}
    </div>
  )
}

function pile(
  { routes, index }: NavigationState,
  draw: (key: string) => ReactNode
): ReactElement {
  return (
    <div style={PILE}>
      {routes.map(({ key }, at) => (
        <Layer key={key} isOnTop={at === index}>
          {draw(key)}
        </Layer>
      ))}
    </div>
  )
}

type Options = Parameters<typeof useNavigationBuilder>[1]

function LayeredStack(options: Options): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(
    StackRouter,
    options
  )
  return render(pile(state, (key) => descriptors[key]!.render()))
}

function LayeredTabs({
  tabBar,
  ...options
}: Options & { tabBar(props: object): ReactNode }): ReactElement {
  const { render, ...tabs } = useNavigationBuilder(TabRouter, options)
  const { state, descriptors } = tabs
  const current = state.routes[state.index]!.key
  const [opened, setOpened] = useState([current])
  if (!opened.includes(current)) setOpened([...opened, current])
  return render(
    <>
      {pile(state, (key) => opened.includes(key) && descriptors[key]!.render())}
      {tabBar(tabs)}
    </>
  )
}

export const Stack: typeof Stock.Stack = createNavigatorFactory(LayeredStack)()
export const Tab: typeof Stock.Tab = createNavigatorFactory(LayeredTabs)()
