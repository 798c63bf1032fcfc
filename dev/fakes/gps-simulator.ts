import type { Position } from "@/data/geo";
import type { LocationFix } from "@/data/services/location-provider";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@/utils/geo/distance";
import { DEMO_CENTER } from "@dev/demo/demo-center";
import type { OptionStore } from "@dev/preview/option-store";

import type { AdjustableClock } from "./adjustable-clock";
import type { TimedPosition } from "./parse-gpx-track";
import type { SimulatedLocationProvider } from "./simulated-location-provider";

const FIX_INTERVAL_MS = 1000;
const FIXES_PER_BATCH = 10;
const WALKING_SPEED_MPS = 1.4;
const GOOD_ACCURACY_M = 5;
const WEAK_ACCURACY_M = 80;
const APPROXIMATE_ACCURACY_M = 2000;
const GROUND_ALTITUDE_M = 552;
// Long enough for a running trail to start a new segment, so that the way to the track adds no distance.
const REPLAY_TRAVEL_TIME_MS = 6 * 60_000;
const POSITION_KEY = "position";

/** One fix of a scripted movement, `delayMs` after the previous one. */
interface Step {
  position: Position;
  delayMs: number;
  speedMps: number | null;
  altitudeM?: number | null;
}

function offsetPosition({ lat, lon }: Position, distanceM: number, bearingDeg: number): Position {
  const arcDeg = distanceM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: lat + arcDeg * Math.cos(bearingRad),
    lon: lon + (arcDeg * Math.sin(bearingRad)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** A meandering loop of about 1.3 km, which keeps an unattended walk near its start. */
function getLoopBearingDeg(stepIndex: number): number {
  return (360 + 0.4 * stepIndex + 35 * Math.sin(stepIndex / 19) + 12 * Math.sin(stepIndex / 7)) % 360;
}

function readStoredPosition(): Position {
  const json = localStorage.getItem(POSITION_KEY);
  // Only GpsSimulator writes this key.
  return json === null ? DEMO_CENTER : (JSON.parse(json) as Position);
}

/** A GPS receiver that delivers one fix a second. Scripted movements advance the clock instead of waiting. */
export class GpsSimulator {
  position = readStoredPosition();
  /** From 0 to 1 while a script runs. */
  scriptProgress: number | null = null;
  private headingDeg = 0;
  private loopStepIndex = 0;

  constructor(
    private readonly provider: SimulatedLocationProvider,
    private readonly clock: AdjustableClock,
    private readonly options: OptionStore,
  ) {}

  start(): void {
    this.provider.onWatchStart = () => void this.deliverLiveFixes(1);
    setInterval(() => void this.deliverLiveFixes(Number(this.options.current.speed)), FIX_INTERVAL_MS);
  }

  walk(distanceM: number, bearingDeg: number): Promise<void> {
    const stepCount = Math.ceil(distanceM / WALKING_SPEED_MPS);
    this.headingDeg = bearingDeg;
    return this.runScript(
      Array.from({ length: stepCount }, (_, index) => ({
        position: offsetPosition(this.position, (distanceM * (index + 1)) / stepCount, bearingDeg),
        delayMs: FIX_INTERVAL_MS,
        speedMps: WALKING_SPEED_MPS,
      })),
    );
  }

  stand(durationS: number, position = this.position): Promise<void> {
    const step = { position, delayMs: FIX_INTERVAL_MS, speedMps: 0 };
    return this.runScript(Array.from({ length: durationS }, () => step));
  }

  replayTrack(points: TimedPosition[]): Promise<void> {
    this.clock.advance(REPLAY_TRAVEL_TIME_MS);
    return this.runScript(
      points.map(({ lat, lon, altitudeM, timestamp }, index) => ({
        position: { lat, lon },
        delayMs: Math.max(0, timestamp - (points[index - 1]?.timestamp ?? timestamp)),
        speedMps: null,
        altitudeM,
      })),
    );
  }

  private async runScript(steps: Step[]): Promise<void> {
    try {
      for (let startIndex = 0; startIndex < steps.length; startIndex += FIXES_PER_BATCH) {
        this.scriptProgress = startIndex / steps.length;
        await this.deliverSteps(steps.slice(startIndex, startIndex + FIXES_PER_BATCH));
      }
    } finally {
      this.scriptProgress = null;
    }
  }

  /** Delivers `stepCount` seconds of the live movement. The first of them has already passed in real time. */
  private async deliverLiveFixes(stepCount: number): Promise<void> {
    if (this.scriptProgress !== null) return;
    const { movement } = this.options.current;
    const isWalking = movement === "walk" || (movement === "auto" && this.provider.isBackgroundRunning);
    const speedMps = isWalking ? WALKING_SPEED_MPS : 0;
    const steps: Step[] = [];
    for (let index = 0; index < stepCount; index++) {
      if (isWalking) this.headingDeg = getLoopBearingDeg(this.loopStepIndex++);
      const position = offsetPosition(steps.at(-1)?.position ?? this.position, speedMps, this.headingDeg);
      steps.push({ position, delayMs: index === 0 ? 0 : FIX_INTERVAL_MS, speedMps });
    }
    await this.deliverSteps(steps);
  }

  private async deliverSteps(steps: Step[]): Promise<void> {
    const fixes = steps.map(({ position, delayMs, speedMps, altitudeM = GROUND_ALTITUDE_M }): LocationFix => {
      this.clock.advance(delayMs);
      this.position = position;
      return { ...position, timestamp: this.clock.now(), accuracyM: this.getAccuracyM(), speedMps, altitudeM };
    });
    localStorage.setItem(POSITION_KEY, JSON.stringify(this.position));
    if (this.options.current.signal !== "none") await this.provider.deliverFixes(fixes, this.headingDeg);
  }

  private getAccuracyM(): number {
    const { location, signal } = this.options.current;
    if (location === "approximate") return APPROXIMATE_ACCURACY_M;
    return signal === "weak" ? WEAK_ACCURACY_M : GOOD_ACCURACY_M;
  }
}
