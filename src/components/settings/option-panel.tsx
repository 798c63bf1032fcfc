import { SegmentedControl } from "../control/segmented-control";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

interface Props<Value> {
  title: string;
  hint?: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting with a few short options. */
export function OptionPanel<Value>({ title, hint, values, getLabel, value, onChange }: Props<Value>) {
  return (
    <Panel title={title}>
      <SegmentedControl
        label={title}
        options={values.map((option) => ({ value: option, label: getLabel(option) }))}
        value={value}
        onChange={onChange}
      />
      {hint !== undefined && (
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      )}
    </Panel>
  );
}
