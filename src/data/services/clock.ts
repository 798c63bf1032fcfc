export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Minutes east of UTC in the device's time zone at `instant`. */
  getUtcOffsetMin(instant: number): number;
}
