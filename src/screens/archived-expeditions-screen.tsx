export function ArchivedExpeditionsScreen() {
  return null;
}
