import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Asset } from "expo-asset";
import { useFonts } from "expo-font";
import { useEffect, useRef, useState } from "react";

import type { PreviewControl, PreviewStatus } from "@dev/preview/preview-control";

import { DeveloperPanel } from "./developer-panel";

const POLL_INTERVAL_MS = 150;

const ICON_URI = Asset.fromModule(require("@/assets/icons/icon.png") as number).uri;

/** The app in a phone-sized frame, which gives it a window of its own for dialogs and dimensions, and the panel. */
export function Workbench() {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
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
      <div className="bezel">
        <iframe ref={frameRef} title="Fieldfare" src={appUrl} />
      </div>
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
