export function ExpeditionSummaryScreen() {
  return null;
}
