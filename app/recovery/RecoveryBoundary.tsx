import { Component, type ReactNode } from "react";

import { RecoveryScreen } from "./RecoveryScreen";

type State = { failed: boolean };

/** Sits below the store, so that a screen which throws takes no state down with it. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ failed: false })} />;
  }
}
