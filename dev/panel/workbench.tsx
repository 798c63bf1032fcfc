import { Asset } from "expo-asset";
import { useEffect, useRef, useState } from "react";

import type { PreviewControl, PreviewStatus } from "@dev/preview/preview-control";

import { DeveloperPanel } from "./developer-panel";

const POLL_INTERVAL_MS = 150;

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves image assets through require
const ICON_URI = Asset.fromModule(require("@/assets/icons/icon.png") as number).uri;

/** The app in a phone-sized frame, which gives it a window of its own for dialogs and dimensions, and the panel. */
export function Workbench() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [appUrl] = useState(location.href);
  const [phone, setPhone] = useState<{ control: PreviewControl; status: PreviewStatus } | null>(null);

  // Polling also finds the new control after the frame has reloaded.
  useEffect(() => {
    const timer = setInterval(() => {
      const control = frameRef.current?.contentWindow?.previewControl;
      setPhone(control ? { control, status: control.getStatus() } : null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Fieldfare" src={appUrl} />
      <aside aria-label="Developer panel">
        <header>
          <img src={ICON_URI} alt="" />
          <div>
            <h1>Fieldfare preview</h1>
            <p>The real app and database on a simulated phone.</p>
          </div>
        </header>
        {phone && <DeveloperPanel {...phone} onRelaunch={() => frameRef.current?.contentWindow?.location.reload()} />}
      </aside>
    </main>
  );
}
