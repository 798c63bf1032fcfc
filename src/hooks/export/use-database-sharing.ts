import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { shareDatabaseFiles, type DatabaseRescueServices } from "@/services/export/share-database-files";
import { logError } from "@/utils/log-error";

/** Shares the raw database files. Unlike `useStorageMutation`, it needs no open database. */
export function useDatabaseSharing(services: DatabaseRescueServices) {
  const isRunningRef = useRef(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => shareDatabaseFiles(services),
    onError: (error) => logError("Sharing of the database files", error),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function share() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate();
  }

  return { share, isPending, hasFailed: isError };
}
