export function OfflineMapsScreen() {
  return null;
}
