import { Component, type ReactNode } from "react"

import { Button } from "@/components/ui/button"

import { MessageScreen } from "./message-screen"

interface State {
  hasError: boolean
}

/** Remounts the app after a rendering error. Drafts and the outbox are read again from storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false }

  static getDerivedStateFromError(): State {
    return { hasError: true }
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return (
      <MessageScreen title="Something went wrong" message="Nothing you saved has been lost.">
        <Button label="Back to Corbel" onPress={() => this.setState({ hasError: false })} />
      </MessageScreen>
    )
  }
}
