import { Component, type ReactNode } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";

/** Confines a render error to its screen. Unmounted fields save their text as usual. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </Screen>
    );
  }
}
