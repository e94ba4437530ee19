export function SessionEditorScreen() {
  return null;
}
