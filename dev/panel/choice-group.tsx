import { getValueLabel } from "./option-labels";

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({ label, values, selectedValue, onSelect }: Props<Value>) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span className="label">{label}</span>
      <div className="choices">
        {values.map((value) => (
          <button key={value} type="button" aria-pressed={value === selectedValue} onClick={() => onSelect(value)}>
            {getValueLabel(value)}
          </button>
        ))}
      </div>
    </div>
  );
}
