import type { FileStore } from "@/data/services/file-store";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";
import { formatByteSize } from "@/utils/format/measurements";

/** Stays free after an export or import, so that a running recording can still store its fixes. */
export const RECORDING_RESERVE_BYTES = 50_000_000;

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RECORDING_RESERVE_BYTES - (await fileStore.getFreeBytes());
  if (missingBytes > 0)
    throw new UserFacingError(i18n.t("common.notEnoughStorage", { size: formatByteSize(missingBytes) }));
}
