import { Component, type ReactNode } from "react"
import { reloadAppAsync } from "expo"
import { Button } from "@/components/Button"
import { Screen } from "@/components/Screen"
import { Welcome } from "@/components/Welcome"

type FaultBoundaryProps = { children: ReactNode }

/** Above all for the web, where part of the app can fail to download. */
export class FaultBoundary extends Component<
  FaultBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <Screen>
        <Welcome
          title="Something went wrong"
          message="Your lists are safe. Check your connection and start again."
        >
          <Button label="Start again" onPress={reloadAppAsync} />
        </Welcome>
      </Screen>
    )
  }
}
