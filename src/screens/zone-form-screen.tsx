export function ZoneFormScreen() {
  return null;
}
