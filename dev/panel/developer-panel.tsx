import type { PreviewControl, PreviewStatus } from "@dev/preview/preview-control";
import { DATASET_NAMES, OPTION_VALUES, type OptionName } from "@dev/preview/preview-options";

import { ChoiceGroup } from "./choice-group";
import { MovementActions } from "./movement-actions";
import { OPTION_LABELS } from "./option-labels";

interface Props {
  control: PreviewControl;
  status: PreviewStatus;
  onRelaunch: () => void;
}

export function DeveloperPanel({ control, status, onRelaunch }: Props) {
  const { position, now, isBackgroundRunning } = status;

  function renderOption(name: OptionName) {
    return (
      <ChoiceGroup<string>
        key={name}
        label={OPTION_LABELS[name]}
        values={OPTION_VALUES[name]}
        selectedValue={status.options[name]}
        onSelect={(value) => control.setOptions({ [name]: value })}
      />
    );
  }

  return (
    <>
      <section>
        <h2>
          GPS
          <span>
            {position.lat.toFixed(5)}, {position.lon.toFixed(5)} · {new Date(now).toLocaleTimeString()}
            {isBackgroundRunning && " · task running"}
          </span>
        </h2>
        {(["movement", "speed", "signal"] as const).map(renderOption)}
        <MovementActions control={control} replayProgress={status.replayProgress} />
      </section>
      <section>
        <h2>Data</h2>
        <ChoiceGroup
          label="Erase and load"
          values={DATASET_NAMES}
          selectedValue={status.dataset}
          onSelect={(dataset) => control.resetData(dataset)}
        />
        <div className="actions">
          <button type="button" onClick={onRelaunch}>
            Kill and relaunch the app
          </button>
        </div>
      </section>
      <section>
        <h2>Permissions</h2>
        {(["location", "backgroundLocation", "camera", "gallery", "microphone"] as const).map(renderOption)}
      </section>
      <section>
        <h2>Faults</h2>
        {(["network", "species", "storage", "database"] as const).map(renderOption)}
      </section>
    </>
  );
}
