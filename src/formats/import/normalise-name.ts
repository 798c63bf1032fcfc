import { foldSearchText } from "@/utils/fold-search-text";

/** Makes `Observed At`, `observed_at` and `observedAt` equal. Only Latin letters and digits remain. */
export function normaliseName(name: string): string {
  return foldSearchText(name.slice(0, 100)).replace(/[^a-z\d]/g, "");
}
