/** Writes a handled error to the device log. The app has no telemetry, so nothing leaves the phone. */
export function logError(operation: string, error: unknown): void {
  // eslint-disable-next-line no-console -- the only console call in the app
  console.log(`${operation} failed`, error);
}
