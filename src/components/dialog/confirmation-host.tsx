import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { confirmationAtom } from "@/atoms/confirmation-atom";

import { Button } from "../control/button";
import { Text } from "../display/text";
import { Sheet, sheetStyles } from "./sheet";

/** Shows the question that `useConfirm` asked. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive, resolve } = confirmation;
  function submitAnswer(isConfirmed: boolean) {
    setConfirmation(null);
    resolve(isConfirmed);
  }

  return (
    <Sheet
      // A question that follows another needs a double-tap guard of its own.
      key={title}
      title={title}
      onDismiss={() => submitAnswer(false)}
      actions={
        <>
          <Button variant="tonal" label={cancelLabel} onPress={() => submitAnswer(false)} style={sheetStyles.action} />
          <Button
            variant={isDestructive ? "destructive" : "filled"}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
            style={sheetStyles.action}
          />
        </>
      }
    >
      <Text variant="bodyLarge" tone="muted">
        {message}
      </Text>
    </Sheet>
  );
}
