export function VialDetailScreen() {
  return null;
}
