import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../control/button";
import { ErrorBoundary } from "./error-boundary";

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!navigation.canGoBack()) return null;
  return <Button variant="text" label={t("common.back")} onPress={() => navigation.goBack()} />;
}

/** Offers Back too: the error replaces the screen's header, and a form has no tab bar and no back gesture. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary exitButton={<BackButton />}>{children}</ErrorBoundary>;
}
