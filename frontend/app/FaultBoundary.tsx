import { onlineManager } from "@tanstack/react-query"
import { reloadAppAsync } from "expo"
import { Component, type ReactNode } from "react"
import { closeFirstPage } from "@/api/auth/first-page"
import { recoverFromDownload } from "@/api/device/app-shell"
import { logFault } from "@/api/logger"
import { Button } from "@/components/Button"
import { Screen } from "@/components/Screen"
import { Welcome } from "@/components/Welcome"

type FaultBoundaryProps = { children: ReactNode }

/** For a mistake in the app, and on the web for a part of it that fails to download. */
export class FaultBoundary extends Component<
  FaultBoundaryProps,
  { hasFailed: boolean }
> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override componentDidCatch(error: Error): void {
    closeFirstPage()
    if (error.name === "AsyncRequireError") recoverFromDownload()
    else logFault(error)
  }

  private startAgain = (): void => {
    // Offline, a reload could lose the app that is still here.
    if (onlineManager.isOnline()) void reloadAppAsync()
    else this.setState({ hasFailed: false })
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children
    return (
      <Screen>
        <Welcome
          title="Something went wrong"
          message="Your lists are safe. Check your connection and start again."
        >
          <Button label="Start again" onPress={this.startAgain} />
        </Welcome>
      </Screen>
    )
  }
}
