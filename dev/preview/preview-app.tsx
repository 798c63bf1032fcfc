import { useEffect, useState } from "react";

import { AppRoot } from "@/app-root";
import type { AppServices } from "@/data/services/app-services";

interface Props {
  servicesPromise: Promise<AppServices>;
}

export function PreviewApp({ servicesPromise }: Props) {
  const [services, setServices] = useState<AppServices | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    servicesPromise.then(setServices, (error: unknown) => {
      console.error(error);
      setErrorMessage(`The preview could not start. It runs in one browser tab at a time. ${String(error)}`);
    });
  }, [servicesPromise]);

  if (services) return <AppRoot services={services} />;
  return <p className="start-message">{errorMessage ?? "Starting…"}</p>;
}
