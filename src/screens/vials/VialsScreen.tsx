export function VialsScreen() {
  return null;
}
