import { useState, type ChangeEvent } from "react";

import { DEMO_CENTER } from "@dev/demo/demo-center";
import type { PreviewControl } from "@dev/preview/preview-control";

interface Props {
  control: PreviewControl;
  replayProgress: number | null;
}

export function MovementActions({ control, replayProgress }: Props) {
  const [message, setMessage] = useState("To record a GPX file, start a trail and then replay the file.");
  const isBusy = replayProgress !== null;

  async function replayFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) return;
    try {
      await control.replayGpx(await file.text());
      setMessage(`Replayed ${file.name}.`);
    } catch (error) {
      setMessage(`Could not replay ${file.name}. ${String(error)}`);
    }
    // Lets the same file be chosen again.
    target.value = "";
  }

  return (
    <>
      <fieldset className="actions" disabled={isBusy}>
        <button type="button" onClick={() => control.walk(100, 0)}>
          100 m north
        </button>
        <button type="button" onClick={() => control.walk(100, 90)}>
          100 m east
        </button>
        <button type="button" onClick={() => control.moveTo(DEMO_CENTER)}>
          Back to start
        </button>
        <label>
          Replay GPX…
          <input type="file" accept=".gpx" onChange={replayFile} />
        </label>
      </fieldset>
      {isBusy ? <progress value={replayProgress} /> : <p role="status">{message}</p>}
    </>
  );
}
