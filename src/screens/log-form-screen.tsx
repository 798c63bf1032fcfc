export function LogFormScreen() {
  return null;
}
