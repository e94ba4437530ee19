export function PhotoComparisonScreen() {
  return null;
}
