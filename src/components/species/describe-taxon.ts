import { i18n } from "@/i18n";

/** `Gray Wolf · TSN 180596`, without the parts that are null. */
export function describeTaxon(commonName: string | null, tsn: string | null): string {
  return [commonName, tsn && i18n.t("species.tsn", { tsn })].filter(Boolean).join(" · ");
}
