import { Component, type ReactNode } from "react";

import { i18n } from "@/i18n";
import { logError } from "@/utils/log-error";

import { Button } from "../control/button";
import { EmptyState } from "./empty-state";

interface Props {
  /** A button that leaves the screen, since an error can recur on every retry. */
  exitButton?: ReactNode;
  children: ReactNode;
}

/** Keeps the process, and so a running recording, alive when a screen throws while rendering. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    logError("Rendering", error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        tone="error"
        icon="alert"
        title={i18n.t("common.crash.title")}
        message={i18n.t("common.crash.message")}
      >
        <Button label={i18n.t("common.retry")} onPress={() => this.setState({ hasError: false })} />
        {this.props.exitButton}
      </EmptyState>
    );
  }
}
