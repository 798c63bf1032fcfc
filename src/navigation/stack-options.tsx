import type { ReactElement } from "react";

import { ScreenErrorBoundary } from "@/components/status/screen-error-boundary";

/** Screens draw their own header, and each has its own error boundary so that the tabs survive a crash in one. */
export const NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>,
};
