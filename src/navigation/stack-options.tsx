import type { ReactElement } from "react";

import { ErrorBoundary } from "@/components/status/error-boundary";

/** Screens draw their own header, and each has its own error boundary so that the tabs survive a crash in one. */
export const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => <ErrorBoundary>{children}</ErrorBoundary>,
};
