import { instantSchema } from "@/data/entities/fields";
import type { CommandEvent, FixEvent, RecordingCommand, RecordingEvent, TrailProgress } from "@/data/recording";
import type { Clock } from "@/data/services/clock";
import type { LocationFix } from "@/data/services/location-provider";
import { UserFacingError } from "@/data/user-facing-error";
import { getGpsIntervalS } from "@/database/repositories/journal-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";
import { createSerialQueue } from "@/utils/create-serial-queue";
import { logError } from "@/utils/log-error";
import { ObservableValue } from "@/utils/observable-value";

import { createTrail } from "./create-trail";
import { orderCommandAfter, sortEvents } from "./event-order";
import { limitQueue } from "./limit-queue";
import { loadOpenTrail } from "./load-open-trail";
import { storeEvents } from "./store-events";
import { advanceProgress } from "./trail-builder";

/** Keeps each transaction short, and a retry on a full disk cheap. */
const MAX_EVENTS_PER_TRANSACTION = 200;

export interface RecorderStatus {
  /** The recording or paused trail, including the events that wait for storage space. */
  trail: TrailProgress | null;
  /** The open trail as the database has it. */
  storedTrail: TrailProgress | null;
  isSaveFailing: boolean;
  /** Increments when stored trails change in any way other than points appended to the open segment. */
  revision: number;
}

function hasSameSegments(first: TrailProgress | null, second: TrailProgress | null): boolean {
  return (
    first?.trailId === second?.trailId &&
    first?.state === second?.state &&
    first?.closedSegmentCount === second?.closedSegmentCount
  );
}

/** The only writer of a recording. The UI and the location task share one, and it runs their calls in order. */
export class Recorder {
  readonly status: ObservableValue<RecorderStatus>;
  private readonly runSerially = createSerialQueue();
  private queuedEvents: RecordingEvent[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    openTrail: TrailProgress | null,
  ) {
    this.status = new ObservableValue<RecorderStatus>({
      trail: openTrail,
      storedTrail: openTrail,
      isSaveFailing: false,
      revision: 0,
    });
  }

  isRecording(): boolean {
    return this.status.get().trail?.state === "recording";
  }

  /** Resolves with the new trail's ID. Rejects when a trail is open, or when the new one cannot be stored. */
  start(expeditionId: string): Promise<string> {
    const command = this.createCommand("start");
    return this.runSerially(async () => {
      await this.storeQueuedEvents();
      const status = this.status.get();
      if (status.trail) throw new UserFacingError(i18n.t("recording.alreadyOpen"));
      if (status.isSaveFailing) throw new UserFacingError(i18n.t("common.saveFailed"));
      const trail = await createTrail(this.database, expeditionId, command);
      this.status.set({ ...status, trail, storedTrail: trail, revision: status.revision + 1 });
      return trail.trailId;
    });
  }

  pause(): Promise<void> {
    return this.submitCommand("pause");
  }

  resume(): Promise<void> {
    return this.submitCommand("resume");
  }

  stop(): Promise<void> {
    return this.submitCommand("stop");
  }

  /** Accepts fixes in any order, late or repeated. A failed write leaves them queued and sets `isSaveFailing`. */
  ingest(fixes: readonly LocationFix[]): Promise<void> {
    return this.runSerially(async () => {
      const gpsIntervalS = await getGpsIntervalS(this.database);
      const events: FixEvent[] = [];
      for (const fix of fixes) {
        const timestamp = Math.round(fix.timestamp);
        if (!instantSchema.safeParse(timestamp).success) continue;
        events.push({
          ...fix,
          type: "fix",
          timestamp,
          gpsIntervalS,
          utcOffsetMin: this.clock.getUtcOffsetMin(timestamp),
        });
      }
      await this.submitEvents(sortEvents(events));
    });
  }

  retrySave(): Promise<void> {
    return this.runSerially(() => this.storeQueuedEvents());
  }

  private createCommand(type: RecordingCommand): CommandEvent {
    const timestamp = Math.round(this.clock.now());
    return { type, timestamp, utcOffsetMin: this.clock.getUtcOffsetMin(timestamp) };
  }

  /** The command takes effect at once, even on a full disk. One that does not apply to the state does nothing. */
  private submitCommand(type: RecordingCommand): Promise<void> {
    const command = this.createCommand(type);
    return this.runSerially(() => {
      const { trail } = this.status.get();
      return this.submitEvents(trail ? [orderCommandAfter(command, trail.lastSortKey)] : []);
    });
  }

  private async submitEvents(events: RecordingEvent[]): Promise<void> {
    const previousTrail = this.status.get().trail;
    this.queuedEvents = this.queuedEvents.concat(events);
    await this.storeQueuedEvents();
    this.queuedEvents = limitQueue(this.queuedEvents, ({ type }) => type === "fix");
    const status = this.status.get();
    if (!status.isSaveFailing || !previousTrail) return;
    const trail = advanceProgress(previousTrail, events);
    this.status.set({ ...status, trail: trail.state === "stopped" ? null : trail });
  }

  private async storeQueuedEvents(): Promise<void> {
    if (this.queuedEvents.length === 0) return;
    const status = this.status.get();
    let { storedTrail } = status;
    let hasCorrection = false;
    try {
      // The failure may have come from a trail that was deleted with its expedition.
      if (status.isSaveFailing) storedTrail = await loadOpenTrail(this.database);
      while (this.queuedEvents.length > 0) {
        const events = this.queuedEvents.slice(0, MAX_EVENTS_PER_TRANSACTION);
        const { openTrail, isCorrection } = await storeEvents(this.database, storedTrail, events);
        this.queuedEvents.splice(0, events.length);
        storedTrail = openTrail;
        hasCorrection ||= isCorrection;
      }
    } catch (error) {
      if (!status.isSaveFailing) logError("Storing of recording events", error);
    }
    const isSaveFailing = this.queuedEvents.length > 0;
    const isRevised = hasCorrection || !hasSameSegments(status.storedTrail, storedTrail);
    this.status.set({
      trail: isSaveFailing ? status.trail : storedTrail,
      storedTrail,
      isSaveFailing,
      revision: status.revision + Number(isRevised),
    });
  }
}
