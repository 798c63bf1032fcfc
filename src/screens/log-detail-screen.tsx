export function LogDetailScreen() {
  return null;
}
