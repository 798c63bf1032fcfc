import { Touchable } from "../control/touchable";
import { Text } from "../display/text";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./field-frame";

interface Props extends FieldFrameProps {
  label: string;
  valueText: string;
  isEmpty?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({ label, valueText, isEmpty, onPress, ...frameProps }: Props) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable role="button" aria-label={`${label}: ${valueText}`} onPress={onPress} style={fieldStyles.content}>
        <Text tone="muted" style={fieldStyles.label}>
          {label}
        </Text>
        <Text variant="bodyLarge" tone={isEmpty ? "muted" : "default"}>
          {valueText}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}
