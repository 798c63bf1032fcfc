import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "@/constants/query-keys";

import { useRuntime } from "../use-runtime";

/** Resolves a stored path against the current document directory, and checks on each mount that the file exists. */
export function useMediaFile(path: string): { uri: string; isMissing: boolean } {
  const { fileStore } = useRuntime();
  const { data } = useQuery({
    queryKey: queryKeys.device.view("fileInfo", { path }),
    queryFn: () => fileStore.getInfo(path),
    staleTime: 0,
    gcTime: 0,
  });
  return { uri: fileStore.getUri(path), isMissing: data === null };
}
