export function ProductEditorScreen() {
  return null;
}
