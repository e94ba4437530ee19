export function VialEditorScreen() {
  return null;
}
