import { MAX_EXPEDITION_NAME_LENGTH, type Expedition } from "@/data/entities/expedition";
import { MAX_NOTES_LENGTH } from "@/data/entities/fields";
import type { Clock } from "@/data/services/clock";
import type { ImportPlan, PlannedMedia } from "@/formats/import/import-plan";
import type { FilePlan } from "@/formats/import/plan-file";
import { mapInSlices, type ProgressCheckpoint } from "@/formats/import/progress-checkpoint";
import { truncateText } from "@/formats/import/truncate-text";
import { i18n } from "@/i18n";
import { createId } from "@/utils/create-id";
import { getLocalDay, MINUTE_MS } from "@/utils/local-time";

import { MEDIA_BYTES_PER_WORK_UNIT } from "./import-progress";
import { OverlaySampler } from "./overlay-sampler";
import type { ImportPreview } from "./prepared-import";

// Generous figures for a row with its indexes and journal. Notes are stored twice, once folded for search.
const BYTES_PER_RECORD = 1000;
const BYTES_PER_POINT = 200;
const BYTES_PER_NOTES_CHARACTER = 6;

const FILE_EXTENSION_PATTERN = /(?:\.(?:gpx|kml|kmz|xml|geojson|json|csv|tsv|txt|zip))+$/i;

function countPlannedPoints({ trails }: ImportPlan): number {
  return trails.reduce((sum, { segments }) => segments.reduce((count, { points }) => count + points.length, sum), 0);
}

function getExpeditionName(documentName: string, fileName: string): string {
  const names = [documentName, fileName].map((name) =>
    name
      .replace(FILE_EXTENSION_PATTERN, "")
      .replace(/[\s\0]+/g, " ")
      .trim(),
  );
  // "doc.kml" is the standard name of the document in a KMZ.
  const name = names.find((candidate) => candidate !== "" && candidate !== "doc");
  return truncateText(name ?? i18n.t("importing.defaultExpeditionName"), MAX_EXPEDITION_NAME_LENGTH);
}

/** Sums up a plan one record at a time. */
class PlanTotals {
  mediaCount = 0;
  mediaBytes = 0;
  databaseBytes = 0;
  private firstLocalTime = Infinity;
  private lastLocalTime = -Infinity;

  constructor(private readonly importedAt: number) {}

  addRecord({ notes, media = [] }: { notes: string; media?: readonly PlannedMedia[] }): void {
    this.mediaCount += media.length;
    this.databaseBytes += BYTES_PER_RECORD + notes.length * BYTES_PER_NOTES_CHARACTER;
    for (const { entry } of media) this.mediaBytes += entry.byteSize;
  }

  addTime(instant: number, utcOffsetMin: number): void {
    // The record has no time of its own.
    if (instant === this.importedAt) return;
    this.firstLocalTime = Math.min(this.firstLocalTime, instant + utcOffsetMin * MINUTE_MS);
    this.lastLocalTime = Math.max(this.lastLocalTime, instant + utcOffsetMin * MINUTE_MS);
  }

  getDates(clock: Clock): Pick<Expedition, "startDate" | "endDate"> {
    return this.firstLocalTime === Infinity
      ? { startDate: getLocalDay(this.importedAt, clock.getUtcOffsetMin(this.importedAt)), endDate: null }
      : { startDate: getLocalDay(this.firstLocalTime, 0), endDate: getLocalDay(this.lastLocalTime, 0) };
  }
}

export async function previewPlan(
  plan: FilePlan,
  fileName: string,
  clock: Clock,
  checkpoint: ProgressCheckpoint,
): Promise<ImportPreview> {
  const { logs, zones, trails, issues, importedAt } = plan;
  const pointCount = countPlannedPoints(plan);
  const sampler = new OverlaySampler({ log: logs.length, zone: zones.length, trackPoint: pointCount });
  const totals = new PlanTotals(importedAt);
  await mapInSlices(logs, checkpoint, (log) => {
    sampler.addLog(log);
    totals.addRecord(log);
    totals.addTime(log.observedAt, log.utcOffsetMin);
  });
  await mapInSlices(zones, checkpoint, (zone) => {
    sampler.addZone(zone);
    totals.addRecord(zone);
    totals.addTime(zone.createdAt, zone.utcOffsetMin);
    totals.databaseBytes += zone.coordinates.length * BYTES_PER_POINT;
  });
  let pointIndex = 0;
  await mapInSlices(trails, checkpoint, (trail) => {
    totals.addRecord(trail);
    totals.addTime(trail.startedAt, trail.utcOffsetMin);
    totals.addTime(trail.endedAt ?? trail.startedAt, trail.utcOffsetMin);
    for (const { points } of trail.segments) {
      for (let point; (point = points[pointIndex]); pointIndex += sampler.pointStride) sampler.addPoint(points, point);
      pointIndex -= points.length;
    }
  });

  return {
    expedition: {
      id: createId(),
      name: getExpeditionName(plan.name, fileName),
      description: truncateText(plan.description, MAX_NOTES_LENGTH),
      ...totals.getDates(clock),
      status: "active",
      createdAt: importedAt,
      updatedAt: importedAt,
      lastBackupAt: null,
    },
    counts: { log: logs.length, zone: zones.length, trail: trails.length, media: totals.mediaCount },
    distanceM: trails.reduce((sum, { distanceM }) => sum + distanceM, 0),
    overlays: sampler.overlays,
    issues,
    requiredBytes: totals.databaseBytes + pointCount * BYTES_PER_POINT + totals.mediaBytes,
    totalWork: logs.length + zones.length + trails.length + pointCount + totals.mediaBytes / MEDIA_BYTES_PER_WORK_UNIT,
  };
}
